import type { Person } from '@amblekin/core/contracts/fields';
import { getInvite } from '@amblekin/core/contracts/invites';
import { PillButton } from '../components/common/Buttons';
import { Loaded } from '../components/common/Loaded';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { PersonSpotlight } from '../components/friends/PersonSpotlight';
import { GroupInvite } from '../components/groups/GroupInvite';
import { useFriendActions, useRelation } from '../hooks/friends';
import { useOpenTab } from '../hooks/useNavigator';
import { usePassingQuery } from '../hooks/useServerQuery';
import { isFinalRefusal } from '../lib/api';
import { problemText } from '../lib/messages';
import type { ScreenProps } from '../navigation/params';

function FriendInvite({ from, code }: { from: Person; code: string }) {
  const relation = useRelation(from.userId);
  const { request } = useFriendActions();
  const openTab = useOpenTab();
  const showFriends = () =>
    openTab({ screen: 'Friends', params: { screen: 'FriendsHome', pop: true } });
  if (relation?.isFriend || relation?.outgoing) {
    return (
      <PersonSpotlight
        person={from}
        words={
          relation.isFriend
            ? 'You’re already friends.'
            : 'Your request is waiting for their answer.'
        }
      >
        <PillButton label="See friends" onPress={showFriends} />
      </PersonSpotlight>
    );
  }
  return (
    <PersonSpotlight
      person={from}
      words="invites you to be friends. Friends see each other’s steps and can join each other’s walks."
    >
      <PillButton
        label="Send friend request"
        onPress={() => request(from, code).then(showFriends)}
      />
    </PersonSpotlight>
  );
}

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { code } = route.params;
  const invite = usePassingQuery(getInvite, { params: { code } });
  return (
    <Page title="Invite">
      {isFinalRefusal(invite.error) ? (
        <NothingYet
          title="This invite can’t be used"
          hint={problemText(invite.error)}
          action={{ label: 'OK', onPress: () => navigation.goBack() }}
        />
      ) : (
        <Loaded query={invite}>
          {({ from, groupId }) =>
            groupId ? (
              <GroupInvite groupId={groupId} code={code} from={from} />
            ) : (
              <FriendInvite from={from} code={code} />
            )
          }
        </Loaded>
      )}
    </Page>
  );
}
