import { countLabel } from '../../utils/labels';
import { CountUp } from './CountUp';
import { Column, Row } from './Layout';
import { Words } from './Words';

/** Labels over values, side by side. */
export function Figures({ figures }: { figures: Record<string, string | number> }) {
  return (
    <Row gap="s" style={{ flexWrap: 'wrap', justifyContent: 'space-around' }}>
      {Object.entries(figures).map(([label, value]) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${typeof value === 'number' ? countLabel(value) : value}`}
        >
          <Words kind="caption" centred>
            {label}
          </Words>
          {typeof value === 'number' ? (
            <CountUp kind="figure" centred value={value} />
          ) : (
            <Words kind="figure" centred>
              {value}
            </Words>
          )}
        </Column>
      ))}
    </Row>
  );
}
