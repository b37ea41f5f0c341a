import type { Period, Person } from '@amblekin/core/contracts/fields';
import { ACTIVE_DAYS } from '@amblekin/core/rules/limits';
import type { Queryable } from '../database/pool';
import { localDateOf } from './calendar';
import { isPresent } from './visibility';

interface PeriodTotal {
  steps: number;
  distanceM: number;
  updatedAt: string;
  flagged: boolean;
}

export interface Totals extends Person, Record<Period, PeriodTotal> {
  date: string;
  ranked: boolean;
  hourly: boolean;
}

const totalOver = (earlierDays: number) => `(
  SELECT json_build_object(
    'steps', coalesce(sum(steps) FILTER (WHERE NOT (flagged AND $3)), 0),
    'distanceM', coalesce(sum(distance_m) FILTER (WHERE NOT (flagged AND $3)), 0),
    'flagged', coalesce(bool_or(flagged), false),
    'updatedAt', to_char(coalesce(
      max(updated_at),
      (SELECT updated_at FROM step_snapshots WHERE user_id = u.id ORDER BY date DESC LIMIT 1),
      u.created_at) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  FROM step_snapshots s WHERE s.user_id = u.id AND s.date BETWEEN local.date - ${earlierDays} AND local.date)`;

const TOTALS = {
  name: 'totals',
  text: `SELECT u.id AS "userId", u.display_name AS "displayName", local.date,
           NOT u.live_step_timing AS hourly,
           coalesce(u.uploaded_at >= $2::timestamptz - interval '${ACTIVE_DAYS * 24} hours', false) AS ranked,
           ${totalOver(0)} AS today, ${totalOver(6)} AS "sevenDay"
         FROM users u, LATERAL (SELECT ${localDateOf('u', '$2')} AS date) local
         WHERE u.id = ANY ($1) AND ${isPresent('u')}`,
};

/** A few people's totals from their snapshots, each on their own calendar. In public, flagged days add nothing. */
export const totalsOf = (db: Queryable, userIds: string[], now: Date, inPublic = false) =>
  db.rows<Totals>(TOTALS, [userIds, now, inPublic]);
