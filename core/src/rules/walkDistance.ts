// How far a walk has gone, and by what route, from GPS fixes and step counts as they arrive.
// The stages are in ./distance, and docs/distance.md walks through them.
import { z } from 'zod';
import { ageS, LEG_S } from './distance/legs';
import type { RoutePoint } from './distance/pen';
import {
  endProbation,
  freshScreening,
  screen,
  screening,
  type TimedFix,
} from './distance/screening';
import { freshSteadying, steady, steadying } from './distance/steadying';
import { addSteps, breakOff, closeLeg, freshTally, previewLeg, tally } from './distance/tally';

export type { RoutePoint };

// A recorded track may not say how good its fixes were. This is usual under an open sky.
const OPEN_SKY_FIX_M = 5;

export interface Reading {
  /** Epoch milliseconds. */
  t: number;
  fix?: { lat: number; lon: number; accuracyM: number | null };
  /** The walk's running total, without pauses. Null or absent means no news from the pedometer. */
  steps?: number | null;
}

const meterState = z.object({
  /** Start, or the last Resume. Null while paused. */
  runningSinceMs: z.number().nullable(),
  /** The highest estimate so far. When the estimate falls, this waits for it to catch up. */
  shownM: z.number(),
  steps: z.number(),
  lastStepAtM: z.number(),
  screening,
  steadying,
  tally,
});

/** Plain JSON, whose size does not grow with the walk. */
export type DistanceMeter = z.infer<typeof meterState>;
export const distanceMeter: z.ZodType<DistanceMeter> = meterState;

interface Advance {
  meter: DistanceMeter;
  /** What to add to the route. */
  points: RoutePoint[];
}

export const metresWalked = (meter: DistanceMeter) => meter.shownM;

export function startMeter(startedAtMs: number): DistanceMeter {
  return {
    runningSinceMs: startedAtMs,
    shownM: 0,
    steps: 0,
    lastStepAtM: 0,
    screening: freshScreening,
    steadying: freshSteadying,
    tally: freshTally(startedAtMs),
  };
}

function withSteps(meter: DistanceMeter, { t, steps }: Reading): DistanceMeter {
  if (typeof steps !== 'number' || !Number.isFinite(steps) || steps < meter.steps) return meter;
  return {
    ...meter,
    steps,
    lastStepAtM: steps > meter.steps ? meter.shownM : meter.lastStepAtM,
    tally: addSteps(meter.tally, steps - meter.steps, t, meter.lastStepAtM),
  };
}

function withFixes(meter: DistanceMeter, believed: TimedFix[]): DistanceMeter {
  const { steadying, fixes } = steady(meter.steadying, believed);
  const leg = { ...meter.tally.leg, fixes: [...meter.tally.leg.fixes, ...fixes] };
  return { ...meter, steadying, tally: { ...meter.tally, leg } };
}

function advance(meter: DistanceMeter, t: number, count: typeof closeLeg): Advance {
  const { tally, points, totalM } = count(meter.tally, t);
  return { meter: { ...meter, tally, shownM: Math.max(meter.shownM, totalM) }, points };
}

export function addReading(before: DistanceMeter, reading: Reading): Advance {
  const { t, fix } = reading;
  if (!Number.isFinite(t)) return { meter: before, points: [] };
  const stepped = withSteps(before, reading);
  if (!fix || t < (before.runningSinceMs ?? Infinity)) return advance(stepped, t, previewLeg);

  const next = { lat: fix.lat, lon: fix.lon, t, accuracyM: fix.accuracyM ?? OPEN_SKY_FIX_M };
  const { screening, fixes, hasLeapt } = screen(stepped.screening, next);
  if (hasLeapt) {
    // Steps cover the time since the leap, and a new line begins at the newest fix.
    const { meter, points } = advance(stepped, t, breakOff);
    return { meter: withFixes({ ...meter, screening, steadying: freshSteadying }, [next]), points };
  }
  const isLegOver = fixes.length > 0 && ageS(stepped.tally.leg, t) >= LEG_S;
  return advance(withFixes({ ...stepped, screening }, fixes), t, isLegOver ? closeLeg : previewLeg);
}

/** Settles all that is pending, for Pause and for Finish. Steps reported late still count after it. */
export function pauseMeter(before: DistanceMeter, t: number): Advance {
  const settled = withFixes(before, endProbation(before.screening));
  const stopped = { runningSinceMs: null, screening: freshScreening, steadying: freshSteadying };
  return advance({ ...settled, ...stopped }, t, breakOff);
}

/** Pressing Resume says that the walker is on foot, so it also ends a ride. */
export function resumeMeter(before: DistanceMeter, t: number): DistanceMeter {
  const { meter } = pauseMeter(before, t);
  return { ...meter, runningSinceMs: t, tally: { ...meter.tally, aboard: null } };
}
