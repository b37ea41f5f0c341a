import type { FriendLive } from '@amblekin/core/contracts/live';
import { PLAUSIBLE_DAY_STEPS } from '@amblekin/core/rules/limits';
import type { Queryable } from '../database/pool';
import { totalsOf, type Totals } from './totals';
import { audienceOf, isListed } from './visibility';

interface Seat {
  userId: string;
  sessionId: string;
  steps: number;
  elapsedS: number;
  paused: boolean;
  todayDate: string;
  todaySteps: number;
  countedAt: string;
}

const LISTED_SEATS = {
  name: 'listed-seats',
  text: `SELECT p.user_id AS "userId", p.session_id AS "sessionId", p.steps, p.elapsed_s AS "elapsedS", p.paused,
           p.today_date AS "todayDate", p.today_steps AS "todaySteps", p.counted_at AS "countedAt"
         FROM live_participants p JOIN users u ON u.id = p.user_id
         WHERE p.user_id = ANY ($1) AND ${isListed('p', 'u', '$2')}`,
};

/** A person's row as others see it: their stored totals, raised by the walk they are on. */
export function liveRow(totals: Totals, seat?: Seat): FriendLive {
  const { today, sevenDay, ...who } = totals;
  const gained = seat?.todayDate === totals.date ? seat.todaySteps - today.steps : 0;
  const raised = (total: typeof today) =>
    seat && gained > 0
      ? {
          ...total,
          steps: total.steps + gained,
          updatedAt: seat.countedAt,
          flagged: total.flagged || seat.todaySteps > PLAUSIBLE_DAY_STEPS,
        }
      : total;
  return {
    type: 'friendLive',
    ...who,
    ...raised(today),
    sevenDay: raised(sevenDay),
    sessionId: seat?.sessionId ?? null,
    walk: seat ? { steps: seat.steps, elapsedS: seat.elapsedS, paused: seat.paused } : null,
  };
}

export async function liveRowsOf(db: Queryable, userIds: string[], now: Date) {
  if (!userIds.length) return [];
  const [totals, seats] = await Promise.all([
    totalsOf(db, userIds, now),
    db.rows<Seat>(LISTED_SEATS, [userIds, now]),
  ]);
  const seatOf = new Map(seats.map(seat => [seat.userId, seat]));
  return totals.map(one => liveRow(one, seatOf.get(one.userId)));
}

const AUDIENCES = {
  name: 'audiences',
  text: `SELECT walker.id, to_json(ARRAY ${audienceOf('walker.id')} || walker.id) AS audience
         FROM unnest($1::uuid[]) walker (id)`,
};

/** For each person, who is told when their row changes, themselves included. */
export const audiencesOf = (db: Queryable, userIds: string[]) =>
  db.rows<{ id: string; audience: string[] }>(AUDIENCES, [userIds]);
