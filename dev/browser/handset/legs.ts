import { deviceDate, SECOND_MS } from '@amblekin/core/rules/days';
import { greatCircleM, movedByM, offsetM, type GeoPoint } from '@amblekin/core/rules/geo';
import type { Fix } from '../../../mobile/src/device/location';
import { STEP_M } from '../../sample/days';
import { builtInTracks, type Track } from '../../sample/routes';
import { clock } from './clock';
import { hardware, keptStore, phoneName } from './hardware';
import { signal } from './signal';

const TICK_MS = 250;
// Faster than this, the person is being carried and takes no steps.
const FASTEST_ON_FOOT_MPS = 4.5;
// Steps are remembered in short stretches, for about 14 hours of walking.
const STRETCH_MS = 10 * SECOND_MS;
const REMEMBERED_STRETCHES = 5000;

const chosenTrack = keptStore<Track>('track', builtInTracks[phoneName === 'left' ? 0 : 1]);

interface Legs {
  /** `auto` walks for as long as the app is recording. */
  gait: 'auto' | 'walking' | 'still';
  speed: number;
  alongS: number;
  /** How far a fast walk has carried the sensors' clock ahead of the phone's. */
  aheadMs: number;
  stretches: [fromMs: number, toMs: number, steps: number][];
}

const state = keptStore<Legs>('legs', {
  gait: 'auto',
  speed: 1,
  alongS: 0,
  aheadMs: 0,
  stretches: [],
});

/** One fix for each second that passes while the app listens. */
const secondPassed = signal<[Fix]>();
// While several seconds are played at once, the clock reads as each of them in turn.
let playingMs: number | undefined;
const sensorClock = { now: () => playingMs ?? clock.now() + state.getState().aheadMs };

function positionAt(alongS: number): GeoPoint {
  const { points, loops } = chosenTrack.getState();
  const endS = points.at(-1)?.s ?? 0;
  const s = loops ? alongS % endS : Math.min(alongS, endS);
  let [before, after] = [0, points.length - 1];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if ((points[middle]?.s ?? 0) < s) before = middle;
    else after = middle;
  }
  const [from, to] = [points[before], points[after]];
  if (!from || !to) throw new Error('A track needs two points');
  const { east, north } = offsetM(from, to);
  const share = (s - from.s) / (to.s - from.s || 1);
  return movedByM(from, east * share, north * share);
}

function addSecond(stretches: Legs['stretches'], fromMs: number, steps: number) {
  const [lastFromMs = 0, lastToMs = 0, lastSteps = 0] = stretches.at(-1) ?? [];
  const toMs = fromMs + SECOND_MS;
  if (Math.abs(fromMs - lastToMs) < SECOND_MS && lastToMs - lastFromMs < STRETCH_MS)
    stretches.splice(-1, 1, [lastFromMs, toMs, lastSteps + steps]);
  else stretches.push([fromMs, toMs, steps]);
}

/** Plays the seconds that end now: the person moves along the track, and Health counts it. */
function play(seconds: number, isMoving: boolean) {
  const { alongS } = state.getState();
  const toMs = sensorClock.now();
  const fromMs = toMs - seconds * SECOND_MS;
  const fixes = Array.from({ length: seconds + 1 }, (_, s) => ({
    ...positionAt(alongS + (isMoving ? s : 0)),
    t: fromMs + s * SECOND_MS,
    accuracyM: 5,
  }));

  if (isMoving) {
    const stretches = state.getState().stretches.slice(-REMEMBERED_STRETCHES);
    let metres = 0;
    fixes.forEach((fix, s) => {
      const moveM = greatCircleM(fix, fixes[s + 1] ?? fix);
      if (!moveM || moveM >= FASTEST_ON_FOOT_MPS) return;
      metres += moveM;
      addSecond(stretches, fix.t, moveM / STEP_M);
    });
    state.setState({ alongS: alongS + seconds, stretches });
    hardware.setState(({ healthDays }) => {
      const date = deviceDate(clock.now());
      const day = healthDays?.[date] ?? { steps: 0, distanceM: 0 };
      return {
        healthDays: {
          ...healthDays,
          [date]: { steps: day.steps + metres / STEP_M, distanceM: day.distanceM + metres },
        },
      };
    });
  }
  for (const fix of fixes.slice(1)) {
    playingMs = fix.t;
    secondPassed.emit(fix);
  }
  playingMs = undefined;
}

/** Once a fast walk is over, the sensors' clock falls back in with the phone's. */
function fallBackInStep() {
  const { aheadMs, stretches } = state.getState();
  if (secondPassed.isHeard()) return;
  state.setState({
    aheadMs: 0,
    alongS: 0,
    stretches: stretches.map(([from, to, steps]) => [from - aheadMs, to - aheadMs, steps]),
  });
}

let lastTickMs = performance.now();
let unplayedMs = 0;
setInterval(() => {
  const realMs = Math.round(performance.now() - lastTickMs);
  lastTickMs += realMs;
  const { gait, speed, aheadMs } = state.getState();
  const extraMs = secondPassed.isHeard() ? realMs * (speed - 1) : 0;
  if (extraMs) state.setState({ aheadMs: aheadMs + extraMs });
  unplayedMs += realMs + extraMs;
  const seconds = Math.floor(unplayedMs / SECOND_MS);
  unplayedMs -= seconds * SECOND_MS;
  if (seconds) play(seconds, gait === 'walking' || (gait === 'auto' && secondPassed.isHeard()));
}, TICK_MS);

/** The person who carries this phone. */
export const legs = {
  state,
  chosenTrack,
  sensorClock,
  position: () => positionAt(state.getState().alongS),

  follow(track: Track) {
    chosenTrack.setState(track);
    state.setState({ alongS: 0 });
  },

  /** Walks that many seconds in an instant. */
  leap(seconds: number) {
    state.setState(({ aheadMs }) => ({ aheadMs: aheadMs + seconds * SECOND_MS }));
    play(seconds, true);
  },

  stepsBetween(fromMs: number, toMs: number) {
    const within = ([from, to, steps]: [number, number, number]) =>
      (steps * Math.max(0, Math.min(to, toMs) - Math.max(from, fromMs))) / (to - from);
    return Math.round(
      state.getState().stretches.reduce((sum, stretch) => sum + within(stretch), 0),
    );
  },

  eachSecond(listener: (fix: Fix) => void) {
    const stop = secondPassed.listen(listener);
    return () => {
      stop();
      setTimeout(fallBackInStep, 2 * SECOND_MS);
    };
  },
};
