import type { Person } from '@amblekin/core/contracts/fields';
import type { GroupPreview, Invitation } from '@amblekin/core/contracts/groups';
import { refusal } from '@amblekin/core/contracts/refusals';
import { DAY_MS } from '@amblekin/core/rules/days';
import { INVITE_DAYS } from '@amblekin/core/rules/inviteCode';
import type { Queryable } from '../database/pool';
import { announce } from './events';
import { GROUPS_WITH_JOURNEYS, PREVIEW_FIELDS } from './groups';
import { raiseNotice } from './notices';
import { maySee } from './visibility';

const INVITATIONS_LISTED = 50;

/** SQL for the invitations that a person can still take up. */
export const openInvitationsOf = (userId: string, now: string) => `(
  SELECT i.*, inviter.display_name FROM group_invitations i JOIN users inviter ON inviter.id = i.inviter_id
  WHERE i.user_id = ${userId} AND i.expires_at > ${now} AND ${maySee(userId, 'inviter')}
    AND NOT EXISTS (SELECT FROM memberships WHERE group_id = i.group_id AND user_id = i.user_id))`;

export async function invitationsFor(db: Queryable, userId: string, now: Date) {
  const invitations = await db.rows<GroupPreview & { from: Person }>(
    `SELECT ${PREVIEW_FIELDS}, json_build_object('userId', i.inviter_id, 'displayName', i.display_name) AS "from"
     FROM ${GROUPS_WITH_JOURNEYS} JOIN (
       SELECT DISTINCT ON (group_id) * FROM ${openInvitationsOf('$1', '$2')} open ORDER BY group_id, expires_at DESC
     ) i ON i.group_id = g.id
     ORDER BY i.expires_at DESC LIMIT ${INVITATIONS_LISTED}`,
    [userId, now],
  );
  return invitations.map(({ from, ...group }): Invitation => ({ group, from }));
}

export async function invitePerson(
  tx: Queryable,
  groupId: string,
  { inviterId, isOwner }: { inviterId: string; isOwner: boolean },
  userId: string,
  now: Date,
) {
  const guest = await tx.maybe<{ isMember: boolean; removed: boolean }>(
    `SELECT EXISTS (SELECT FROM memberships WHERE group_id = $1 AND user_id = u.id) AS "isMember",
            EXISTS (SELECT FROM group_removals WHERE group_id = $1 AND user_id = u.id) AS removed
     FROM users u WHERE u.id = $3 AND ${maySee('$2', 'u')}`,
    [groupId, inviterId, userId],
  );
  if (!guest) throw refusal('not-allowed');
  if (guest.removed && !isOwner)
    throw refusal('owner-only', 'Only the group’s owner can invite that person.');

  await tx.rows(
    `INSERT INTO group_invitations (group_id, user_id, inviter_id, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (group_id, user_id, inviter_id) DO UPDATE SET expires_at = $4`,
    [groupId, userId, inviterId, new Date(now.getTime() + INVITE_DAYS * DAY_MS)],
  );
  // A member's invitation is stored and never shown. Refusing it would give a hidden member away.
  if (guest.isMember) return;
  const onceKey = `${groupId} ${inviterId}`;
  await raiseNotice(
    tx,
    [userId],
    { kind: 'groupInvite', onceKey, actorId: inviterId, groupId },
    now,
  );
  await announce(tx, 'changed', [userId]);
}

/** Deletes the invitations that `which` picks, with the notices that told of them. */
async function dropInvitations(tx: Queryable, which: string, values: unknown[]) {
  const guests = await tx.rows<{ id: string }>(
    `WITH dropped AS (DELETE FROM group_invitations WHERE ${which} RETURNING *), untold AS (
       DELETE FROM notices n USING dropped d
       WHERE n.kind = 'groupInvite' AND (n.user_id, n.group_id, n.actor_id) = (d.user_id, d.group_id, d.inviter_id))
     SELECT DISTINCT user_id AS id FROM dropped`,
    values,
  );
  await announce(
    tx,
    'changed',
    guests.map(guest => guest.id),
  );
}

export const dropInvitationsTo = (tx: Queryable, groupId: string, userId: string) =>
  dropInvitations(tx, 'group_id = $1 AND user_id = $2', [groupId, userId]);

export const dropExpiredInvitations = (db: Queryable, now: Date) =>
  dropInvitations(db, 'expires_at <= $1', [now]);

/** Withdraws the links and invitations that one member made, or with no `makerId` all of them. */
export async function withdrawInvites(tx: Queryable, groupId: string, makerId?: string) {
  const madeBy = (maker: string) => `group_id = $1 AND ${maker} = coalesce($2, ${maker})`;
  await tx.rows(`UPDATE invites SET revoked = true WHERE ${madeBy('maker_id')}`, [
    groupId,
    makerId,
  ]);
  await dropInvitations(tx, madeBy('inviter_id'), [groupId, makerId]);
}
