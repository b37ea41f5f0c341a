import type { FinishedWatchWalk, WatchProgress } from '@amblekin/core/contracts/watch';
import { SECOND_MS } from '@amblekin/core/rules/days';
import type { Fix } from '../../../mobile/src/device/location';
import { STEP_M } from '../../sample/days';
import { keptStore } from './hardware';
import { workouts } from './health';
import { legs } from './legs';
import { radio } from './watchLink';

const REPORT_EVERY_MS = 5 * SECOND_MS;

interface Wrist {
  /** The walk as it would be sent if it ended now. A finished one stays until Done. */
  walk: FinishedWatchWalk | null;
  phase: WatchProgress['state'];
  elapsedS: number;
}

const state = keptStore<Wrist>('watch', { walk: null, phase: 'finished', elapsedS: 0 });
const unrecorded: Fix[] = [];
let stopSensing = () => {};

function report() {
  const { walk, phase, elapsedS } = state.getState();
  if (!walk) return;
  const { owner, walkId, isPrivate, steps } = walk;
  radio.sendProgress({ owner, walkId, isPrivate, steps, elapsedS, state: phase });
}

/** Brings the walk up to now. */
function record() {
  const { walk, phase } = state.getState();
  const fixes = unrecorded.splice(0);
  if (!walk || phase !== 'recording') return;
  const endMs = legs.sensorClock.now();
  const unpaused = (measure: (fromMs: number, toMs: number) => number) =>
    walk.pauses.reduce(
      (rest, pause) => rest - measure(pause.fromMs, pause.toMs),
      measure(walk.startMs, endMs),
    );
  const steps = Math.max(0, unpaused(legs.stepsBetween));
  const counts = fixes.map(({ t }) => ({
    t,
    steps: Math.max(0, steps - legs.stepsBetween(t, endMs)),
  }));
  state.setState({
    elapsedS: Math.floor(unpaused((fromMs, toMs) => toMs - fromMs) / SECOND_MS),
    walk: {
      ...walk,
      endMs,
      steps,
      distanceM: steps * STEP_M,
      fixes: [...walk.fixes, ...fixes],
      stepCounts: [...walk.stepCounts, ...counts],
    },
  });
}

function sense() {
  const reporter = setInterval(report, REPORT_EVERY_MS);
  // A fast walk brings many fixes at once, and they are stored together.
  const stopFixes = legs.eachSecond(fix => unrecorded.push(fix) === 1 && queueMicrotask(record));
  stopSensing = () => {
    clearInterval(reporter);
    stopFixes();
  };
}

if (state.getState().phase !== 'finished') sense();

/** Stands in for the watch app. It speaks the real messages, so the phone's side runs unchanged. */
export const watch = {
  state,
  radio,

  start(isPrivate = false) {
    const { account } = radio.state.getState().heard;
    if (!account || account.phoneWalkingAtMs || state.getState().phase !== 'finished') return;
    const startMs = legs.sensorClock.now();
    state.setState({
      phase: 'recording',
      elapsedS: 0,
      walk: {
        version: 1,
        owner: account.owner,
        walkId: crypto.randomUUID(),
        isPrivate,
        startMs,
        endMs: startMs,
        pauses: [],
        steps: 0,
        distanceM: 0,
        healthSaved: false,
        fixes: [],
        stepCounts: [],
      },
    });
    sense();
    report();
  },

  pauseOrResume() {
    record();
    const { walk, phase } = state.getState();
    if (phase === 'recording') state.setState({ phase: 'paused' });
    else if (walk && phase === 'paused') {
      const endMs = legs.sensorClock.now();
      const pauses = [...walk.pauses, { fromMs: walk.endMs, toMs: endMs }];
      state.setState({ phase: 'recording', walk: { ...walk, pauses, endMs } });
    }
    report();
  },

  async finish() {
    record();
    const { walk, phase } = state.getState();
    if (!walk || phase === 'finished') return;
    stopSensing();
    state.setState({ phase: 'finished' });
    report();
    const { walkId, startMs, endMs, pauses, distanceM, fixes: route } = walk;
    const receipt = await workouts.save({ walkId, startMs, endMs, pauses, distanceM, route });
    radio.sendWalk({ ...walk, healthSaved: receipt.workoutSaved });
  },

  closeSummary: () => void state.setState({ walk: null }),
};
