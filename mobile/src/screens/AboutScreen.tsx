import { version } from '../../package.json';
import { BrandDrawing } from '../components/common/BrandDrawing';
import { Column } from '../components/common/Layout';
import { LegalLinks } from '../components/common/LegalLinks';
import { Page } from '../components/common/Page';
import { Panel } from '../components/common/Panel';
import { SectionHeading } from '../components/common/SectionHeading';
import { Words } from '../components/common/Words';

const credits = {
  'Towns and place names': 'GeoNames (geonames.org), under Creative Commons Attribution 4.0',
  Borders: 'The Rapid editor’s country-coder, and the US Census Bureau',
  'Journey maps': 'Apple Maps',
  Typeface: 'Comfortaa by Johan Aakerlund, under the SIL Open Font License',
  Icons: 'Lucide, under the ISC licence',
};

export function AboutScreen() {
  return (
    <Page title="About">
      <Column gap="s" style={{ alignItems: 'center' }}>
        <BrandDrawing width={120} />
        <Words kind="longTitle">Amblekin</Words>
        <Words kind="supporting" centred>
          Version {version}. Free, with no ads, purchases or analytics.
        </Words>
      </Column>
      <SectionHeading title="Credits" />
      <Panel>
        {Object.entries(credits).map(([what, whose]) => (
          <Column key={what} accessible>
            <Words kind="strong">{what}</Words>
            <Words kind="supporting">{whose}</Words>
          </Column>
        ))}
      </Panel>
      <LegalLinks />
    </Page>
  );
}
