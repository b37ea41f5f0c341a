import { getStandings } from '@amblekin/core/contracts/rankings';
import { putSteps } from '@amblekin/core/contracts/steps';
import { DAY_MS, deviceDate, HOUR_MS, MINUTE_MS } from '@amblekin/core/rules/days';
import { ACTIVE_DAYS } from '@amblekin/core/rules/limits';
import { z } from 'zod';
import { queryFor } from '../lib/queries';
import { openSavedState } from '../offline/savedState';
import { openUploadQueue } from '../offline/uploadQueue';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { AccountParts } from './accountParts';
import type { OwnSteps } from './ownSteps';

const HEALTH_APP_URL = 'x-apple-health://';

// Looser than the contract, so that one absurd day cannot make the saved queue unreadable.
const queuedDay = z.object({
  readAt: z.string(),
  day: z.object({ date: z.string(), steps: z.number(), distanceM: z.number().optional() }),
});

/** Decides when daily totals go to the server, and sees them there. */
export async function startStepReporter(parts: AccountParts, ownSteps: OwnSteps) {
  const { device, shelf, backend, queries, profile, outing, connection } = parts;
  const last = await openSavedState(
    shelf,
    'stepReports',
    z.object({ readMs: z.number(), sentMs: z.number(), walkedPrivatelyMs: z.number() }),
    { readMs: 0, sentMs: 0, walkedPrivatelyMs: 0 },
  );
  const turn = inTurn();
  let triedMs = 0;

  const queue = await openUploadQueue(shelf, {
    name: 'steps',
    entry: queuedDay,
    batchLabel: entry => entry.readAt,
    async send(batch) {
      // The zone is where the person is now, even if the reading was taken before a flight.
      const body = {
        timeZone: device.region.timeZone(),
        readAt: batch[0].readAt,
        days: batch.map(entry => entry.day),
      };
      const standings = await backend.call(putSteps, { body });
      last.setState({ sentMs: device.clock.now() });
      const { queryKey } = queryFor(backend, getStandings, {});
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, standings);
      // Every other board may now hold an old total of one's own; each reloads when next shown.
      await queries.invalidateQueries({
        refetchType: 'none',
        predicate: query => query.queryKey[0] !== getStandings.path,
      });
    },
  });

  /** Negative after the clock was set back, which must not stop uploads. */
  const sinceLastMs = () =>
    Math.abs(device.clock.now() - Math.max(last.getState().readMs, last.getState().sentMs));

  /** A private walk that was paused and forgotten must not stop uploads for good. */
  function isHeldBack() {
    const walk = outing.getState();
    return walk?.isPrivate && (!walk.paused || privateWalkAgeMs() < HOUR_MS);
  }
  const privateWalkAgeMs = () => device.clock.now() - last.getState().walkedPrivatelyMs;

  function isDue(wanted: boolean) {
    const walk = outing.getState();
    if (isHeldBack()) return false;
    if (!profile.state.getState().liveStepTiming) return sinceLastMs() >= HOUR_MS;
    return walk ? sinceLastMs() >= MINUTE_MS : wanted || sinceLastMs() >= HOUR_MS;
  }

  async function readAndQueue(wanted: boolean) {
    const nowMs = device.clock.now();
    const due = isDue(wanted);
    // A fresh install cannot know when the last upload was, only that the account is no older.
    const lastMs = last.getState().readMs || Date.parse(profile.state.getState().createdAt);
    const silentDays = Math.ceil((nowMs - lastMs) / DAY_MS) + 1;
    const days = await ownSteps.read(due ? Math.min(ACTIVE_DAYS, Math.max(7, silentDays)) : 7);
    // Before onboarding ends, nobody has been told that steps are public.
    const mayUpload =
      ownSteps.state.getState().access === 'hasSteps' && profile.state.getState().onboarded;
    if (!due || !days.length || !mayUpload) return;

    // A past day without samples keeps its stored value, so a new phone erases nothing.
    const known = days.filter(day => day.steps || day.date === deviceDate(nowMs));
    const readAt = new Date(nowMs).toISOString();
    last.setState({ readMs: nowMs });
    await queue.put(Object.fromEntries(known.map(day => [day.date, { day, readAt }])));
  }

  async function report(wanted: boolean) {
    triedMs = device.clock.now();
    // If the queue cannot be saved it still sends from memory, and Health keeps the totals.
    await turn(() => readAndQueue(wanted)).catch(() => {});
    if (!isHeldBack()) await queue.flush();
  }

  connection.onOccasion(occasion => report(occasion === 'opened' || occasion === 'woken'));
  outing.subscribe((walk, before) => {
    const isMovingPrivately = [walk, before].some(one => one?.isPrivate && !one.paused);
    if (isMovingPrivately && privateWalkAgeMs() >= MINUTE_MS)
      last.setState({ walkedPrivatelyMs: device.clock.now() });
    const hasEnded = before && !walk;
    if (hasEnded || (device.clock.now() - triedMs >= MINUTE_MS / 6 && isDue(false)))
      void report(true);
  });
  profile.state.subscribe((user, before) => {
    if (user.onboarded > before.onboarded || user.liveStepTiming > before.liveStepTiming)
      void report(true);
  });

  async function askForAccess() {
    await device.health.requestAccess();
    await ownSteps.read();
    void report(true);
  }

  return {
    refresh: () => report(true),
    askForAccess,
    /** iOS shows its prompt once. After that, access is changed in the Health app. */
    mendAccess: () =>
      ownSteps.state.getState().access === 'noSteps'
        ? device.shell.openUrl(HEALTH_APP_URL)
        : askForAccess(),
  };
}
