import { walkSoFarLabel } from '../components/boards/walkSoFar';
import { PillButton } from '../components/common/Buttons';
import { Loaded, OfflineNote, Waiting } from '../components/common/Loaded';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { PersonSpotlight } from '../components/friends/PersonSpotlight';
import { useJoinWalk, useWalkers } from '../hooks/live';
import { useOpenTab } from '../hooks/useNavigator';
import type { ScreenProps } from '../navigation/params';

/** Where a "friend walking" notification leads. */
export function JoinWalkScreen({ route }: ScreenProps<'JoinWalk'>) {
  const walkers = useWalkers();
  const join = useJoinWalk();
  const openTab = useOpenTab();
  const walker = walkers.data?.walkers.find(one => one.userId === route.params.userId);
  const sessionId = walker?.liveSessionId;
  const ended = (
    <NothingYet
      title="That walk has ended"
      hint="You can still take one of your own."
      action={{ label: 'Go to Walk', onPress: () => openTab({ screen: 'Walk' }) }}
    />
  );
  return (
    <Page title="Join a walk">
      <OfflineNote query={walkers} />
      {walker?.walk && sessionId ? (
        <PersonSpotlight person={walker} words={`is out walking · ${walkSoFarLabel(walker.walk)}`}>
          <PillButton label="Join" onPress={() => join(sessionId, walker.userId)} />
        </PersonSpotlight>
      ) : (
        <Loaded query={walkers}>{() => (walkers.isFetching ? <Waiting /> : ended)}</Loaded>
      )}
    </Page>
  );
}
