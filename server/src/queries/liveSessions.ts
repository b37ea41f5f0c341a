import type { ClientFrame } from '@amblekin/core/contracts/live';
import { refusal } from '@amblekin/core/contracts/refusals';
import { LIVE_MAX_WALKERS } from '@amblekin/core/rules/limits';
import type { Queryable } from '../database/pool';
import { localDateOf } from './calendar';
import { announce } from './events';
import { raiseNotice } from './notices';
import {
  audienceOf,
  isListed,
  isSeated,
  LONGEST_SILENCE,
  maySee,
  showsWalk,
  watchedBy,
} from './visibility';

export const insertLiveSession = (db: Queryable, hostId: string, now: Date) =>
  db.one<{ id: string }>(
    'INSERT INTO live_sessions (host_id, started_at) VALUES ($1, $2) RETURNING id',
    [hostId, now],
  );

const SHOWN_TO_AUDIENCE = `(SELECT ${showsWalk('p', 'u')} FROM users u WHERE u.id = p.user_id)`;

// Joins and leaves are rare beside step frames, so one lock settles all of their races.
const lockSeating = (tx: Queryable) =>
  tx.rows(`SELECT pg_advisory_xact_lock(hashtext('live seating'))`);

/** Frees the seats that `which` picks, and ends the sessions that this leaves empty. */
async function unseat(
  tx: Queryable,
  which: string,
  values: [now: Date, ...unknown[]],
  movedTo?: string,
) {
  const left = await tx.rows<{ userId: string; sessionId: string; wasListed: boolean }>(
    `UPDATE live_participants p SET left_at = $1 WHERE left_at IS NULL AND ${which}
     RETURNING user_id AS "userId", session_id AS "sessionId", ${SHOWN_TO_AUDIENCE} AS "wasListed"`,
    values,
  );
  if (!left.length) return;
  const sessionIds = left.map(seat => seat.sessionId);
  await tx.rows(
    `UPDATE live_sessions s SET status = 'ended', moved_to = $2 WHERE id = ANY ($1) AND id IS DISTINCT FROM $2
     AND NOT EXISTS (SELECT FROM live_participants WHERE session_id = s.id AND left_at IS NULL)`,
    [sessionIds, movedTo],
  );
  await announce(tx, 'walks', sessionIds);
  await announce(
    tx,
    'steps',
    left.filter(seat => seat.wasListed).map(seat => seat.userId),
  );
}

export async function leaveLiveSession(tx: Queryable, userId: string, now: Date) {
  await lockSeating(tx);
  await unseat(tx, 'user_id = $2', [now, userId]);
}

export async function dropSilentWalkers(tx: Queryable, now: Date) {
  await lockSeating(tx);
  await unseat(tx, `NOT ${isSeated('p', '$1')}`, [now]);
  await tx.rows(
    `UPDATE live_sessions s SET status = 'ended'
     WHERE status = 'active' AND started_at < $1::timestamptz - ${LONGEST_SILENCE}
     AND NOT EXISTS (SELECT FROM live_participants WHERE session_id = s.id AND left_at IS NULL)`,
    [now],
  );
}

type JoinRequest = Omit<Extract<ClientFrame, { type: 'join' }>, 'type'>;

// They have a seat there, or this same walk lost it only by falling silent.
const HAS_NOT_LEFT = `EXISTS (
  SELECT FROM live_participants WHERE session_id = s.id AND user_id = $1
  AND (left_at IS NULL OR (walk_id = coalesce($4, s.id) AND left_at >= heard_at + ${LONGEST_SILENCE})))`;

