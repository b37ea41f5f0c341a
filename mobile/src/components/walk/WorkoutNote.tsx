import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useAccount } from '../../context/AccountContext';
import { useOpenTab } from '../../hooks/useNavigator';
import { PlainProblem } from '../../lib/messages';
import type { FinishedWalk } from '../../offline/storedWalk';
import { TextButton } from '../common/Buttons';
import { Column, Row } from '../common/Layout';
import { WalkNote } from './WalkNote';

type Outcome = Pick<FinishedWalk, 'healthSaved' | 'healthLacks'>;

const isWhole = ({ healthSaved, healthLacks }: Outcome) => healthSaved && !healthLacks.length;

/** Whether the walk reached Apple Health, with another try if it did not. */
export function WorkoutNote({ walk }: { walk: FinishedWalk }) {
  const { walks } = useAccount();
  const openTab = useOpenTab();
  if (isWhole(walk)) return <WalkNote icon={CircleCheck}>Saved to Apple Health</WalkNote>;

  async function tryAgain() {
    if (!isWhole(await walks.saveWorkout(walk)))
      throw new PlainProblem('In Apple Health, let Amblekin write workouts, routes and distance.');
  }

  return (
    <Column>
      <WalkNote icon={HeartOff}>
        {walk.healthSaved
          ? `Apple Health has the workout without its ${walk.healthLacks.join(' or ')}. All of it is kept on this iPhone.`
          : 'Not in Apple Health, but kept on this iPhone.'}
      </WalkNote>
      {walk.on === 'phone' && (
        <Row gap="xl" style={{ justifyContent: 'center', flexWrap: 'wrap', rowGap: 0 }}>
          <TextButton
            label="Health access"
            onPress={() =>
              openTab({ screen: 'You', params: { screen: 'Permissions', initial: false } })
            }
          />
          <TextButton label="Try again" onPress={tryAgain} />
        </Row>
      )}
    </Column>
  );
}
