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
  const words = `${walk.paused ? 'Walk paused' : 'Walk under way'} · ${timerLabel(walk.elapsedS)} · ${pluralLabel(walk.steps, 'step')}`;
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
