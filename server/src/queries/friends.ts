import type { Person } from '@amblekin/core/contracts/fields';
import type { FriendRequest } from '@amblekin/core/contracts/friends';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { Queryable } from '../database/pool';
import { announce } from './events';
import { raiseNotice } from './notices';
import { maySee } from './visibility';

const REQUESTS_LISTED = 100;
const PAIR = 'least(requester_id, addressee_id), greatest(requester_id, addressee_id)';

/** Makes a request and a block between the same two people take turns. */
export async function lockPair(tx: Queryable, oneId: string, otherId: string) {
  await tx.rows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    [oneId, otherId].sort().join(),
  ]);
}

/** Asking someone who has already asked makes the two friends. A declined request still reads as pending. */
export async function sendRequest(tx: Queryable, userId: string, otherId: string, now: Date) {
  await lockPair(tx, userId, otherId);
  const request = await tx.maybe<{ id: string; accepted: boolean }>(
    `INSERT INTO friendships AS f (requester_id, addressee_id, status, created_at)
     SELECT $1, u.id, 'pending', $3 FROM users u WHERE u.id = $2 AND ${maySee('$1', 'u')}
     ON CONFLICT (${PAIR}) DO UPDATE SET status = CASE WHEN f.addressee_id = $1 THEN 'accepted' ELSE f.status END
     RETURNING id, status = 'accepted' AS accepted`,
    [userId, otherId, now],
  );
  if (!request) throw refusal('not-allowed');
  // Cancelling and asking again notifies once a day at most.
  const onceKey = `${userId} ${now.toISOString().slice(0, 10)}`;
  if (!request.accepted)
    await raiseNotice(tx, [otherId], { kind: 'friendRequest', onceKey, actorId: userId }, now);
  await announce(tx, 'changed', [userId, otherId]);
  return { id: request.id, status: request.accepted ? 'accepted' : 'pending' } as const;
}

export async function answerRequest(
  tx: Queryable,
  userId: string,
  requestId: string,
  status: 'accepted' | 'declined',
) {
  const request = await tx.maybe<{ requesterId: string }>(
    `UPDATE friendships SET status = $3 WHERE id = $1 AND addressee_id = $2 AND status IN ('pending', $3)
     RETURNING requester_id AS "requesterId"`,
    [requestId, userId, status],
  );
  if (!request) throw refusal('not-found', 'That request is no longer open.');
  await announce(tx, 'changed', status === 'accepted' ? [userId, request.requesterId] : [userId]);
}

export async function cancelRequest(tx: Queryable, userId: string, requestId: string) {
  const request = await tx.maybe<{ addresseeId: string }>(
    `DELETE FROM friendships WHERE id = $1 AND requester_id = $2 AND status <> 'accepted'
     RETURNING addressee_id AS "addresseeId"`,
    [requestId, userId],
  );
  if (!request) throw refusal('not-found', 'That request is no longer open.');
  await announce(tx, 'changed', [userId, request.addresseeId]);
}

/** Removes the friendship or request between two people, and says whether there was one. */
export async function endFriendship(tx: Queryable, userId: string, otherId: string) {
  return Boolean(
    await tx.maybe(
      `DELETE FROM friendships WHERE (${PAIR}) = ($1, $2) RETURNING 1`,
      [userId, otherId].sort(),
    ),
  );
}

export async function openRequests(db: Queryable, userId: string) {
  const requests = await db.rows<FriendRequest & { sent: boolean }>(
    {
      name: 'open-requests',
      text: `SELECT f.id, f.sent, u.id AS "userId", u.display_name AS "displayName"
             FROM (
               (SELECT id, false AS sent, requester_id AS other_id, created_at FROM friendships
                WHERE addressee_id = $1 AND status = 'pending' ORDER BY created_at DESC LIMIT ${REQUESTS_LISTED})
               UNION ALL
               (SELECT id, true, addressee_id, created_at FROM friendships
                WHERE requester_id = $1 AND status <> 'accepted' ORDER BY created_at DESC LIMIT ${REQUESTS_LISTED})
             ) f JOIN users u ON u.id = f.other_id
             WHERE ${maySee('$1', 'u')} ORDER BY f.created_at DESC`,
    },
    [userId],
  );
  const those = (wanted: boolean) =>
    requests.filter(request => request.sent === wanted).map(({ sent, ...request }) => request);
  return { incoming: those(false), outgoing: those(true) };
}

export const peopleByEmailDigest = (db: Queryable, userId: string, digests: string[]) =>
  db.rows<Person>(
    `SELECT u.id AS "userId", u.display_name AS "displayName" FROM users u
     WHERE u.findable_by_email AND u.email_digest = ANY ($2) AND u.id <> $1 AND ${maySee('$1', 'u')}
     ORDER BY u.display_name`,
    [userId, digests],
  );
