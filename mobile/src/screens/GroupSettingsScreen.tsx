import type { Group } from '@amblekin/core/contracts/groups';
import { revokeGroupInvites } from '@amblekin/core/contracts/members';
import { useState } from 'react';
import { PillButton } from '../components/common/Buttons';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { FactLine } from '../components/common/FactLine';
import { Page } from '../components/common/Page';
import { RowsPanel } from '../components/common/Panel';
import { InsideGroup } from '../components/groups/InsideGroup';
import { MemberList } from '../components/groups/MemberList';
import { MembershipSwitches } from '../components/groups/MembershipSwitches';
import { RenameSheet } from '../components/groups/RenameSheet';
import { ReportGroupButton } from '../components/groups/ReportGroupButton';
import { useGroup, useGroupExits } from '../hooks/groups';
import { useChange } from '../hooks/useChange';
import { toastNews } from '../lib/toast';
import type { ScreenProps } from '../navigation/params';

function GroupSettings({ group }: { group: Group }) {
  const [change, { disband }] = [useChange(), useGroupExits(group.id)];
  const [sheet, setSheet] = useState<'rename' | 'revoke' | 'delete'>();
  const close = () => setSheet(undefined);
  const isOwner = group.membership.role === 'owner';
  const revokeLabel = isOwner ? 'Revoke all invites' : 'Revoke my invites';

  async function revoke() {
    await change(revokeGroupInvites, { params: { id: group.id } });
    toastNews('Invites revoked');
  }

  return (
    <>
      <RowsPanel>
        <FactLine
          label="Name"
          value={group.name}
          onPress={isOwner ? () => setSheet('rename') : undefined}
        />
        <FactLine label="Who can join" value={group.isPublic ? 'Anyone' : 'Invited people'} />
        <FactLine label="Time zone" value={group.timeZone.replaceAll('_', ' ')} />
        <FactLine label={revokeLabel} onPress={() => setSheet('revoke')} />
      </RowsPanel>
      <MembershipSwitches group={group} />
      {group.isPublic && !isOwner && <ReportGroupButton group={group} />}
      <MemberList group={group} />
      {isOwner && (
        <PillButton kind="danger" label="Delete group" onPress={() => setSheet('delete')} />
      )}

      {sheet === 'rename' && <RenameSheet group={group} onClose={close} />}
      {sheet === 'revoke' && (
        <ConfirmSheet
          destructive
          title={`${revokeLabel}?`}
          message={`The links, codes and invitations that ${isOwner ? 'any member has' : 'you have'} sent for this group stop working. New ones can be made afterward.`}
          confirmLabel="Revoke"
          onConfirm={revoke}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          destructive
          title={`Delete ${group.name}?`}
          message="Its journeys and weekly pictures are deleted for every member, for good. Everyone keeps their own steps and walks."
          confirmLabel="Delete"
          onConfirm={disband}
          onClose={close}
        />
      )}
    </>
  );
}

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>) {
  return (
    <Page title="Group settings">
      <InsideGroup query={useGroup(route.params.groupId)}>
        {({ group }) => <GroupSettings group={group} />}
      </InsideGroup>
    </Page>
  );
}
