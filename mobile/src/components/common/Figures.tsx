import { Column, Row } from './Layout';
import { Words } from './Words';

/** Labels over values, side by side. */
export function Figures({ figures }: { figures: Record<string, string> }) {
  return (
    <Row gap="s" style={{ flexWrap: 'wrap', justifyContent: 'space-around' }}>
      {Object.entries(figures).map(([label, value]) => (
        <Column key={label} accessible role="group" aria-label={`${label} ${value}`}>
          <Words kind="caption" centred>
            {label}
          </Words>
          <Words kind="figure" centred>
            {value}
          </Words>
        </Column>
      ))}
    </Row>
  );
}
