import type { Person } from '@amblekin/core/contracts/fields';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { Queryable } from '../database/pool';
import { maySee } from './visibility';

/** Asking someone who has already asked makes the two friends. */
export async function sendRequest(db: Queryable, userId: string, otherId: string, now: Date) {
  const request = await db.maybe<{ id: string; status: 'pending' | 'accepted' }>(
    `INSERT INTO friendships AS f (requester_id, addressee_id, status, created_at)
     SELECT $1, u.id, 'pending', $3 FROM users u WHERE u.id = $2 AND u.id <> $1 AND ${maySee('$1', 'u')}
     ON CONFLICT (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
     DO UPDATE SET status = CASE WHEN f.addressee_id = $1 THEN 'accepted' ELSE f.status END
     RETURNING id, status`,
    [userId, otherId, now],
  );
  if (!request) throw refusal('not-allowed');
  return request;
}

export async function acceptRequest(db: Queryable, userId: string, requestId: string) {
  const accepted = await db.maybe(
    `UPDATE friendships SET status = 'accepted' WHERE id = $1 AND addressee_id = $2 RETURNING 1`,
    [requestId, userId],
  );
  if (!accepted) throw refusal('not-found');
}

export async function openRequests(db: Queryable, userId: string) {
  const between = (mine: string, theirs: string) =>
    db.rows<Person & { id: string }>(
      `SELECT f.id, u.id AS "userId", u.display_name AS "displayName"
       FROM friendships f JOIN users u ON u.id = f.${theirs}
       WHERE f.${mine} = $1 AND f.status = 'pending' AND ${maySee('$1', 'u')} ORDER BY f.created_at`,
      [userId],
    );
  return {
    incoming: await between('addressee_id', 'requester_id'),
    outgoing: await between('requester_id', 'addressee_id'),
  };
}
