import { useAccount } from '../../context/AccountContext';
import { useStepAccess } from '../../hooks/steps';
import { gaps } from '../../styles/tokens';
import { PillButton } from '../common/Buttons';
import { Column } from '../common/Layout';
import { Hairline, Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { PublicBoardsSwitch } from '../you/PublicBoardsSwitch';

const advice = {
  unasked: [
    'Let Amblekin read your daily steps and distance from Apple Health to see where you stand.',
    'Connect Apple Health',
  ],
  noSteps: [
    'Apple Health has shown no steps in 7 days. In Health, tap your picture, then Apps, then Amblekin, and turn on Steps.',
    'Open Apple Health',
  ],
  unreadable: ['Apple Health didn’t answer when Amblekin asked for your steps.', 'Try again'],
} as const;

/** Shows for as long as no steps can be read. */
export function StepAccessPanel() {
  const { stepReporter } = useAccount();
  const access = useStepAccess();
  if (access === 'hasSteps' || access === 'unknown') return null;
  const [words, action] = advice[access];
  return (
    <Panel>
      <Words role="heading" aria-level={2} kind="heading">
        Rankings need step access
      </Words>
      <Words tone="quiet">{words}</Words>
      <Hairline />
      <Column style={{ marginHorizontal: -gaps.l, marginVertical: -gaps.m }}>
        <PublicBoardsSwitch />
      </Column>
      <PillButton label={action} onPress={stepReporter.mendAccess} />
    </Panel>
  );
}
