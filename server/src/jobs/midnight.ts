import type { ServerParts } from '../parts';
import { peopleGoneStale, refreshStandings } from '../queries/standings';

// Uploads wait while a batch is counted, so each stays short.
const PEOPLE_PER_BATCH = 250;

/** Starts a new day on the public boards for people whose phones send nothing, and drops the long silent. */
export async function rollOverMidnights({ db }: Pick<ServerParts, 'db'>, now: Date) {
  for (;;) {
    const userIds = await peopleGoneStale(db, now, PEOPLE_PER_BATCH);
    if (!userIds.length) return;
    await refreshStandings(db, userIds, now);
  }
}
