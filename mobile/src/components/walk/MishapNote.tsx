import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@amblekin/core/rules/days';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAccount } from '../../context/AccountContext';
import { useNow } from '../../hooks/useNow';
import { useRecording } from '../../hooks/walks';
import { durationLabel } from '../../utils/labels';
import { TextButton } from '../common/Buttons';
import { Column } from '../common/Layout';
import { WalkNote } from './WalkNote';

// After longer than this the walk is surely over, and one stray tap would spoil it.
const LONGEST_ABSENCE_MS = 6 * HOUR_MS;

function InterruptedNote() {
  const { recorder } = useAccount().walks;
  const absentMs = useNow() - useRecording(recording => recording.walk?.span.toMs ?? 0);
  return (
    <Column>
      <WalkNote icon={RotateCcw}>
        Amblekin closed during this walk. It is safe, and paused where it stopped.
      </WalkNote>
      {absentMs >= MINUTE_MS && absentMs <= LONGEST_ABSENCE_MS && (
        <TextButton
          label={`I kept walking: add ${durationLabel(absentMs / SECOND_MS)}`}
          onPress={recorder.resumeUnbroken}
        />
      )}
    </Column>
  );
}

/** What became of a walk that the app ended in the middle of. */
export function MishapNote() {
  const { recorder } = useAccount().walks;
  const mishap = useRecording(recording => recording.mishap);
  const notes = {
    interrupted: <InterruptedNote />,
    rebuilt: (
      <WalkNote icon={TriangleAlert}>
        This walk’s record was damaged, so it was rebuilt from its route. Its steps return at
        Finish.
      </WalkNote>
    ),
    lost: (
      <WalkNote icon={TriangleAlert} action={{ label: 'Dismiss', onPress: recorder.discard }}>
        An unfinished walk was damaged and can’t be restored. Its steps still count for the day.
      </WalkNote>
    ),
  };
  return mishap && notes[mishap];
}
