import type { Queryable } from '../database/pool';
import { keyedDigest } from '../secrets';
import type { Settings } from '../settings';
import { queueRevocation } from './appleAccounts';
import { announceToAcquaintances } from './events';
import { leaveAllGroups } from './leavingGroups';
import { leaveLiveSession } from './liveSessions';
import { endSessions } from './sessions';
import { removeShapesOf } from './shapes';
import { refreshStandings } from './standings';

/** Hides a person from everyone, at once. A job erases their rows afterward. */
export async function closeAccount(tx: Queryable, settings: Settings, userId: string, now: Date) {
  const closed = await tx.maybe<{ subject: string; sealedToken: string | null }>(
    `UPDATE users SET deleted_at = $2 WHERE id = $1 AND deleted_at IS NULL
     RETURNING apple_subject AS subject, apple_refresh_token AS "sealedToken"`,
    [userId, now],
  );
  if (!closed) return;
  if (closed.sealedToken)
    await queueRevocation(
      tx,
      keyedDigest(settings, 'subject', closed.subject),
      closed.sealedToken,
      now,
    );

  await announceToAcquaintances(tx, userId);
  // Groups are locked before the invites and notices that their writers also touch.
  await leaveAllGroups(tx, userId, now);
  await endSessions(tx, userId);
  await tx.rows('DELETE FROM friendships WHERE $1 IN (requester_id, addressee_id)', [userId]);
  await tx.rows('DELETE FROM invites WHERE maker_id = $1', [userId]);
  await tx.rows('DELETE FROM notices WHERE user_id = $1', [userId]);
  await removeShapesOf(tx, userId);
  await leaveLiveSession(tx, userId, now);
  await refreshStandings(tx, [userId], now);
}

/** Erases one closed account, and with it every row that refers to it. False when none is left. */
export async function eraseClosedAccount(db: Queryable) {
  return Boolean(
    await db.maybe(
      'DELETE FROM users WHERE id = (SELECT id FROM users WHERE deleted_at IS NOT NULL LIMIT 1 FOR UPDATE SKIP LOCKED) RETURNING 1',
    ),
  );
}
