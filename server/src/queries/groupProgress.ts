import { positionOn, type Stop } from '@amblekin/core/rules/journey';
import type { Database, Queryable } from '../database/pool';
import { localDateOf } from './calendar';
import { announce } from './events';
import { lockGroup, memberIdsOf } from './groupAccess';
import { raiseNotice } from './notices';
import { idsIn } from './totals';
import { isPresent } from './visibility';

const PACE_DAYS = 7;

// Asking who is absent reads a tiny index; asking who is present would read every member's row.
const COUNTS = `NOT EXISTS (SELECT FROM users u WHERE u.id = c.user_id AND NOT ${isPresent('u')})`;

/** SQL for the progress of a row of `journeys` that is its group's present one. */
export const progressOf = (journey: string) => `coalesce(${journey}.final_progress_m, (
  SELECT sum(c.distance_m) FROM contributions c WHERE c.group_id = ${journey}.group_id AND ${COUNTS}), 0)::bigint`;

/** Adds up one member's days afresh, or with no `userId` everyone's. A trigger keeps the sums from then on. */
export async function recountContributions(tx: Queryable, groupId: string, userId?: string) {
  const whose = 'm.group_id = $1 AND m.user_id = coalesce($2, m.user_id)';
  await tx.rows(`DELETE FROM contributions m WHERE ${whose}`, [groupId, userId]);
  await tx.rows(
    `INSERT INTO contributions (group_id, user_id, distance_m)
     SELECT m.group_id, m.user_id, (
       SELECT coalesce(sum(counted_m(s.distance_m, s.flagged, g.is_public)), 0)
       FROM step_snapshots s WHERE s.user_id = m.user_id AND s.date >= j.counts_from)
     FROM memberships m JOIN groups g ON g.id = m.group_id JOIN journeys j ON j.id = g.journey_id
     WHERE ${whose} AND m.visible`,
    [groupId, userId],
  );
}

const townList = new Intl.ListFormat('en-GB');

/** Announces the towns that a locked group has newly reached, and completes its journey at the last. */
export async function advanceGroup(tx: Queryable, groupId: string, now: Date) {
  const journey = await tx.maybe<{
    id: string;
    title: string;
    stops: Stop[];
    announcedStop: number;
    progressM: number;
  }>(
    `SELECT id, title, stops, announced_stop AS "announcedStop", ${progressOf('j')} AS "progressM"
     FROM journeys j WHERE group_id = $1 AND completed_at IS NULL`,
    [groupId],
  );
  if (!journey) return;
  const { reached, next } = positionOn(journey.stops, journey.progressM);
  if (reached.order <= journey.announcedStop) return;

  await tx.rows(
    'UPDATE journeys SET announced_stop = $2, completed_at = $3, final_progress_m = $4 WHERE id = $1',
    [journey.id, reached.order, ...(next ? [null, null] : [now, journey.progressM])],
  );
  const passed = journey.stops.slice(journey.announcedStop + 1, reached.order + 1);
  const news = next
    ? ({ kind: 'townReached', detail: townList.format(passed.map(stop => stop.name)) } as const)
    : ({ kind: 'journeyCompleted', detail: journey.title } as const);
  const memberIds = await memberIdsOf(tx, groupId);
  const onceKey = `${journey.id} ${reached.order}`;
  await raiseNotice(tx, memberIds, { ...news, groupId, onceKey }, now);
  await announce(tx, 'changed', memberIds);
}

const AT_A_NEW_TOWN = `SELECT j.group_id AS id FROM journeys j
  WHERE j.completed_at IS NULL AND j.next_stop_m <= ${progressOf('j')}`;

async function advanceEach(db: Database, groups: { id: string }[], now: Date) {
  for (const { id } of groups) {
    await db.transaction(async tx => {
      await lockGroup(tx, id);
      await advanceGroup(tx, id, now);
    });
  }
}

/** Moves the groups of these people along, once their uploads have committed. */
export async function advanceGroupsOf(db: Database, userIds: string[], now: Date) {
  const groups = await db.rows<{ id: string }>(
    {
      name: 'groups-at-a-new-town',
      text: `${AT_A_NEW_TOWN} AND j.group_id = ANY (ARRAY (SELECT group_id FROM contributions WHERE user_id = ANY (${idsIn('$1')})))`,
    },
    [userIds],
  );
  await advanceEach(db, groups, now);
}

/** Catches what an upload could not: an instance that stopped just after one, or a lifted suspension. */
export const advanceAllGroups = async (db: Database, now: Date) =>
  advanceEach(db, await db.rows(AT_A_NEW_TOWN), now);

/** A group's date, and its distance on an average day of the last week. Today serves until it has a whole day. */
export const paceOf = (db: Queryable, groupId: string, now: Date) =>
  db.maybe<{ today: string; dailyM: number }>(
    {
      name: 'group-pace',
      text: `SELECT today, (
               SELECT coalesce(
                 sum(day.metres) FILTER (WHERE day.date < today) / nullif(today - min(day.date), 0), sum(day.metres), 0)
               FROM contributions c, LATERAL (
                 SELECT s.date, counted_m(s.distance_m, s.flagged, g.is_public) AS metres FROM step_snapshots s
                 WHERE s.user_id = c.user_id AND s.date >= today - ${PACE_DAYS} ORDER BY s.date) day
               WHERE c.group_id = g.id AND ${COUNTS} AND day.metres > 0) AS "dailyM"
             FROM groups g, LATERAL (SELECT ${localDateOf('g', '$2')} AS today) local WHERE g.id = $1`,
    },
    [groupId, now],
  );
