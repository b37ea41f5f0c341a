import { artStyle, SESSIONS_PER_WALK, type ArtStyle } from '@amblekin/core/contracts/shapes';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { Reading } from '@amblekin/core/rules/walkDistance';
import { z } from 'zod';
import type { Workout } from '../device/workouts';
import { secureRandom } from '../lib/secureRandom';
import { openSavedState } from '../offline/savedState';
import type { FinishedWalk } from '../offline/storedWalk';
import { openWalkArchive } from '../offline/walkArchive';
import type { AccountParts } from './accountParts';
import { openRecorder } from './recorder';
import { startShapeSharing } from './shapeSharing';
import { exportWalks } from './walkExport';
import { recount, writeWorkout } from './walkHealth';
import { begun, between, replayed, summed, type Progress } from './walkProgress';

// Far more than can be waiting on the watch at once.
const REMEMBERED_SESSIONS = 100;

/** The key of every query that reads the archive begins with this. */
export const WALKS_QUERY = 'walks';

/** A walk as the watch delivers it. Times are epoch milliseconds. */
export interface WatchWalk {
  id: string;
  startedAt: number;
  endedAt: number;
  pauses: Workout['pauses'];
  steps: number;
  /** As the watch showed it and Health has it. Zero if the watch could not measure. */
  distanceM: number;
  readings: Reading[];
  healthSaved: boolean;
  isPrivate: boolean;
}

/** One person's walks: the recorder, and all that happens to a walk once it has ended. */
export async function openWalks(parts: AccountParts) {
  const { device, walkShelf, outing, queries } = parts;
  const archive = await openWalkArchive(walkShelf, () =>
    queries.invalidateQueries({ queryKey: [WALKS_QUERY] }),
  );
  const shapes = await startShapeSharing(parts, archive);
  const lastStyle = await openSavedState(walkShelf, 'artStyle', artStyle, 'night');
  // Kept apart from the recorder, since a watch walk has company before the phone has the walk.
  const company = await openSavedState(
    parts.shelf,
    'walkCompany',
    z.array(z.object({ walkId: z.string(), sessionId: z.string() })),
    [],
  );
  const sessionsOf = (walkId: string) =>
    company.getState().flatMap(met => (met.walkId === walkId ? met.sessionId : []));
  const keeping = inTurn();

  const finished = (ended: Progress): FinishedWalk => ({
    ...summed(ended),
    artStyle: lastStyle.getState(),
    shapeAngle: 2 * Math.PI * secureRandom(),
    sessionIds: sessionsOf(ended.walk.id).slice(-SESSIONS_PER_WALK),
  });

  async function saveWorkout(walk: FinishedWalk) {
    const outcome = await writeWorkout(device, walk, await archive.route(walk.id));
    // A refusal leaves an earlier workout where it is.
    if (outcome.healthSaved) await archive.amend(walk.id, outcome);
    return outcome;
  }

  /** Health hears of steps minutes after they were taken. */
  async function catchUpWithHealth() {
    for (const walk of (await archive.page()).walks.filter(one => one.stepsFromHealth)) {
      const counted = await recount(device, walk);
      if (counted.steps > walk.steps) await archive.amend(walk.id, counted);
      const longer = counted.distanceM > walk.distanceM && (await archive.read(walk.id));
      if (longer && longer.healthSaved) await saveWorkout(longer);
    }
  }
  const recounting = inTurn();
  parts.connection.onOccasion(occasion => occasion !== 'minute' && recounting(catchUpWithHealth));

  /** Stores a walk once. A repeat only makes up for what a kill may have cut short. */
  const keep = (walk: FinishedWalk, { route }: Progress) =>
    keeping(async () => {
      const isRepeat = await archive.wasKept(walk.id);
      if (!isRepeat) await archive.keep(walk, route);
      const kept = isRepeat ? await archive.read(walk.id) : walk;
      if (!kept) return;
      // Neither may fail the walk. The summary shows a missing workout, and offers to try again.
      await Promise.allSettled([
        shapes.offer(kept),
        kept.on === 'phone' && !kept.healthSaved && saveWorkout(kept),
      ]);
    });

  const recorder = await openRecorder(parts, {
    wasKept: archive.wasKept,
    // Names are not kept: the server says who may still be shown.
    noteCompany(sessionId, partners) {
      const walkId = outing.getState()?.walkId;
      if (!walkId || !partners.length || sessionsOf(walkId).includes(sessionId)) return;
      company.setState(met => [...met.slice(-REMEMBERED_SESSIONS), { walkId, sessionId }], true);
    },
    async keep(ended) {
      const hasMotion = (await device.pedometer.access().catch(() => null)) === 'granted';
      const walk = { ...finished(ended), stepsFromHealth: !hasMotion };
      await keep({ ...walk, ...(await recount(device, walk)) }, ended);
    },
  });

  return {
    archive,
    shapes,
    recorder,
    saveWorkout,
    close: recorder.close,
    exportAll: () => exportWalks(archive, recorder),

    /** Resolves once the walk is in storage, or is found to have been stored before. */
    async importWalk({ id, pauses, readings, ...reported }: WatchWalk) {
      const { startedAt, endedAt, steps, healthSaved, isPrivate } = reported;
      const instant = (atMs: number) => ({ fromMs: atMs, toMs: atMs });
      const spans = between([instant(startedAt), ...pauses, instant(endedAt)]);
      // The final count may be ahead of the readings. Alone among fixes, it would look like a leap.
      const endsOnCount =
        steps > 0 && (readings.some(one => one.steps) || !readings.some(one => one.fix));
      const lastCount = endsOnCount ? [{ t: spans.at(-1)?.toMs ?? endedAt, steps }] : [];
      const ended = replayed(begun(id, isPrivate, startedAt), spans, readings.concat(lastCount));
      const walk = finished(ended);
      const distanceM = reported.distanceM || walk.distanceM;
      await keep({ ...walk, on: 'watch', steps, distanceM, healthSaved }, ended);
    },

    /** Later walks start in the style that was chosen last. */
    chooseStyle(walkId: string, chosen: ArtStyle) {
      lastStyle.setState(chosen, true);
      return archive.amend(walkId, { artStyle: chosen });
    },

    async remove({ id }: Pick<FinishedWalk, 'id'>) {
      await shapes.withdraw(id);
      await archive.remove(id);
    },
  };
}
