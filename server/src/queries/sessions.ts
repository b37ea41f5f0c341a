import type { Queryable } from '../database/pool';
import { announce } from './events';
import { isPresent } from './visibility';

/** False if this nonce has signed someone in before. */
export async function spendNonce(db: Queryable, nonceHash: string, expiresAt: Date) {
  return Boolean(
    await db.maybe('INSERT INTO used_nonces VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING 1', [
      nonceHash,
      expiresAt,
    ]),
  );
}

export async function insertSession(db: Queryable, userId: string, now: Date, expiresAt: Date) {
  const session = await db.one<{ id: string }>(
    'INSERT INTO sessions (user_id, created_at, expires_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, now, expiresAt],
  );
  return session.id;
}

export async function extendSession(db: Queryable, sessionId: string, expiresAt: Date) {
  await db.rows('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
}

/** Ends all of a person's sessions, or those that `only` picks, and closes their sockets. */
export async function endSessions(
  tx: Queryable,
  userId: string,
  only: { id?: string; begunBefore?: Date } = {},
) {
  await tx.rows(
    'DELETE FROM sessions WHERE user_id = $1 AND id = coalesce($2, id) AND created_at <= coalesce($3, created_at)',
    [userId, only.id, only.begunBefore],
  );
  await announce(tx, 'signedOut', [userId]);
}

const SESSION_OWNER = {
  name: 'session-owner',
  text: `SELECT u.id FROM sessions s JOIN users u ON u.id = s.user_id
         WHERE s.id = $1 AND s.expires_at > $2 AND ${isPresent('u')}`,
};

export async function sessionOwner(db: Queryable, sessionId: string, now: Date) {
  return (await db.maybe<{ id: string }>(SESSION_OWNER, [sessionId, now]))?.id;
}
