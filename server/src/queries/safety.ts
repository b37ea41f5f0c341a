import type { Person } from '@amblekin/core/contracts/fields';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { Report } from '@amblekin/core/contracts/safety';
import type { Queryable } from '../database/pool';
import { announce } from './events';
import { endFriendship, lockPair } from './friends';
import { isPresent } from './visibility';

export async function insertBlock(tx: Queryable, userId: string, otherId: string, now: Date) {
  await lockPair(tx, userId, otherId);
  const added = await tx.maybe(
    'INSERT INTO blocks SELECT $1, id, $3 FROM users WHERE id = $2 ON CONFLICT DO NOTHING RETURNING 1',
    [userId, otherId, now],
  );
  if (!added) return;
  await endFriendship(tx, userId, otherId);
  await announce(tx, 'changed', [userId, otherId]);
}

export async function deleteBlock(tx: Queryable, userId: string, otherId: string) {
  const removed = await tx.maybe(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2 RETURNING 1',
    [userId, otherId],
  );
  if (removed) await announce(tx, 'changed', [userId, otherId]);
}

export const peopleBlockedBy = (db: Queryable, userId: string) =>
  db.rows<Person>(
    `SELECT u.id AS "userId", u.display_name AS "displayName" FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $1 AND ${isPresent('u')} ORDER BY b.created_at DESC`,
    [userId],
  );

/** A block in either direction does not stop a report. */
export async function insertReport(db: Queryable, userId: string, report: Report, now: Date) {
  const stored = await db.maybe(
    `INSERT INTO reports (reporter_id, target_user_id, group_id, reason, note, created_at)
     SELECT $1, u.id, $3, $4, $5, $6 FROM users u
     WHERE u.id = coalesce($2, (SELECT owner_id FROM groups WHERE id = $3 AND is_public))
       AND u.id <> $1 AND u.deleted_at IS NULL
     RETURNING 1`,
    [userId, report.targetUserId, report.groupId, report.reason, report.note, now],
  );
  if (!stored) throw refusal('not-found');
}
