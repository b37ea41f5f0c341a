import {
  QUIET_FROM_HOUR,
  QUIET_UNTIL_HOUR,
  type NoticeKind,
} from '@amblekin/core/contracts/notices';
import type { Queryable } from '../database/pool';
import { announce } from './events';
import { worded, type NoticeFacts } from './noticeWords';
import { isListed, isPresent, isSeated, maySee, watchedBy } from './visibility';

interface NewNotice {
  kind: NoticeKind;
  /** Each person gets one notice of a kind for each key. */
  onceKey: string;
  actorId?: string;
  groupId?: string;
  sessionId?: string;
  /** The town reached, or the title of the journey completed. */
  detail?: string;
}

/** Stores a notice for those who have its kind on, held to the end of their quiet hours. */
export async function raiseNotice(tx: Queryable, userIds: string[], notice: NewNotice, now: Date) {
  if (!userIds.length) return;
  const told = await tx.rows<{ userId: string }>(
    {
      name: 'raise-notice',
      text: `INSERT INTO notices (user_id, kind, once_key, actor_id, group_id, session_id, detail, created_at, due_at)
             SELECT u.id, $2, $3, $4, $5, $6, $7, $8, CASE
               WHEN extract(hour FROM local) BETWEEN ${QUIET_UNTIL_HOUR} AND ${QUIET_FROM_HOUR - 1} THEN $8
               WHEN $2 <> 'friendWalking' THEN
                 ((local + interval '${24 - QUIET_FROM_HOUR} hours')::date + time '${QUIET_UNTIL_HOUR}:00') AT TIME ZONE u.time_zone
             END
             FROM users u, timezone(u.time_zone, $8::timestamptz) local
             WHERE u.id = ANY ($1) AND ${isPresent('u')} AND NOT $2 = ANY (u.muted_notices)
             ON CONFLICT DO NOTHING RETURNING user_id AS "userId"`,
    },
    [
      userIds,
      notice.kind,
      notice.onceKey,
      notice.actorId,
      notice.groupId,
      notice.sessionId,
      notice.detail,
      now,
    ],
  );
  await announce(
    tx,
    'notices',
    told.map(one => one.userId),
  );
}

const seatOf = (userId: string) => `SELECT FROM live_participants p WHERE p.user_id = ${userId}`;

/** The notices that `which` picks, less those that are no longer true. $1 is the time. */
const stillTrue = (which: string) => `
  SELECT n.id, n.user_id AS "userId", n.kind, n.detail, actor.id AS "actorId", actor.display_name AS actor,
         g.id AS "groupId", g.name AS "group"
  FROM notices n LEFT JOIN users actor ON actor.id = n.actor_id LEFT JOIN groups g ON g.id = n.group_id
  WHERE ${which}
  AND NOT EXISTS (SELECT FROM users WHERE id = n.user_id AND n.kind = ANY (muted_notices))
  AND (actor.id IS NULL OR ${maySee('n.user_id', 'actor')}) AND CASE
    WHEN n.kind = 'friendWalking' THEN
      actor.id IN ${watchedBy('n.user_id')} AND EXISTS (${seatOf('actor.id')} AND ${isListed('p', 'actor', '$1')}
        AND n.once_key = concat_ws(' ', actor.id, p.walk_id))
    WHEN n.session_id IS NOT NULL THEN EXISTS (${seatOf('n.user_id')} AND p.session_id = n.session_id AND ${isSeated('p', '$1')})
    WHEN n.kind = 'friendRequest' THEN EXISTS (
      SELECT FROM friendships WHERE requester_id = actor.id AND addressee_id = n.user_id AND status = 'pending')
    ELSE (n.kind <> 'groupInvite') = EXISTS (SELECT FROM memberships WHERE group_id = g.id AND user_id = n.user_id)
  END
  ORDER BY n.created_at`;

const WAITING = {
  name: 'waiting-notices',
  text: `${stillTrue(`n.user_id = $2 AND NOT n.shown AND (n.due_at <= $1 OR
    ($3 AND (n.due_at IS NOT NULL OR n.created_at > $1::timestamptz - interval '1 minute')))`)} LIMIT 50`,
};

export async function waitingNotices(db: Queryable, userId: string, inApp: boolean, now: Date) {
  return (await db.rows<NoticeFacts>(WAITING, [now, userId, inApp])).map(worded);
}

export async function markShown(db: Queryable, userId: string, ids: string[]) {
  await db.rows(
    'UPDATE notices SET shown = true, pushed = pushed OR coalesce(due_at > created_at, false) WHERE user_id = $1 AND id = ANY ($2)',
    [userId, ids],
  );
}

/** Takes a batch of due notices that no other instance will get. Null when there are none. */
export async function claimDueNotices(db: Queryable, now: Date) {
  const claimed = await db.rows<{ id: string }>(
    `UPDATE notices SET pushed = true WHERE id IN (
       SELECT id FROM notices WHERE NOT pushed AND due_at <= $1 LIMIT 200 FOR UPDATE SKIP LOCKED)
     RETURNING id`,
    [now],
  );
  if (!claimed.length) return null;
  const facts = await db.rows<NoticeFacts & { userId: string }>(stillTrue('n.id = ANY ($2)'), [
    now,
    claimed.map(notice => notice.id),
  ]);
  return facts.map(one => ({ userId: one.userId, notice: worded(one) }));
}
