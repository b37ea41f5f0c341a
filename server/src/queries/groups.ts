import type { Group, GroupPreview, NewGroup } from '@amblekin/core/contracts/groups';
import { positionOn } from '@amblekin/core/rules/journey';
import type { Queryable } from '../database/pool';
import { announceToMembers, noSuchGroup } from './groupAccess';
import { progressOf } from './groupProgress';
import { maySee } from './visibility';

export const GROUPS_WITH_JOURNEYS = 'groups g JOIN journeys j ON j.id = g.journey_id';

export const PREVIEW_FIELDS = `g.id, g.name, g.is_public AS "isPublic", g.member_count AS "memberCount",
  json_build_object('id', j.id, 'title', j.title, 'isTemplate', j.is_template, 'stops', j.stops) AS journey`;

const OWN_GROUPS = {
  name: 'own-groups',
  text: `SELECT ${PREVIEW_FIELDS}, g.owner_id AS "ownerId", j.id AS "journeyId", g.time_zone AS "timeZone",
           g.created_at AS "createdAt", j.counts_from AS "countsFrom", j.completed_at AS "completedAt",
           ${progressOf('j')} AS "progressM",
           json_build_object(
             'groupId', g.id, 'userId', m.user_id, 'role', m.role, 'visible', m.visible,
             'weekInLines', m.week_in_lines, 'joinedAt', m.joined_at,
             'contributedM', coalesce((
               SELECT distance_m FROM contributions
               WHERE group_id = g.id AND user_id = $1 AND j.completed_at IS NULL), 0)) AS membership
         FROM ${GROUPS_WITH_JOURNEYS} JOIN memberships m ON m.group_id = g.id
         WHERE m.user_id = $1 AND m.group_id = coalesce($2, m.group_id) ORDER BY m.joined_at, g.id`,
};

/** A person's groups as they see them, or just the one that `groupId` names. */
export async function groupsOf(db: Queryable, userId: string, groupId?: string): Promise<Group[]> {
  const groups = await db.rows<Omit<Group, 'percent' | 'currentTown' | 'state'>>(OWN_GROUPS, [
    userId,
    groupId,
  ]);
  return groups.map(({ membership, ...group }) => {
    const { reached, percent } = positionOn(group.journey.stops, group.progressM);
    return {
      ...group,
      percent,
      currentTown: reached.name,
      state: group.completedAt ? 'completed' : 'active',
      membership: { ...membership, joinedAt: new Date(membership.joinedAt).toISOString() },
    };
  });
}

/** The answer to a write: the group as it now stands. */
export async function groupReplyFor(db: Queryable, groupId: string, userId: string) {
  const [group] = await groupsOf(db, userId, groupId);
  if (!group) throw noSuchGroup();
  return { group };
}

export const previewOf = (db: Queryable, groupId: string) =>
  db.maybe<GroupPreview>(`SELECT ${PREVIEW_FIELDS} FROM ${GROUPS_WITH_JOURNEYS} WHERE g.id = $1`, [
    groupId,
  ]);

/** A page of the public groups whose names hold every word of `q`. */
export async function publicGroupsFor(
  db: Queryable,
  userId: string,
  { q, limit, cursor }: { q: string; limit: number; cursor?: string },
) {
  const words = q.normalize('NFC').match(/\S+/g) ?? [];
  const [afterCount, afterId] = cursor?.split('_') ?? [];
  const values = [userId, afterCount, afterId, limit + 1];
  const matches = words.map(
    (_, index) => `AND g.search_name LIKE '%' || searchable($${values.length + index + 1}) || '%'`,
  );
  // With a plain "<", PostgreSQL expects no row after the smallest size, and sorts them all.
  const found = await db.rows<GroupPreview>(
    `SELECT ${PREVIEW_FIELDS} FROM (
       SELECT g.* FROM groups g JOIN users owner ON owner.id = g.owner_id
       WHERE g.is_public ${matches.join(' ')} AND ${maySee('$1', 'owner')}
         AND ($2::integer IS NULL OR ((g.member_count, g.id) <= ($2, $3::uuid) AND g.id <> $3))
         AND g.id NOT IN (
           SELECT group_id FROM memberships WHERE user_id = $1
           UNION ALL SELECT group_id FROM group_removals WHERE user_id = $1)
       ORDER BY g.member_count DESC, g.id DESC LIMIT $4
     ) g JOIN journeys j ON j.id = g.journey_id ORDER BY g.member_count DESC, g.id DESC`,
    [...values, ...words],
  );
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    groups: found.slice(0, limit),
    nextCursor: last ? `${last.memberCount}_${last.id}` : null,
  };
}

/** SQL for the first Monday 00:00 after an instant, by the calendar of a zone. */
export const mondayAfter = (instant: string, zone: string) =>
  `((date_trunc('week', ${instant}::timestamptz AT TIME ZONE ${zone}) + interval '7 days') AT TIME ZONE ${zone})`;

/** The transaction must go on to give it a journey and its owner's membership. */
export async function insertGroup(tx: Queryable, ownerId: string, group: NewGroup, now: Date) {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO groups (name, is_public, owner_id, time_zone, created_at, next_week_at)
     VALUES ($1, $2, $3, $4, $5, ${mondayAfter('$5', '$4')}) RETURNING id`,
    [group.name, group.isPublic, ownerId, group.timeZone, now],
  );
  return id;
}

export async function setGroupName(tx: Queryable, groupId: string, name: string) {
  await tx.rows('UPDATE groups SET name = $2 WHERE id = $1', [groupId, name]);
  await announceToMembers(tx, groupId);
}
