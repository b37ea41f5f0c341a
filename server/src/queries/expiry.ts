import type { Queryable } from '../database/pool';
import { announce } from './events';

// An expired invite is kept this long too, so that it can still be told from a mistyped one.
const MONTH_AGO = `$1::timestamptz - interval '30 days'`;

export async function clearExpired(db: Queryable, now: Date) {
  const ended = await db.rows<{ userId: string }>(
    'DELETE FROM sessions WHERE expires_at <= $1 RETURNING user_id AS "userId"',
    [now],
  );
  await announce(
    db,
    'signedOut',
    ended.map(session => session.userId),
  );
  await db.rows(`DELETE FROM used_nonces WHERE expires_at < $1::timestamptz - interval '1 hour'`, [
    now,
  ]);
  await db.rows(`DELETE FROM invites WHERE expires_at < ${MONTH_AGO}`, [now]);
  await db.rows(`DELETE FROM notices WHERE created_at < ${MONTH_AGO}`, [now]);
}
