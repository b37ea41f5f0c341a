import { MINUTE_MS } from '@amblekin/core/rules/days';
import { useUnits } from '../../context/ServicesContext';
import type { FinishedWalk } from '../../offline/storedWalk';
import { gaps } from '../../styles/tokens';
import { countLabel, dayLabel, distanceLabel, paceLabel, timerLabel } from '../../utils/labels';
import { Figures } from '../common/Figures';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

/** What the walker's clock read, wherever the phone is now. */
const startTimeLabel = ({ startedAt, behindUtcMin }: FinishedWalk) =>
  new Date(startedAt - behindUtcMin * MINUTE_MS).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });

export function WalkFacts({ walk }: { walk: FinishedWalk }) {
  const units = useUnits();
  const circumstances = [
    `${dayLabel(walk.date)}, ${startTimeLabel(walk)}`,
    walk.distanceM > 0 && paceLabel(walk.durationS, walk.distanceM, units),
    walk.on === 'watch' && 'Apple Watch',
    walk.isPrivate && 'Private',
    walk.stepsFromHealth && 'Steps from Apple Health',
  ];
  return (
    <Panel style={{ padding: gaps.l, gap: gaps.s }}>
      <Figures
        figures={{
          Time: timerLabel(walk.durationS),
          Steps: countLabel(walk.steps),
          Distance: distanceLabel(walk.distanceM, units),
        }}
      />
      <Words kind="caption" centred>
        {circumstances.filter(Boolean).join(' · ')}
      </Words>
    </Panel>
  );
}
