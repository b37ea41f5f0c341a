import type { ClientFrame, Participant } from '@amblekin/core/contracts/live';
import type { Queryable } from '../database/pool';
import { localDateOf } from './calendar';
import { announce } from './events';
import { blockedWith, isListed, isPresent, isSeated, watchedBy } from './visibility';

export type StepsReport = Extract<ClientFrame, { type: 'steps' }> & { userId: string };

const HAS_COMPANY = `EXISTS (SELECT FROM live_participants other
  WHERE other.session_id = p.session_id AND other.user_id <> p.user_id AND other.left_at IS NULL)`;
const DATE = `coalesce(report.date, ${localDateOf('u', '$2')})`;
const DAY_BASE = `CASE WHEN p.today_date = ${DATE} THEN p.day_base ELSE -p.steps END`;
const TODAY_STEPS = `coalesce(report."todaySteps", ${DAY_BASE} + report.steps)`;

const STORE_REPORTS = {
  name: 'store-live-steps',
  text: `UPDATE live_participants p SET
           steps = report.steps, elapsed_s = report."elapsedS", paused = coalesce(report.paused, false),
           alone_steps = least(CASE WHEN ${HAS_COMPANY} THEN p.alone_steps END, report.steps),
           alone_s = least(CASE WHEN ${HAS_COMPANY} THEN p.alone_s END, report."elapsedS"),
           today_date = ${DATE}, day_base = ${DAY_BASE},
           today_steps = ${TODAY_STEPS},
           counted_at = CASE WHEN p.today_steps = ${TODAY_STEPS} THEN p.counted_at ELSE $2 END,
           heard_at = $2
         FROM json_to_recordset($1) AS report
           ("userId" uuid, steps int, "elapsedS" int, paused boolean, date date, "todaySteps" int)
         JOIN users u ON u.id = report."userId"
         WHERE p.user_id = u.id AND p.left_at IS NULL AND u.id = ANY ($3) AND p.user_id = ANY ($3)
         RETURNING u.id AS "userId", p.session_id AS "sessionId", ${isListed('p', 'u', '$2')} AS listed`,
};

/** Stores a batch of step frames, and returns the ids of the senders who have a seat. */
export async function storeLiveSteps(db: Queryable, reports: StepsReport[], now: Date) {
  const latest = new Map(reports.map(report => [report.userId, report]));
  const seats = await db.rows<{ userId: string; sessionId: string; listed: boolean }>(
    STORE_REPORTS,
    [JSON.stringify([...latest.values()]), now, [...latest.keys()]],
  );
  // Even an unchanged row, sent every few seconds, would tell friends that someone is out.
  await announce(
    db,
    'steps',
    seats.filter(seat => seat.listed).map(seat => seat.userId),
  );
  await announce(db, 'walks', [...new Set(seats.map(seat => seat.sessionId))]);
  return new Set(seats.map(seat => seat.userId));
}

const PARTICIPANTS = {
  name: 'participants',
  text: `SELECT p.session_id AS "sessionId", to_json(ARRAY ${blockedWith('u.id')}) AS "blockedIds",
           u.id AS "userId", u.display_name AS "displayName", p.steps, p.elapsed_s AS "elapsedS", p.paused,
           coalesce(p.steps - p.alone_steps, 0) AS "togetherSteps", coalesce(p.elapsed_s - p.alone_s, 0) AS "togetherS",
           CASE WHEN p.heard_at <= $2::timestamptz - interval '30 seconds' THEN p.heard_at END AS "lastHeardAt"
         FROM live_participants p JOIN users u ON u.id = p.user_id
         WHERE p.session_id = ANY ($1) AND ${isSeated('p', '$2')} AND ${isPresent('u')}
         ORDER BY p.joined_at, u.id`,
};

/** For each person in these sessions, the participants whom they may see. */
export async function sessionViews(db: Queryable, sessionIds: string[], now: Date) {
  const seats = await db.rows<Participant & { sessionId: string; blockedIds: string[] }>(
    PARTICIPANTS,
    [sessionIds, now],
  );
  const bySession = new Map<string, Participant[]>();
  const viewers = seats.map(({ sessionId, blockedIds, ...participant }) => {
    const everyone = bySession.get(sessionId) ?? [];
    bySession.set(sessionId, everyone);
    everyone.push(participant);
    return { viewerId: participant.userId, sessionId, blockedIds, everyone };
  });
  return viewers.map(({ viewerId, sessionId, blockedIds, everyone }) => ({
    viewerId,
    sessionId,
    participants: everyone.filter(one => !blockedIds.includes(one.userId)),
  }));
}

export async function sessionsOf(db: Queryable, userIds: string[]) {
  const seats = await db.rows<{ id: string }>(
    'SELECT DISTINCT session_id AS id FROM live_participants WHERE user_id = ANY ($1) AND left_at IS NULL',
    [userIds],
  );
  return seats.map(seat => seat.id);
}

/** The other person as the viewer sees them in their shared walk, if they share one. */
export async function partnerOf(db: Queryable, viewerId: string, otherId: string, now: Date) {
  const views = await sessionViews(db, await sessionsOf(db, [viewerId]), now);
  const view = views.find(one => one.viewerId === viewerId);
  const partner = view?.participants.find(one => one.userId === otherId && otherId !== viewerId);
  return view && partner && { sessionId: view.sessionId, displayName: partner.displayName };
}

export async function walkersSeenBy(db: Queryable, viewerId: string, now: Date) {
  const walkers = await db.rows<{ id: string }>(
    `SELECT u.id FROM live_participants p JOIN users u ON u.id = p.user_id
     WHERE p.user_id IN ${watchedBy('$1')} AND ${isListed('p', 'u', '$2')}`,
    [viewerId, now],
  );
  return walkers.map(walker => walker.id);
}
