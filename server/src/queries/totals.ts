import type { Period, Person } from '@amblekin/core/contracts/fields';
import type { Queryable } from '../database/pool';
import { isoTextOf, localDateRow } from './calendar';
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

/** SQL for a list of ids. PostgreSQL would plan a named query anew for each short list whose length it saw. */
export const idsIn = (placeholder: string) => `(SELECT ${placeholder}::uuid[])::uuid[]`;

const totalAsJson = (period: Period) => `(
  SELECT to_json(total) FROM (
    SELECT steps, distance_m AS "distanceM", flagged,
      ${isoTextOf('coalesce(updated_at, u.created_at)')} AS "updatedAt"
    FROM periods_ending(local.date), step_total(u.id, first_date, local.date, $3)
    WHERE period = '${period}') total)`;

const TOTALS = {
  name: 'totals',
  text: `SELECT u.id AS "userId", u.display_name AS "displayName", local.date,
           NOT u.live_step_timing AS hourly,
           coalesce($2 < silent_from(u.uploaded_at), false) AS ranked,
           ${totalAsJson('today')} AS today, ${totalAsJson('sevenDay')} AS "sevenDay"
         FROM users u, ${localDateRow('u', '$2')} local
         WHERE u.id = ANY (${idsIn('$1')}) AND ${isPresent('u')}`,
};

/** A few people's totals from their snapshots, each on their own calendar. In public, flagged days add nothing. */
export const totalsOf = (db: Queryable, userIds: string[], now: Date, inPublic = false) =>
  db.rows<Totals>(TOTALS, [userIds, now, inPublic]);
