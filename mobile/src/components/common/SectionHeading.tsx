import { gaps } from '../../styles/tokens';
import { Row } from './Layout';
import { Words } from './Words';

export function SectionHeading({ title, note }: { title: string; note?: string }) {
  return (
    <Row
      style={{ paddingTop: gaps.s, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 }}
    >
      <Words role="heading" aria-level={2} kind="heading" style={{ flexShrink: 1 }}>
        {title}
      </Words>
      {note !== undefined && <Words kind="caption">{note}</Words>}
    </Row>
  );
}
