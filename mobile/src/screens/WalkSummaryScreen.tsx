import { ButtonPair } from '../components/common/Buttons';
import { Loaded } from '../components/common/Loaded';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { Words } from '../components/common/Words';
import { DeleteWalkButton } from '../components/walk/DeleteWalkButton';
import { PastPartners } from '../components/walk/PastPartners';
import { ShareLinkButton, SharePictureButton } from '../components/walk/ShareButtons';
import { WalkArt } from '../components/walk/WalkArt';
import { WalkFacts } from '../components/walk/WalkFacts';
import { WorkoutNote } from '../components/walk/WorkoutNote';
import { useFinishedWalk } from '../hooks/walks';
import type { ScreenProps } from '../navigation/params';
import { weekdayLabel } from '../utils/labels';

export function WalkSummaryScreen({ navigation, route }: ScreenProps<'WalkSummary'>) {
  const query = useFinishedWalk(route.params.walkId);
  const walk = query.data;

  if (!walk) {
    return (
      <Page title="Walk summary">
        <Loaded query={query}>
          {() => <NothingYet title="This walk is gone" hint="It is no longer on this iPhone." />}
        </Loaded>
      </Page>
    );
  }

  const actions = (
    <>
      <ButtonPair>
        {walk.thumbnail && <ShareLinkButton walk={walk} />}
        <DeleteWalkButton walk={walk} onDeleted={() => navigation.goBack()} />
      </ButtonPair>
      {walk.thumbnail && (
        <Words kind="caption" centred>
          A link shows the shape only: no map, no coordinates.
        </Words>
      )}
    </>
  );
  return (
    <Page
      title={`${weekdayLabel(walk.date)} walk`}
      action={walk.thumbnail && <SharePictureButton walk={walk} />}
      footer={actions}
    >
      {walk.thumbnail ? (
        <WalkArt walk={walk} />
      ) : (
        <NothingYet
          title="No route art this time"
          hint="A drawing needs precise location, a GPS signal and a little distance."
        />
      )}
      <WalkFacts walk={walk} />
      <WorkoutNote walk={walk} />
      {walk.sessionIds.length > 0 && <PastPartners walk={walk} />}
    </Page>
  );
}
