import type { Period } from '@amblekin/core/contracts/fields';
import type { Queryable } from '../database/pool';
import { localDateRow } from './calendar';
import { idsIn } from './totals';
import { friendsOf, isListed, isPresent } from './visibility';

// What `liveRow` adds to a stored total. A test holds the two together.
const WALK_UNDER_WAY = `(
  SELECT seat.today_steps - stored.steps AS gained, seat.counted_at
  FROM live_participants seat, step_total(seat.user_id, seat.today_date, seat.today_date, false) stored
  WHERE seat.user_id = u.id AND ${isListed('seat', 'u', '$2')}
    AND seat.today_date = local.date AND seat.today_steps > stored.steps
  LIMIT 1)`;

const FRIEND_PLACINGS = {
  name: 'friend-placings',
  text: `SELECT viewer.id AS "viewerId", own.* FROM unnest(${idsIn('$1')}) viewer (id), LATERAL (
           SELECT period, max(rank) FILTER (WHERE id = viewer.id) AS rank, count(*) AS "of" FROM (
             SELECT u.id, span.period, row_number() OVER (
               PARTITION BY span.period
               ORDER BY total.steps + coalesce(walk.gained, 0) DESC, coalesce(walk.counted_at, total.updated_at), u.id
             ) AS rank
             FROM users u CROSS JOIN ${localDateRow('u', '$2')} local LEFT JOIN LATERAL ${WALK_UNDER_WAY} walk ON true,
               periods_ending(local.date) span, step_total(u.id, span.first_date, local.date, false) total
             WHERE u.id = ANY (ARRAY ${friendsOf('viewer.id')} || viewer.id)
               AND ${isPresent('u')} AND $2 < silent_from(u.uploaded_at)
           ) board GROUP BY period) own`,
};

/**
 * Where each viewer stands on their Friends tab. Every upload asks this, so the board is
 * ranked in the database instead of being sent here row by row.
 */
export async function friendPlacingsOf(db: Queryable, viewerIds: string[], now: Date) {
  const rows = await db.rows<{ viewerId: string; period: Period; rank: number | null; of: number }>(
    FRIEND_PLACINGS,
    [viewerIds, now],
  );
  const placings = new Map(
    rows.map(({ viewerId, period, rank, of }) => [viewerId + period, { rank, of }]),
  );
  return (viewerId: string, period: Period) =>
    placings.get(viewerId + period) ?? { rank: null, of: 0 };
}
