import type { Group } from '@amblekin/core/contracts/groups';
import { inviteToGroup } from '@amblekin/core/contracts/members';
import { GROUP_MAX_MEMBERS } from '@amblekin/core/rules/limits';
import { Loaded } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { Words } from '../components/common/Words';
import { InvitePanel } from '../components/friends/InvitePanel';
import { InsideGroup } from '../components/groups/InsideGroup';
import { Invitees } from '../components/groups/Invitees';
import { useGroup, useMembers } from '../hooks/groups';
import { usePassingQuery } from '../hooks/useServerQuery';
import type { ScreenProps } from '../navigation/params';

function WaysToInvite({ group }: { group: Group }) {
  const invite = usePassingQuery(inviteToGroup, { params: { id: group.id }, body: {} });
  const friends = useMembers(group.id).data?.friends ?? [];
  return (
    <>
      <Loaded query={invite}>
        {data => <InvitePanel invite={data} message={`Join ${group.name} on Amblekin.`} />}
      </Loaded>
      <Words kind="supporting" centred>
        {group.memberCount < GROUP_MAX_MEMBERS
          ? `Anyone with this link or code can join ${group.name}.`
          : `${group.name} is full, so nobody can join until someone leaves.`}
      </Words>
      <Invitees title="Your friends" groupId={group.id} people={friends} />
    </>
  );
}

export function GroupInvitesScreen({ route }: ScreenProps<'GroupInvites'>) {
  return (
    <Page title="Invite people">
      <InsideGroup query={useGroup(route.params.groupId)}>
        {({ group }) => <WaysToInvite group={group} />}
      </InsideGroup>
    </Page>
  );
}
