// Stage 1: which fixes to believe.
import { z } from 'zod';
import { SECOND_MS } from '../days';
import { greatCircleM, movedByM, offsetM } from '../geo';

// Vaguer than this, a fix comes from masts or Wi-Fi and cannot tell one street from the next.
const VAGUEST_FIX_M = 50;
// Receivers report once a second. Refusing much more than that bounds every list of fixes.
const CLOSEST_FIXES_S = 0.5;
/** A sprint, which anyone may break into from one fix to the next. */
export const SPRINT_MPS = 7;
// Two honest fixes of the same spot can lie this far apart.
const HONEST_SLIP_M = 20;
// A signal that bounces off a building puts the position elsewhere for a few seconds, seldom more.
const PROBATION_S = 10;
/** Longer than this without a fix, and the way between two fixes is anyone's guess. */
export const OUTAGE_S = 15;

export const timedFix = z.object({
  lat: z.number(),
  lon: z.number(),
  t: z.number(),
  accuracyM: z.number(),
});
export type TimedFix = z.infer<typeof timedFix>;

const movingFix = timedFix.extend({ eastMps: z.number(), northMps: z.number() });
type MovingFix = z.infer<typeof movingFix>;

export const screening = z.object({
  believed: movingFix.nullable(),
  /** Fixes that agree with each other, but do not follow on from the believed one. */
  doubted: z.array(movingFix),
});
type Screening = z.infer<typeof screening>;

export const freshScreening: Screening = { believed: null, doubted: [] };

interface Screened {
  screening: Screening;
  fixes: TimedFix[];
  /** Nobody could have got to these fixes from the one before. */
  hasLeapt: boolean;
}

export const secondsBetween = (from: { t: number }, to: { t: number }) =>
  (to.t - from.t) / SECOND_MS;

function isUsable({ lat, lon, accuracyM }: TimedFix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isBlank = lat === 0 && lon === 0;
  return isOnEarth && !isBlank && accuracyM >= 0 && accuracyM <= VAGUEST_FIX_M;
}

/** True within a sprint of where one was, or of where a vehicle holding its course would be. */
function canReach(from: MovingFix, to: TimedFix): boolean {
  const seconds = secondsBetween(from, to);
  const ahead = movedByM(from, from.eastMps * seconds, from.northMps * seconds);
  return [from, ahead].some(at => greatCircleM(at, to) <= SPRINT_MPS * seconds + HONEST_SLIP_M);
}

function arriving(from: TimedFix | undefined, to: TimedFix): MovingFix {
  if (!from) return { ...to, eastMps: 0, northMps: 0 };
  const { east, north } = offsetM(from, to);
  const seconds = secondsBetween(from, to);
  return { ...to, eastMps: east / seconds, northMps: north / seconds };
}

const withheld = (screening: Screening): Screened => ({ screening, fixes: [], hasLeapt: false });

function believe({ believed, doubted }: Screening): Screened {
  const [first] = doubted;
  return {
    screening: { believed: doubted.at(-1) ?? believed, doubted: [] },
    fixes: doubted,
    hasLeapt: Boolean(believed && first && !canReach(believed, first)),
  };
}

/**
 * A fix that follows on from the last believed one passes at once. Any other (the first, one after
 * an outage, one that leaps) is on probation until those after it have borne it out.
 */
export function screen(before: Screening, next: TimedFix): Screened {
  const { believed, doubted } = before;
  const lastDoubted = doubted.at(-1);
  const isLate = believed && secondsBetween(believed, next) < CLOSEST_FIXES_S;
  const isRepeat = lastDoubted && Math.abs(secondsBetween(lastDoubted, next)) < CLOSEST_FIXES_S;
  if (!isUsable(next) || isLate || isRepeat) return withheld(before);

  const followsOn =
    believed &&
    secondsBetween(believed, next) <= OUTAGE_S &&
    canReach(believed, next) &&
    !(lastDoubted && greatCircleM(lastDoubted, next) < greatCircleM(believed, next));
  if (followsOn) return believe({ believed, doubted: [arriving(believed, next)] });

  // A doubted fix may be wrong about its time too, so one from the future blocks nothing.
  const earlier = doubted.filter(fix => secondsBetween(fix, next) >= CLOSEST_FIXES_S);
  const previous = earlier.at(-1);
  const agreeing = previous && canReach(previous, next) ? earlier : [];
  const after = { believed, doubted: [...agreeing, arriving(previous, next)] };
  const isBorneOut = secondsBetween(agreeing[0] ?? next, next) >= PROBATION_S;
  return isBorneOut ? believe(after) : withheld(after);
}

/** No more fixes will come. Those on probation pass if they agree and nothing speaks against them. */
export function endProbation(before: Screening): TimedFix[] {
  const { fixes, hasLeapt } = believe(before);
  const hasWitness = before.believed !== null || fixes.length > 1;
  return hasWitness && !hasLeapt ? fixes : [];
}
