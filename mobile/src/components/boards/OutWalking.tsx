import { useWalkers } from '../../hooks/live';
import { durationLabel, pluralLabel } from '../../utils/labels';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { JoinButton } from './JoinButton';
import { PersonLine } from './PersonLine';

// More would push the ranks off the screen; the boards show everyone.
const SHOWN = 3;

export function OutWalking() {
  const walkers = useWalkers().data?.walkers ?? [];
  return (
    <>
      {walkers.slice(0, SHOWN).map(
        ({ walk, liveSessionId, ...person }) =>
          walk &&
          liveSessionId && (
            <Panel key={person.userId} edged style={{ paddingVertical: 0 }}>
              <PersonLine
                person={person}
                caption={`Out walking · ${walk.paused ? 'paused' : durationLabel(walk.elapsedS)} · ${pluralLabel(walk.steps, 'step')}`}
                actions={<JoinButton person={person} sessionId={liveSessionId} />}
              />
            </Panel>
          ),
      )}
      {walkers.length > SHOWN && (
        <Words kind="supporting" centred>
          {walkers.length - SHOWN} more out walking, under Friends and Groups
        </Words>
      )}
    </>
  );
}
