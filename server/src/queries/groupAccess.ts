// Every write locks people first and groups second, each in id order, as uploads lock people.
import type { Membership } from '@amblekin/core/contracts/groups';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { Queryable } from '../database/pool';
import { announce } from './events';
import { isPresent } from './visibility';

/** Also the answer to an outsider, who must not learn that a private group exists. */
export const noSuchGroup = () => refusal('not-found', 'That group could not be found.');

export async function lockPerson(tx: Queryable, userId: string) {
  const present = await tx.maybe(
    `SELECT 1 FROM users u WHERE id = $1 AND ${isPresent('u')} FOR NO KEY UPDATE`,
    [userId],
  );
  if (!present) throw refusal('signed-out');
}

export async function lockGroup(tx: Queryable, groupId: string) {
  await tx.rows('SELECT FROM groups WHERE id = $1 FOR NO KEY UPDATE', [groupId]);
}

/** Undefined if there is no such group; `role` is null for an outsider. */
export const standingIn = (db: Queryable, groupId: string, userId: string) =>
  db.maybe<{ isPublic: boolean; role: Membership['role'] | null }>(
    `SELECT g.is_public AS "isPublic", m.role FROM groups g
     LEFT JOIN memberships m ON m.group_id = g.id AND m.user_id = $2 WHERE g.id = $1`,
    [groupId, userId],
  );

export async function requireMember(db: Queryable, groupId: string, userId: string) {
  const standing = await standingIn(db, groupId, userId);
  if (standing?.role) return { isPublic: standing.isPublic, isOwner: standing.role === 'owner' };
  throw standing?.isPublic ? refusal('not-allowed', 'Join this group first.') : noSuchGroup();
}

async function requireOwner(db: Queryable, groupId: string, userId: string) {
  if (!(await requireMember(db, groupId, userId)).isOwner) throw refusal('owner-only');
}

export async function lockAsMember(tx: Queryable, groupId: string, userId: string) {
  await lockPerson(tx, userId);
  await lockGroup(tx, groupId);
  return requireMember(tx, groupId, userId);
}

/** What an owner does may touch anyone's contribution, so every member's uploads wait for it. */
export async function lockAsOwner(tx: Queryable, groupId: string, userId: string) {
  await requireOwner(tx, groupId, userId);
  await tx.rows('SAVEPOINT unlocked');
  for (;;) {
    const locked = await memberIdsOf(tx, groupId);
    await tx.rows('SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [locked]);
    await lockGroup(tx, groupId);
    if ((await memberIdsOf(tx, groupId)).every(id => locked.includes(id))) break;
    // Someone joined meanwhile. Locking them now would be out of order, so let go and start again.
    await tx.rows('ROLLBACK TO unlocked');
  }
  await requireOwner(tx, groupId, userId);
}

export async function memberIdsOf(db: Queryable, groupId: string) {
  const members = await db.rows<{ id: string }>(
    'SELECT user_id AS id FROM memberships WHERE group_id = $1',
    [groupId],
  );
  return members.map(member => member.id);
}

export const announceToMembers = async (tx: Queryable, groupId: string) =>
  announce(tx, 'changed', await memberIdsOf(tx, groupId));