/** The session to join, if this person is welcome there. One that is hidden looks like one that ended. */
async function welcomingSession(tx: Queryable, userId: string, asked: JoinRequest, now: Date) {
  const session = await tx.maybe<{ id: string; others: number }>(
    `SELECT s.id, count(p.user_id) FILTER (WHERE p.user_id <> $1) AS others
     FROM live_sessions asked
     LEFT JOIN live_participants crossed
       ON crossed.session_id = asked.moved_to AND crossed.user_id = $1 AND crossed.left_at IS NULL
     JOIN live_sessions s ON s.id = coalesce(crossed.session_id, asked.id) AND s.status = 'active'
     LEFT JOIN live_participants p ON p.session_id = s.id AND p.left_at IS NULL
     LEFT JOIN users u ON u.id = p.user_id
     WHERE asked.id = $2
     GROUP BY s.id
     HAVING (s.host_id = $1 AND count(p.user_id) = 0)
       OR bool_or(${isListed('p', 'u', '$3')} AND u.id IN ${watchedBy('$1')})
       OR (bool_or(p.user_id IS NOT NULL AND ${maySee('$1', 'u')}) AND ${HAS_NOT_LEFT})`,
    [userId, asked.sessionId, now, asked.walkId],
  );
  if (!session) throw refusal('walk-unavailable');
  if (session.others >= LIVE_MAX_WALKERS) throw refusal('walk-full');
  return session.id;
}

/** True if this person already has that seat, as after a reconnection. It needs no lock. */
export async function keepSeat(db: Queryable, userId: string, asked: JoinRequest, now: Date) {
  const { sessionId, walkId = sessionId, unlisted = false } = asked;
  const seat = await db.maybe(
    `UPDATE live_participants SET heard_at = $3
     WHERE user_id = $1 AND session_id = $2 AND walk_id = $4 AND unlisted = $5 AND left_at IS NULL RETURNING 1`,
    [userId, sessionId, now, walkId, unlisted],
  );
  if (seat) await announce(db, 'walks', [sessionId]);
  return Boolean(seat);
}

export async function joinLiveSession(
  tx: Queryable,
  userId: string,
  asked: JoinRequest,
  now: Date,
) {
  await lockSeating(tx);
  const sessionId = await welcomingSession(tx, userId, asked, now);
  if (await keepSeat(tx, userId, { ...asked, sessionId }, now)) return undefined;
  await unseat(tx, 'user_id = $2', [now, userId], sessionId);
  const walkId = asked.walkId ?? sessionId;
  const seat = await tx.one<{ listed: boolean }>(
    `INSERT INTO live_participants AS p (session_id, user_id, walk_id, unlisted, day_base, today_date, joined_at, counted_at, heard_at)
     SELECT $1, u.id, $5, $3, coalesce(s.steps, 0), ${localDateOf('u', '$4')}, $4, $4, $4 FROM users u
     LEFT JOIN step_snapshots s ON s.user_id = u.id AND s.date = ${localDateOf('u', '$4')}
     WHERE u.id = $2
     ON CONFLICT (session_id, user_id) DO UPDATE SET
       left_at = NULL, heard_at = $4, walk_id = $5, unlisted = $3, 
       day_base = excluded.day_base, today_date = excluded.today_date,
       steps = 0, elapsed_s = 0, paused = false, today_steps = 0, alone_steps = NULL, alone_s = NULL
     RETURNING ${SHOWN_TO_AUDIENCE} AS listed`,
    [sessionId, userId, asked.unlisted ?? false, now, walkId],
  );
  await announce(tx, 'walks', [sessionId]);
  if (seat.listed) await announce(tx, 'steps', [userId]);
  return { sessionId, listed: seat.listed, walkId };
}

/** Tells partners that someone joined them, and the rest of the audience that they are out. */
export async function noticeArrival(
  tx: Queryable,
  actorId: string,
  { sessionId, listed, walkId }: { sessionId: string; listed: boolean; walkId: string },
  now: Date,
) {
  const { partners, audience } = await tx.one<{ partners: string[]; audience: string[] }>(
    {
      name: 'arrival-witnesses',
      text: `SELECT to_json(ARRAY ${audienceOf('$1')}) AS audience, to_json(ARRAY (
               SELECT user_id FROM live_participants WHERE session_id = $2 AND left_at IS NULL AND user_id <> $1)) AS partners`,
    },
    [actorId, sessionId],
  );
  const about = { actorId, sessionId, onceKey: `${actorId} ${walkId}` };
  await raiseNotice(tx, partners, { kind: 'someoneJoined', ...about }, now);
  if (listed)
    await raiseNotice(
      tx,
      audience.filter(id => !partners.includes(id)),
      { kind: 'friendWalking', ...about },
      now,
    );
}
