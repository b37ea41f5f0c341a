import type { Queryable } from '../database/pool';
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

const SESSION_OWNER = {
  name: 'session-owner',
  text: `SELECT u.id FROM sessions s JOIN users u ON u.id = s.user_id
         WHERE s.id = $1 AND s.expires_at > $2 AND ${isPresent('u')}`,
};

export async function sessionOwner(db: Queryable, sessionId: string, now: Date) {
  return (await db.maybe<{ id: string }>(SESSION_OWNER, [sessionId, now]))?.id;
}
