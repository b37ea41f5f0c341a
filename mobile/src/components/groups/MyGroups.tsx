import { useMyGroups } from '../../hooks/groups';
import { useNavigator } from '../../hooks/useNavigator';
import { Loaded, OfflineNote } from '../common/Loaded';
import { NothingYet } from '../common/NothingYet';
import { SectionHeading } from '../common/SectionHeading';
import { InviteCodeForm } from '../friends/InviteCodeForm';
import { GroupTile } from './GroupTile';
import { InvitationPanel } from './InvitationPanel';

export function MyGroups() {
  const mine = useMyGroups();
  const navigation = useNavigator();
  return (
    <>
      <OfflineNote query={mine} />
      <Loaded query={mine}>
        {({ groups, invitations }) => (
          <>
            {invitations.map(invitation => (
              <InvitationPanel key={invitation.group.id} {...invitation} />
            ))}
            {groups.map(group => (
              <GroupTile key={group.id} group={group} />
            ))}
            {!groups.length && (
              <NothingYet
                title="Go somewhere together"
                hint="Everyone’s daily walking moves a group along a journey, town by town."
                action={{
                  label: 'Create a group',
                  onPress: () => navigation.navigate('GroupCreate'),
                }}
              />
            )}
          </>
        )}
      </Loaded>
      <SectionHeading title="Got a code?" />
      <InviteCodeForm />
    </>
  );
}
