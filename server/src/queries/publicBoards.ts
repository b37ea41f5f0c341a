import type { Period } from '@amblekin/core/contracts/fields';
import type { BoardRow, Standings } from '@amblekin/core/contracts/rankings';
import type { NamedQuery, Queryable } from '../database/pool';
import type { Mark } from './boardCursor';
import { isoTextOf, localDateRow } from './calendar';
import { boardIdOf, orderOf, placingsAt, standingsAfter, type PublicScope } from './countedTree';
import { refreshStandings } from './standings';
import { idsIn } from './totals';

const VIEWER_FIELDS = `viewer.id AS "viewerId",
  (SELECT stale_at <= $2 FROM standings WHERE user_id = viewer.id AND period = 'sevenDay') AS stale`;

/** Reads again for a viewer whose midnight the job has not reached, so nobody is ranked by their own yesterday. */
async function readFresh<Row>(
  db: Queryable,
  query: NamedQuery,
  values: [viewers: string | string[], now: Date, ...rest: unknown[]],
) {
  const read = () => db.rows<Row & { viewerId: string; stale: boolean | null }>(query, values);
  const rows = await read();
  const staleIds = rows.filter(row => row.stale).map(row => row.viewerId);
  if (!staleIds.length) return rows;
  await refreshStandings(db, staleIds, values[1]);
  return read();
}

const PUBLIC_STANDINGS = {
  name: 'public-standings',
  text: `SELECT ${VIEWER_FIELDS}, (
           SELECT json_object_agg(mine.period, json_build_object('steps', total.steps, 'flagged', total.flagged, 'scopes', (
             SELECT json_object_agg(scope, json_build_object('rank', ahead + 1, 'of', size))
             FROM ${placingsAt('viewer', 'mine')} placings)))
           FROM (
             SELECT * FROM periods_ending(local.date)
             LEFT JOIN (SELECT * FROM standings WHERE user_id = viewer.id) own USING (period)
           ) mine, step_total(viewer.id, mine.first_date, local.date, false) total
         ) AS standings
         FROM users viewer, ${localDateRow('viewer', '$2')} local WHERE viewer.id = ANY (${idsIn('$1')})`,
};

/** Each viewer's stored totals, and their place on every public board that they have. */
export const publicStandingsOf = (db: Queryable, viewerIds: string[], now: Date) =>
  readFresh<{ standings: Standings }>(db, PUBLIC_STANDINGS, [viewerIds, now]);

const rowAsJson = (standing: string, rank: string) => `(
  SELECT to_json(shown) FROM (
    SELECT ${rank} AS rank, u.id AS "userId", u.display_name AS "displayName", -${standing}.minus_steps AS steps,
      ${isoTextOf(`${standing}.updated_at`)} AS "updatedAt", NOT u.live_step_timing AS hourly
    FROM users u WHERE u.id = ${standing}.user_id) shown)`;

function pageQuery(scope: PublicScope): NamedQuery {
  const rankOf = (mark: string) =>
    `(SELECT ahead + 1 FROM ${placingsAt('viewer', mark, [scope])} placings)`;
  return {
    name: `${scope}-page`,
    text: `WITH viewer AS (
             SELECT * FROM users u WHERE id = $1 AND ${boardIdOf('u', scope)} IS NOT NULL
           ), mark AS MATERIALIZED (
             SELECT $3::ranking_period AS period, bucket_of($4, $5) AS bucket,
               -$4 AS minus_steps, $5 AS updated_at, $6::uuid AS user_id, $7::integer AS wanted
           ), page AS (
             SELECT next.*, row_number() OVER (ORDER BY ${orderOf('next')}) - 1 AS rows_above
             FROM viewer, mark, LATERAL ${standingsAfter('viewer', scope, 'mark', 'mark.wanted')} next
           ), top AS MATERIALIZED (
             SELECT ${rankOf('page')} AS rank FROM viewer, page WHERE rows_above = 0
           )
           SELECT ${VIEWER_FIELDS}, (
             SELECT ${rowAsJson('mine', rankOf('mine'))} FROM standings mine WHERE user_id = $1 AND period = $3
           ) AS me, to_json(ARRAY(
             SELECT ${rowAsJson('page', 'top.rank + rows_above')} FROM page, top ORDER BY rows_above
           )) AS following
           FROM viewer`,
  };
}

/** The viewer's row and the `count` rows after a mark, from one snapshot. Undefined if they have no such board. */
export async function publicRowsAfter(
  db: Queryable,
  viewerId: string,
  { scope, period, mark, count }: { scope: PublicScope; period: Period; mark: Mark; count: number },
  now: Date,
) {
  const [board] = await readFresh<{ me: BoardRow | null; following: BoardRow[] }>(
    db,
    pageQuery(scope),
    [viewerId, now, period, mark.steps, mark.updatedAt, mark.userId, count],
  );
  return board;
}
