import type { Person } from '@amblekin/core/contracts/fields';
import { getInvitedGroup } from '@amblekin/core/contracts/members';
import { useOpenGroup } from '../../hooks/groups';
import { usePassingQuery } from '../../hooks/useServerQuery';
import { PillButton } from '../common/Buttons';
import { Column } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Words } from '../common/Words';
import { GroupIntroduction } from './GroupIntroduction';

export function GroupInvite({
  groupId,
  code,
  from,
}: {
  groupId: string;
  code: string;
  from: Person;
}) {
  const invite = usePassingQuery(getInvitedGroup, { params: { code } });
  const openGroup = useOpenGroup();
  return (
    <Loaded query={invite}>
      {({ group, isMember }) => (
        <>
          <Column gap="xs">
            <Words tone="quiet" centred>
              {isMember ? 'You’re a member of' : `${from.displayName} invites you to`}
            </Words>
            <Words kind="longTitle" centred>
              {group.name}
            </Words>
          </Column>
          {isMember ? (
            <PillButton label="Open group" onPress={() => openGroup({ groupId })} />
          ) : (
            <GroupIntroduction group={group} code={code} />
          )}
        </>
      )}
    </Loaded>
  );
}
