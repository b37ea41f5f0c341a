import type { Queryable } from '../database/pool';

const nameOf = (userId: string) => `(SELECT display_name FROM users WHERE id = ${userId}) AS name`;
const groupName = '(SELECT name FROM groups WHERE id = group_id) AS "group"';

// What others did in private stays theirs: their blocks, their reports, and whether they declined.
const subjects = {
  days: 'SELECT date, steps, distance_m, flagged, updated_at FROM step_snapshots WHERE user_id = $1 ORDER BY date',
  friends: `SELECT ${nameOf('CASE $1 WHEN requester_id THEN addressee_id ELSE requester_id END')},
              requester_id = $1 AS asked_by_you, status = 'accepted' AS accepted, created_at
            FROM friendships WHERE $1 IN (requester_id, addressee_id)`,
  blocks: `SELECT ${nameOf('blocked_id')}, created_at FROM blocks WHERE blocker_id = $1`,
  invites: `SELECT code, group_id, created_at, expires_at, revoked FROM invites WHERE maker_id = $1`,
  groups: `SELECT group_id, ${groupName}, role, visible, week_in_lines, joined_at FROM memberships WHERE user_id = $1`,
  liveWalks:
    'SELECT joined_at, left_at, steps, elapsed_s FROM live_participants WHERE user_id = $1 ORDER BY joined_at',
  shapes:
    'SELECT walk_id, date, points, link_token IS NOT NULL AS has_link FROM shared_shapes WHERE owner_id = $1 ORDER BY date',
  notifications: 'SELECT kind, created_at FROM notices WHERE user_id = $1 ORDER BY created_at',
  reports: `SELECT reason, note, created_at FROM reports WHERE reporter_id = $1`,
  feedback: 'SELECT kind, text, created_at FROM feedback WHERE user_id = $1',
  signIns: 'SELECT created_at, expires_at FROM sessions WHERE user_id = $1',
};

const lists = Object.entries(subjects).map(
  ([name, rows]) =>
    `(SELECT coalesce(json_agg(one), '[]') FROM (${rows.replaceAll('$1', '$1::uuid')}) one) AS "${name}"`,
);

export const recordsOf = (db: Queryable, userId: string) =>
  db.one<Record<string, unknown[]>>(`SELECT ${lists.join()}`, [userId]);

export const lastDaysOf = (db: Queryable, userId: string) =>
  db.rows<{ date: string; steps: number }>(
    'SELECT date, steps FROM step_snapshots WHERE user_id = $1 ORDER BY date DESC LIMIT 7',
    [userId],
  );
