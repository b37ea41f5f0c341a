import type { Queryable } from '../database/pool';
import { announceToMembers } from './groupAccess';
import { dropInvitationsTo, withdrawInvites } from './groupInvitations';
import { advanceGroup } from './groupProgress';
import { noSuchMember, setOwner } from './members';
import { isPresent } from './visibility';

export async function disband(tx: Queryable, groupId: string) {
  await announceToMembers(tx, groupId);
  await withdrawInvites(tx, groupId);
  await tx.rows('DELETE FROM groups WHERE id = $1', [groupId]);
}

async function passOn(tx: Queryable, groupId: string) {
  const heir = await tx.maybe<{ id: string }>(
    `SELECT u.id FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.group_id = $1 ORDER BY ${isPresent('u')} DESC, m.joined_at, u.id LIMIT 1`,
    [groupId],
  );
  await (heir ? setOwner(tx, groupId, heir.id) : disband(tx, groupId));
}

/** Takes a locked person out of a locked group, with their distance and the invites they made. */
export async function leaveGroup(tx: Queryable, groupId: string, userId: string, now: Date) {
  // A finish that their last upload earned stands, even if it is not yet recorded.
  await advanceGroup(tx, groupId, now);
  await announceToMembers(tx, groupId);
  const left = await tx.maybe<{ wasOwner: boolean }>(
    `DELETE FROM memberships WHERE group_id = $1 AND user_id = $2 RETURNING role = 'owner' AS "wasOwner"`,
    [groupId, userId],
  );
  if (!left) throw noSuchMember();
  await tx.rows('UPDATE groups SET member_count = member_count - 1 WHERE id = $1', [groupId]);
  await withdrawInvites(tx, groupId, userId);
  await dropInvitationsTo(tx, groupId, userId);
  if (left.wasOwner) await passOn(tx, groupId);
}

export async function expel(tx: Queryable, groupId: string, userId: string, now: Date) {
  await leaveGroup(tx, groupId, userId, now);
  await tx.rows('INSERT INTO group_removals VALUES ($1, $2, $3)', [groupId, userId, now]);
}

/** Takes a locked person out of all their groups, handing over or deleting those they own. */
export async function leaveAllGroups(tx: Queryable, userId: string, now: Date) {
  const groups = await tx.rows<{ id: string }>(
    `SELECT id FROM groups WHERE id IN (SELECT group_id FROM memberships WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  for (const { id } of groups) await leaveGroup(tx, id, userId, now);
}
