import { WEEK_MAX_SHAPES, type Week } from '@amblekin/core/contracts/weekInLines';
import type { Queryable } from '../database/pool';
import { localDateOf } from './calendar';
import { announceToMembers } from './groupAccess';
import { mondayAfter } from './groups';
import { raiseNotice } from './notices';
import { blockedWith, isPresent } from './visibility';

const GROUPS_PER_TRANSACTION = 25;
const GLIMPSE_SHAPES = 3;

/** For a row `w` of `weeks_in_lines`: those who took part then, and still do. */
const TAKING_PART = `(
  SELECT u.id, u.display_name FROM week_members took
  JOIN memberships m USING (group_id, user_id) JOIN users u ON u.id = m.user_id
  WHERE took.group_id = w.group_id AND took.week_start = w.week_start
    AND m.week_in_lines AND m.visible AND ${isPresent('u')})`;

/** For that row and one `walker`: the shapes of that week which came in time. */
const THEIR_SHAPES = `shared_shapes s WHERE s.owner_id = walker.id AND NOT s.link_only
  AND s.date BETWEEN w.week_start AND w.week_start + 6 AND s.created_at < w.closes_at`;

// Everyone's first walk is drawn before anyone's second, which shares a full picture fairly.
const WEEKS = {
  name: 'weeks-in-lines',
  text: `SELECT w.group_id AS "groupId", w.week_start AS "weekStart", picture.*
         FROM (
           SELECT * FROM weeks_in_lines WHERE group_id = $1 AND week_start < coalesce($3::date, 'infinity')
           ORDER BY week_start DESC LIMIT $4
         ) w, LATERAL (
           WITH seen AS (SELECT * FROM ${TAKING_PART} walker WHERE id NOT IN ${blockedWith('$2')}),
           walks AS (
             SELECT walker.display_name, own.* FROM seen walker, LATERAL (
               SELECT s.id, s.created_at, row_number() OVER (ORDER BY s.created_at, s.id) AS turn
               FROM ${THEIR_SHAPES}) own)
           SELECT EXISTS (TABLE seen) AS "anyoneOptedIn", (SELECT count(*) FROM walks) AS "walkCount",
             coalesce(json_agg(
               json_build_object('id', s.id, 'ownerId', s.owner_id, 'displayName', drawn.display_name, 'points', s.points)
               ORDER BY s.date, s.created_at, s.id), '[]') AS shapes
           FROM (TABLE walks ORDER BY turn, created_at, id LIMIT $5) drawn JOIN shared_shapes s USING (id)
         ) picture ORDER BY w.week_start DESC`,
};

type StoredWeek = Omit<Week, 'shapeIds'>;

export async function weeksOf(
  db: Queryable,
  groupId: string,
  viewerId: string,
  { before, limit }: { before?: string; limit: number },
) {
  const weeks = await db.rows<StoredWeek>(WEEKS, [
    groupId,
    viewerId,
    before,
    limit,
    WEEK_MAX_SHAPES,
  ]);
  const earlier = await db.maybe(
    'SELECT 1 FROM weeks_in_lines WHERE group_id = $1 AND week_start < $2 LIMIT 1',
    [groupId, weeks.at(-1)?.weekStart],
  );
  return {
    hasEarlier: Boolean(earlier),
    weeks: weeks.map(week => ({ ...week, shapeIds: week.shapes.map(shape => shape.id) })),
  };
}

export async function latestWeekOf(db: Queryable, groupId: string, viewerId: string) {
  const week = await db.maybe<StoredWeek>(WEEKS, [groupId, viewerId, null, 1, GLIMPSE_SHAPES]);
  return week
    ? { weekStart: week.weekStart, shapes: week.shapes, walkCount: week.walkCount }
    : null;
}

/** Makes the oldest picture that a locked group is owed, and tells those for whom it is not empty. */
async function makeWeek(tx: Queryable, groupId: string, now: Date) {
  const nextMonday = mondayAfter('g.next_week_at', 'g.time_zone');
  const { weekStart, isNewest } = await tx.one<{ weekStart: string; isNewest: boolean }>(
    `WITH made AS (
       INSERT INTO weeks_in_lines (group_id, week_start, closes_at)
       SELECT g.id, ${localDateOf('g', 'g.next_week_at')} - 7, ${nextMonday} FROM groups g WHERE g.id = $1
       RETURNING week_start, closes_at
     ), enrolled AS (
       INSERT INTO week_members (group_id, week_start, user_id)
       SELECT g.id, made.week_start, m.user_id FROM made, groups g JOIN memberships m ON m.group_id = g.id
       WHERE g.id = $1 AND m.week_in_lines AND m.visible AND m.joined_at < g.next_week_at
     )
     UPDATE groups SET next_week_at = made.closes_at FROM made WHERE id = $1
     RETURNING made.week_start AS "weekStart", made.closes_at > $2 AS "isNewest"`,
    [groupId, now],
  );
  // After an outage, one notice for the newest picture is enough.
  if (!isNewest) return;

  const audience = await tx.rows<{ id: string }>(
    `WITH drawn AS MATERIALIZED (
       SELECT walker.id FROM weeks_in_lines w, LATERAL ${TAKING_PART} walker
       WHERE w.group_id = $1 AND w.week_start = $2 AND EXISTS (SELECT FROM ${THEIR_SHAPES}))
     SELECT m.user_id AS id FROM memberships m
     WHERE m.group_id = $1 AND EXISTS (TABLE drawn EXCEPT ${blockedWith('m.user_id')})`,
    [groupId, weekStart],
  );
  const notice = { kind: 'weekInLines', groupId, onceKey: `${groupId} ${weekStart}` } as const;
  await raiseNotice(
    tx,
    audience.map(member => member.id),
    notice,
    now,
  );
  await announceToMembers(tx, groupId);
}

/** Makes a picture for each of a few groups whose Monday has come. False when none was due. */
export async function makeDueWeeks(tx: Queryable, now: Date) {
  const due = await tx.rows<{ id: string }>(
    `SELECT id FROM groups WHERE next_week_at <= $1 ORDER BY next_week_at LIMIT ${GROUPS_PER_TRANSACTION}`,
    [now],
  );
  // Another instance may have got to some of them first.
  const claimed = await tx.rows<{ id: string }>(
    'SELECT id FROM groups WHERE id = ANY ($2) AND next_week_at <= $1 ORDER BY id FOR NO KEY UPDATE',
    [now, due.map(group => group.id)],
  );
  for (const { id } of claimed) await makeWeek(tx, id, now);
  return due.length > 0;
}
