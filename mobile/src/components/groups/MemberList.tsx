import type { Group } from '@amblekin/core/contracts/groups';
import { handOverGroup, removeMember, type Member } from '@amblekin/core/contracts/members';
import { GROUP_MAX_MEMBERS } from '@amblekin/core/rules/limits';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useMembers } from '../../hooks/groups';
import { useChange } from '../../hooks/useChange';
import { useNow } from '../../hooks/useNow';
import { PersonLine } from '../boards/PersonLine';
import { IconButton, PillButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Loaded } from '../common/Loaded';
import { RowsPanel } from '../common/Panel';
import { SectionHeading } from '../common/SectionHeading';
import { Sheet } from '../common/Sheet';
import { Invitees } from './Invitees';
import { dateOfLabel } from './wording';

interface MemberSheetProps {
  groupId: string;
  member: Member;
  onClose: () => void;
}

function MemberSheet({ groupId: id, member: { userId, displayName }, onClose }: MemberSheetProps) {
  const change = useChange();
  const [step, setStep] = useState<'menu' | 'handOver' | 'remove'>('menu');
  switch (step) {
    case 'handOver':
      return (
        <ConfirmSheet
          title={`Make ${displayName} the owner?`}
          message="You stay a member. Only they will be able to rename the group, remove people, choose its next journey or delete it."
          confirmLabel="Hand over"
          onConfirm={() => change(handOverGroup, { params: { id }, body: { userId } })}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <ConfirmSheet
          destructive
          title={`Remove ${displayName}?`}
          message="Their distance on this journey and their shapes go with them. Only your own invitation can bring them back."
          confirmLabel="Remove"
          onConfirm={() => change(removeMember, { params: { id, userId } })}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title={displayName} onClose={onClose}>
          <PillButton kind="outline" label="Make owner" onPress={() => setStep('handOver')} />
          <PillButton kind="danger" label="Remove from group" onPress={() => setStep('remove')} />
        </Sheet>
      );
  }
}

export function MemberList({ group }: { group: Group }) {
  const [people, nowMs] = [useMembers(group.id), useNow()];
  const [chosen, setChosen] = useState<Member>();
  const isOwner = group.membership.role === 'owner';
  const captionOf = ({ role, visible, joinedAt }: Member) =>
    [role === 'owner' ? 'Owner' : `Joined ${dateOfLabel(joinedAt, nowMs)}`, !visible && 'Hidden']
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <SectionHeading title="Members" note={`${group.memberCount} of ${GROUP_MAX_MEMBERS}`} />
      <Loaded query={people}>
        {({ members, removed }) => (
          <>
            <RowsPanel>
              {members.map(member => (
                <PersonLine
                  key={member.userId}
                  person={member}
                  caption={captionOf(member)}
                  actions={
                    isOwner &&
                    member.role !== 'owner' && (
                      <IconButton
                        icon={Ellipsis}
                        label={`Manage ${member.displayName}`}
                        onPress={() => setChosen(member)}
                      />
                    )
                  }
                />
              ))}
            </RowsPanel>
            <Invitees title="Removed" groupId={group.id} people={removed} />
          </>
        )}
      </Loaded>
      {chosen && (
        <MemberSheet groupId={group.id} member={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
