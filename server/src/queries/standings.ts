import type { Queryable } from '../database/pool';

const REFRESH = { name: 'refresh-standings', text: 'SELECT refresh_standings($1, $2)' };

/** Brings these people's places on the public boards up to date. Call it last in a transaction. */
export async function refreshStandings(tx: Queryable, userIds: string[], now: Date) {
  await tx.rows(REFRESH, [userIds, now]);
}

/** Some of those whose midnight, or 30th day of silence, has passed since their last refresh. */
export async function peopleGoneStale(db: Queryable, now: Date, limit: number) {
  const people = await db.rows<{ id: string }>(
    `SELECT user_id AS id FROM standings WHERE period = 'sevenDay' AND stale_at <= $1 ORDER BY stale_at LIMIT $2`,
    [now, limit],
  );
  return people.map(person => person.id);
}
