// SQL fragments that read the public boards. docs/rankings.md explains the tree.
import { scope, type Scope } from '@amblekin/core/contracts/rankings';
import { blockedWith } from './visibility';

export type PublicScope = Exclude<Scope, 'friends'>;

const PUBLIC_SCOPES = scope.exclude(['friends']).options;

/** A board's id, from a row of `users` or `standings`. */
export const boardIdOf = (row: string, one: PublicScope) =>
  one === 'world' ? '0' : `${row}.${one}_board`;

export const orderOf = (row: string) => `${row}.minus_steps, ${row}.updated_at, ${row}.user_id`;

const sharesBoard = (viewer: string, one: PublicScope) =>
  `${boardIdOf('s', one)} = ${boardIdOf(viewer, one)}`;

/**
 * A table of `scope`, `ahead` and `size` for the viewer's boards, without those hidden by a block.
 * `mark` is a position in the order, with the columns of `standings`. If it has only a period,
 * `ahead` is null.
 */
export function placingsAt(viewer: string, mark: string, scopes = PUBLIC_SCOPES) {
  const perScope = (sql: (one: PublicScope) => string) => scopes.map(sql).join(', ');
  const isAhead = `(${orderOf('s')}) < (${orderOf(mark)})`;
  const level = (shift: number) =>
    `board_counts WHERE board = own.board AND period = ${mark}.period AND shift = ${shift}`;
  const ancestor = (shift: number) => `${level(shift)} AND node = ${mark}.bucket >> ${shift}`;
  const inEarlierChildren = (nodesAt: typeof level, shift: number) => `(
    SELECT coalesce(sum(people), 0) FROM (
      SELECT unnest(children[:(${mark}.bucket >> ${shift - 6}) - 1]) AS people FROM ${nodesAt(shift)}) earlier)`;

  return `(
    SELECT own.scope, (SELECT coalesce(sum(people), 0) FROM ${level(18)}) - own.hidden AS size,
      CASE WHEN ${mark}.bucket IS NOT NULL THEN
        ${inEarlierChildren(level, 18)} + ${inEarlierChildren(ancestor, 12)} + ${inEarlierChildren(ancestor, 6)}
        + own.ahead_in_bucket - own.hidden_ahead
      END AS ahead
    FROM (
      SELECT ${perScope(one => `count(*) FILTER (WHERE ${sharesBoard(viewer, one)}) AS ${one}`)}
      FROM standings s WHERE s.period = ${mark}.period AND s.bucket = ${mark}.bucket AND ${isAhead}
    ) near, (
      SELECT ${perScope(
        one => `count(*) FILTER (WHERE ${sharesBoard(viewer, one)}) AS ${one},
          count(*) FILTER (WHERE ${sharesBoard(viewer, one)} AND ${isAhead}) AS ${one}_ahead`,
      )}
      FROM standings s WHERE s.period = ${mark}.period AND s.user_id = ANY (ARRAY ${blockedWith(`${viewer}.id`)})
    ) blocked, LATERAL (
      VALUES ${perScope(one => `('${one}', ${boardIdOf(viewer, one)}, near.${one}, blocked.${one}, blocked.${one}_ahead)`)}
    ) own (scope, board, ahead_in_bucket, hidden, hidden_ahead)
    WHERE own.board IS NOT NULL)`;
}

/**
 * The first `limit` standings after `mark` that no block hides from the viewer. The counts say
 * which buckets hold them, allowing for a first bucket that is used up and for every block.
 * Sorting by node before bucket changes no order, and lets the scan stop early.
 */
export function standingsAfter(viewer: string, one: PublicScope, mark: string, limit: string) {
  const blocked = blockedWith(`${viewer}.id`);
  const enough = `${limit} + (SELECT count(*) FROM ${blocked} blocked)`;
  return `(
    SELECT s.* FROM (
      SELECT bucket, people, sum(people) FILTER (WHERE bucket > ${mark}.bucket) OVER (ORDER BY bucket) - people AS passed
      FROM (
        SELECT bucket, children[bucket] AS people FROM board_counts, generate_subscripts(children, 1) bucket
        WHERE board = ${boardIdOf(viewer, one)} AND period = ${mark}.period AND shift = 6 AND node >= ${mark}.bucket >> 6
          AND bucket >= ${mark}.bucket AND children[bucket] IS NOT NULL
        ORDER BY node, bucket LIMIT ${enough} + 1
      ) filled
    ) leaf, LATERAL (
      SELECT s.period, s.bucket, ${orderOf('s')} FROM standings s
      WHERE s.period = ${mark}.period AND s.bucket = leaf.bucket AND (${orderOf('s')}) > (${orderOf(mark)})
        AND ${sharesBoard(viewer, one)}
      ORDER BY ${orderOf('s')} LIMIT least(leaf.people, ${enough})
    ) s
    WHERE coalesce(leaf.passed, 0) < ${enough} AND s.user_id NOT IN ${blocked}
    ORDER BY ${orderOf('s')} LIMIT ${limit})`;
}
