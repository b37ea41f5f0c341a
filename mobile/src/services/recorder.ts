import type { Person } from '@amblekin/core/contracts/fields';
import { SECOND_MS } from '@amblekin/core/rules/days';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { Reading } from '@amblekin/core/rules/walkDistance';
import { v4 as randomId } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { PlainProblem } from '../lib/messages';
import type { WalkUnderWay } from '../offline/storedWalk';
import { walkJournal } from '../offline/walkJournal';
import type { AccountParts, Outing } from './accountParts';
import { startLiveRoute } from './liveRoute';
import {
  begun,
  paused,
  rebuiltFrom,
  resumed,
  stepsIn,
  timedTo,
  totalsOf,
  withReading,
  type Progress,
} from './walkProgress';

// With a late tick and the write itself, a kill loses under 5 s.
const SAVE_EVERY_MS = 3 * SECOND_MS;
// A smaller step back is only the clock being corrected.
const CLOCK_SET_BACK_MS = 5 * SECOND_MS;
// The timer ticks each second, so after this long without one the app was suspended.
const SUSPENDED_MS = 5 * SECOND_MS;

interface Recording {
  walk: WalkUnderWay | null;
  /** What launch found of a walk that the app ended in the middle of. Recording again clears it. */
  mishap: 'interrupted' | 'rebuilt' | 'lost' | null;
  /** The last save failed. Saving goes on being tried. */
  unsaved: boolean;
}

const IDLE: Recording = { walk: null, mishap: null, unsaved: false };

/** Where a walk goes when it ends. */
interface Destination {
  noteCompany(sessionId: string, partners: Person[]): void;
  /** Keeping the same walk again must be harmless. */
  keep(ended: Progress): Promise<void>;
  wasKept(walkId: string): Promise<boolean>;
}

