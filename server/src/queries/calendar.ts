import type { Queryable } from '../database/pool';

/** SQL for the date on which an instant falls, in the zone of a row of `users` or `groups`. */
export const localDateOf = (row: string, instant: string) =>
  `(${instant}::timestamptz AT TIME ZONE ${row}.time_zone)::date`;

/** The same as a table with a `date`. OFFSET keeps PostgreSQL from working it out again at each use. */
export const localDateRow = (row: string, instant: string) =>
  `LATERAL (SELECT ${localDateOf(row, instant)} AS date OFFSET 0)`;

/** SQL for an instant inside JSON, written as `toISOString` would, so that such texts sort by time. */
export const isoTextOf = (instant: string) =>
  `to_char(${instant} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Makes a check that throws for a zone that PostgreSQL does not know, and asks once about each that it does. */
export function zoneChecker(db: Queryable) {
  const known = new Set<string>();
  return async (timeZone: string) => {
    const name = timeZone.toLowerCase();
    if (known.has(name)) return;
    await db.rows(`SELECT timestamptz 'epoch' AT TIME ZONE $1`, [name]);
    known.add(name);
  };
}
