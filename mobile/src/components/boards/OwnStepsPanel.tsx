import type { Period } from '@amblekin/core/contracts/fields';
import { View } from 'react-native';
import { useOwnWeek } from '../../hooks/steps';
import { stylesFor } from '../../styles/look';
import { countLabel, weekdayLabel } from '../../utils/labels';
import { CountUp } from '../common/CountUp';
import { Column, Row } from '../common/Layout';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

const TALLEST_BAR = 66;
const SHORTEST_BAR = 4;

export function OwnStepsPanel({ period }: { period: Period }) {
  const styles = useStyles();
  const week = useOwnWeek();
  if (week.access !== 'hasSteps') return null;

  const most = Math.max(1, ...week.days.map(day => day.steps ?? 0));
  const orUnread = (steps: number | null) => (steps === null ? 'not read yet' : countLabel(steps));
  const shown = week[period];
  return (
    <Panel>
      <Column accessible>
        {shown === null ? (
          <Words kind="hero" centred>
            –
          </Words>
        ) : (
          <CountUp key={period} kind="hero" centred value={shown} />
        )}
        <Words tone="quiet" centred>
          {period === 'today'
            ? `steps today · ${countLabel(week.sevenDay)} in 7 days`
            : `steps in 7 days · ${orUnread(week.today)} today`}
        </Words>
      </Column>
      <Row
        accessible
        role="img"
        aria-label={`Steps by day: ${week.days.map(day => `${weekdayLabel(day.date)} ${orUnread(day.steps)}`).join('; ')}`}
        style={styles.bars}
      >
        {week.days.map(({ date, steps }) => (
          <Column key={date} gap="xs" style={styles.day}>
            <View
              style={[
                styles.bar,
                date === week.date && styles.today,
                !steps && styles.empty,
                { height: Math.max(SHORTEST_BAR, (TALLEST_BAR * (steps ?? 0)) / most) },
              ]}
            />
            <Words
              kind="caption"
              tone={date === week.date ? 'text' : 'quiet'}
              maxFontSizeMultiplier={1.6}
              centred
            >
              {weekdayLabel(date)[0]}
            </Words>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const useStyles = stylesFor(tones => ({
  bars: { alignItems: 'flex-end', justifyContent: 'center' },
  day: { flex: 1, maxWidth: 28 },
  bar: { borderRadius: 8, backgroundColor: tones.isDark ? tones.second : tones.main },
  today: { backgroundColor: tones.accent },
  empty: { backgroundColor: tones.divider },
}));