/** Records the phone's walk: from none to recording, paused and back, until finished or discarded. */
export async function openRecorder(
  { device, outing, walkShelf }: Pick<AccountParts, 'device' | 'outing' | 'walkShelf'>,
  destination: Destination,
) {
  const { pedometer, location, sensorClock } = device;
  const state = createStore(() => IDLE);
  const current = () => state.getState().walk;
  const journal = walkJournal(walkShelf);
  const command = inTurn();
  let route = startLiveRoute();
  let sensors: (() => void)[] = [];
  let ticker: ReturnType<typeof setTimeout> | undefined;
  let savedMs = 0;
  let closed = false;
  let stepsAreStale = false;

  function apply({ walk, route: gained }: Progress) {
    route.add(gained);
    state.setState({ walk });
    tellOthers();
  }

  // Time that arrived ahead of its steps would put yesterday's steps into today.
  function tellOthers() {
    const walk = current();
    if (!walk || stepsAreStale) return;
    const { durationS: elapsedS, steps } = totalsOf(walk);
    const { id: walkId, isPrivate } = walk;
    const told: Outing = {
      walkId,
      on: 'phone',
      isPrivate,
      paused: walk.state === 'paused',
      steps,
      elapsedS,
    };
    if (!shallow(told, outing.getState())) outing.setState(told, true);
  }

  async function save() {
    const walk = current();
    if (!walk) return;
    savedMs = sensorClock.now();
    const unsaved = await journal.write(walk, route.points).then(
      () => false,
      () => true,
    );
    if (walk.id === current()?.id) state.setState({ unsaved });
  }

  function take(reading?: Reading) {
    const [walk, nowMs] = [current(), sensorClock.now()];
    if (walk?.state === 'recording') {
      if (nowMs < walk.span.toMs - CLOCK_SET_BACK_MS) return openSpan(walk);
      if (nowMs > walk.span.toMs + SUSPENDED_MS) {
        stepsAreStale = true;
        void command(catchUp);
      }
      const timed = timedTo(walk, nowMs);
      apply(reading ? withReading(timed, reading) : { walk: timed, route: [] });
    }
    const hasNews = walk?.state === 'recording' || state.getState().unsaved;
    if (hasNews && Math.abs(nowMs - savedMs) >= SAVE_EVERY_MS) void save();
  }

  const stepCounterFor = (walk: WalkUnderWay) => (spanSteps: number) =>
    take({ t: sensorClock.now(), steps: stepsIn(walk.earlierSpans) + spanSteps });

  /** Wakes as each second of the walk ends, so that the timer never skips one. */
  function keepTime() {
    clearTimeout(ticker);
    const walk = current();
    const pastSecondMs = walk?.state === 'recording' ? totalsOf(walk).durationMs % SECOND_MS : 0;
    ticker = setTimeout(() => {
      take();
      keepTime();
    }, SECOND_MS - pastSecondMs);
  }

  function stopListening() {
    clearTimeout(ticker);
    sensors.splice(0).forEach(stop => stop());
  }

  // Listening goes on through a pause, since location updates are what keeps the app awake.
  function listen(walk: WalkUnderWay) {
    stopListening();
    keepTime();
    sensors = [
      pedometer.watch(walk.span.fromMs, stepCounterFor(walk)),
      location.watch(({ t, ...fix }) => take({ t, fix })),
    ];
  }

  function record(walk: WalkUnderWay) {
    apply({ walk, route: [] });
    state.setState({ mishap: null });
    listen(walk);
    void save();
  }

  function openSpan(walk: WalkUnderWay) {
    const stopped = paused(walk);
    apply(stopped);
    record(resumed(stopped.walk, sensorClock.now()));
  }

  /** The pedometer reports a few seconds late, and not at all while the app is suspended. */
  async function catchUp() {
    const walk = current();
    if (walk?.state === 'recording') {
      const counted = pedometer.stepsBetween(walk.span.fromMs, sensorClock.now());
      await counted.then(stepCounterFor(walk), () => take());
    }
    stepsAreStale = false;
    tellOthers();
  }

  async function pause() {
    await catchUp();
    const walk = current();
    if (walk) apply(paused(walk));
    void save();
  }

  function end() {
    stopListening();
    route = startLiveRoute();
    state.setState(IDLE);
    if (outing.getState()?.on === 'phone') outing.setState(null, true);
  }

  async function handOver(ended: Progress) {
    await destination.keep(ended);
    end();
    // If this fails, the next launch finds that the walk was kept and clears it then.
    await journal.clear().catch(() => {});
  }

  async function restore() {
    const left = await journal.read();
    if (!left) return;
    const walk = left.walk ?? rebuiltFrom(left.route, randomId());
    if (!walk) return state.setState({ mishap: 'lost' });
    if (await destination.wasKept(walk.id)) return handOver({ ...left, walk });
    const stopped = paused(walk);
    apply({ walk: stopped.walk, route: left.route.concat(stopped.route) });
    if (!left.walk) state.setState({ mishap: 'rebuilt' });
    else if (walk.state === 'recording') state.setState({ mishap: 'interrupted' });
  }
  await restore();

  // Listening afresh picks up a permission that was granted in Settings.
  const stopWatchingFront = device.shell.onFrontChange(inFront => {
    take();
    const walk = current();
    if (walk?.state !== 'recording') return;
    if (inFront) listen(walk);
    void (inFront ? command(catchUp) : save());
  });

  return {
    state,
    route: () => route.points,
    drawing: () => route.drawingOf(current()),
    noteCompany: destination.noteCompany,

    /** A refused permission narrows the walk, and never stops it. */
    async start({ isPrivate, id = randomId() }: { isPrivate: boolean; id?: string }) {
      await pedometer.requestAccess().catch(() => {});
      await location.requestAccess('route').catch(() => {});
      if (current() || closed) return;
      const onWatch = outing.getState();
      if (onWatch && !onWatch.silent)
        throw new PlainProblem('A walk is under way on your Apple Watch.');
      record(begun(id, isPrivate, sensorClock.now()));
    },

    pause: () => command(pause),

    resume: () =>
      command(() => {
        const walk = current();
        if (walk?.state === 'paused' && !closed) openSpan(walk);
        return Promise.resolve();
      }),

    /** Resumes an interrupted walk from where it stopped, so that the time and steps since count. */
    resumeUnbroken: () =>
      command(async () => {
        const { walk, mishap } = state.getState();
        if (!walk || mishap !== 'interrupted' || closed) return;
        record(resumed(walk, walk.span.toMs));
        await catchUp();
      }),

    /** Resolves to the walk's id. If it cannot be stored, it stays paused for another try. */
    finish: () =>
      command(async () => {
        await pause();
        const walk = current();
        if (!walk) return null;
        await handOver({ walk, route: route.points }).catch((cause: unknown) => {
          const message =
            'Your walk couldn’t be saved. Free some space on this iPhone and try again.';
          throw new PlainProblem(message, { cause });
        });
        return walk.id;
      }),

    discard: () =>
      command(async () => {
        await pause();
        // No retry of a failed save may follow the clearing.
        stopListening();
        await journal.clear();
        end();
      }),

    /** Pauses the walk, saves it and lets go of the sensors. */
    close() {
      closed = true;
      stopWatchingFront();
      return command(pause).then(save).finally(stopListening);
    },
  };
}

export type Recorder = Awaited<ReturnType<typeof openRecorder>>;
