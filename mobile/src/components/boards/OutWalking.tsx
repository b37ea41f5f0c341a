import { useWalkers } from '../../hooks/live';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { JoinButton } from './JoinButton';
import { LiveCaption } from './LiveCaption';
import { PersonLine } from './PersonLine';
import { walkSoFarLabel } from './walkSoFar';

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
                spoken={`out walking, ${walkSoFarLabel(walk)}`}
                caption={<LiveCaption words={walkSoFarLabel(walk)} />}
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
