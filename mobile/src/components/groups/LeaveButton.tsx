import type { Group } from '@amblekin/core/contracts/groups';
import { useState } from 'react';
import { useUnits } from '../../context/ServicesContext';
import { useGroupExits } from '../../hooks/groups';
import type { Units } from '../../utils/labels';
import { PillButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { setbackWords } from './wording';

function consequences(group: Group, units: Units) {
  if (group.memberCount === 1) return 'You are its only member, so the group will be deleted.';
  return [
    setbackWords(group, units),
    group.membership.role === 'owner' && 'Its longest-standing member becomes the owner.',
    !group.isPublic && 'You will need an invite to come back.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function LeaveButton({ group }: { group: Group }) {
  const [{ leave }, units] = [useGroupExits(group.id), useUnits()];
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton kind="danger" label="Leave" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={`Leave ${group.name}?`}
          message={consequences(group, units)}
          confirmLabel="Leave"
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
