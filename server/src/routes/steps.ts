import { putSteps } from '@amblekin/core/contracts/steps';
import { batcher } from '../database/batcher';
import type { ServerParts } from '../parts';
import { zoneChecker } from '../queries/calendar';
import { advanceGroupsOf } from '../queries/groupProgress';
import { ownStandings, standingsOf } from '../queries/rankings';
import { sendersOf, storeUploads, type ReceivedUpload } from '../queries/steps';
import { route } from './route';

export function stepRoutes({ db, clock, log }: ServerParts) {
  const checkZone = zoneChecker(db);

  async function followUp(userIds: string[], now: Date) {
    const [standings] = await Promise.all([
      standingsOf(db, userIds, now),
      advanceGroupsOf(db, userIds, now).catch((err: unknown) =>
        log.error({ err }, 'groups could not be moved after an upload'),
      ),
    ]);
    return standings;
  }

  const store = batcher(async (uploads: ReceivedUpload[]) => {
    const now = clock.now();
    const failures = await storeUploads(db, uploads, now);
    const storedIds = sendersOf(uploads.filter(upload => !failures.has(upload)));
    // Left to the callers, so that the next batch is written while this one's ranks are read.
    let standings: ReturnType<typeof followUp> | undefined;
    return { failures, standings: () => (standings ??= followUp(storedIds, now)) };
  });

  return [
    route(putSteps, async ({ userId, body, now }) => {
      // An unknown zone would fail the whole batch.
      await checkZone(body.timeZone);
      const upload = { ...body, userId, receivedAt: now };
      const { failures, standings } = await store(upload);
      if (failures.has(upload)) throw failures.get(upload);
      return ownStandings(await standings(), userId);
    }),
  ];
}
