// Stage 2: smooth the fixes as much as they shake. A steady receiver keeps its corners.
import { z } from 'zod';
import { greatCircleM, movedByM, offsetM, type GeoPoint } from '../geo';
import { secondsBetween, timedFix, type TimedFix } from './screening';

// Over so short a time people go straight, so any kink among three fixes is the receiver's.
const STRAIGHT_FOR_S = 4;
// Enough fixes that one real corner does not pass for shaking.
const SHAKE_MEMORY_FIXES = 20;
// A metre of shake is averaged over about the time that it takes to walk a metre.
const SMOOTHING_S_PER_M = 0.7;
// Shake is a mean, and single fixes stray about twice as far.
const WORST_OVER_MEAN_SHAKE = 2;
// No phone knows its position better than this, whatever it claims.
const LEAST_BLUR_M = 3;

/** `blurM` is how far off the fix may be: what the receiver admits, or more if it is seen to shake. */
export const steadyFix = timedFix.extend({ blurM: z.number() });
export type SteadyFix = z.infer<typeof steadyFix>;

export const steadying = z.object({
  lastTwo: z.array(timedFix),
  steadied: steadyFix.nullable(),
  shakeM: z.number(),
  kinksSeen: z.number(),
});
type Steadying = z.infer<typeof steadying>;

export const freshSteadying: Steadying = { lastTwo: [], steadied: null, shakeM: 0, kinksSeen: 0 };

function partWay(from: GeoPoint, to: GeoPoint, share: number): GeoPoint {
  const { east, north } = offsetM(from, to);
  return movedByM(from, east * share, north * share);
}

function shakeAfter({ lastTwo: [first, middle], shakeM, kinksSeen }: Steadying, last: TimedFix) {
  if (!first || !middle || secondsBetween(first, last) > STRAIGHT_FOR_S)
    return { shakeM, kinksSeen };
  const share = secondsBetween(first, middle) / secondsBetween(first, last);
  const kinkM = greatCircleM(middle, partWay(first, last, share));
  const seen = Math.min(kinksSeen + 1, SHAKE_MEMORY_FIXES);
  return { shakeM: shakeM + (kinkM - shakeM) / seen, kinksSeen: seen };
}

function steadyOne(before: Steadying, { lat, lon, t, accuracyM }: TimedFix) {
  const fix = { lat, lon, t, accuracyM };
  const shake = shakeAfter(before, fix);
  const from = before.steadied;
  const smoothingS = shake.shakeM * SMOOTHING_S_PER_M;
  const steadied: SteadyFix = {
    ...fix,
    ...(from && partWay(fix, from, Math.exp(-secondsBetween(from, fix) / smoothingS))),
    blurM: Math.max(LEAST_BLUR_M, accuracyM, shake.shakeM * WORST_OVER_MEAN_SHAKE),
  };
  return { ...shake, steadied, lastTwo: [...before.lastTwo.slice(-1), fix] };
}

export function steady(before: Steadying, raw: TimedFix[]) {
  const fixes: SteadyFix[] = [];
  let steadying = before;
  for (const fix of raw) {
    const after = steadyOne(steadying, fix);
    fixes.push(after.steadied);
    steadying = after;
  }
  return { steadying, fixes };
}
