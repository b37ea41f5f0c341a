import { useOuting } from '../../hooks/live';
import { useLook } from '../../styles/look';
import { gaps } from '../../styles/tokens';
import { pluralLabel, timerLabel } from '../../utils/labels';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

export function WalkUnderWayBar({ onPress }: { onPress: () => void }) {
  const walk = useOuting();
  const { main } = useLook();
  if (!walk) return null;
  // Without motion access the count stays at 0, which would be wrong to show.
  const steps = walk.steps ? ` · ${pluralLabel(walk.steps, 'step')}` : '';
  const words = `${walk.paused ? 'Walk paused' : 'Walk under way'} · ${timerLabel(walk.elapsedS)}${steps}`;
  return (
    <Tappable
      label={words}
      onPress={onPress}
      style={{ backgroundColor: main, paddingHorizontal: gaps.l }}
    >
      <Words kind="count" tone="onMain" centred>
        {words}
      </Words>
    </Tappable>
  );
}
