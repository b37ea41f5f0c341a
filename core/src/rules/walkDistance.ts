import { z } from 'zod';
import { greatCircleM } from './geo';

export interface Reading {
  /** Epoch milliseconds. */
  t: number;
  fix?: { lat: number; lon: number; accuracyM: number | null };
  /** The walk's running total, without pauses. Null or absent means no news from the pedometer. */
  steps?: number | null;
}

export interface RoutePoint {
  lat: number;
  lon: number;
  t: number;
  accuracyM: number;
  startsSegment?: true;
}

export interface DistanceMeter {
  sinceMs: number;
  metres: number;
  steps: number;
  last: { lat: number; lon: number; t: number } | null;
}

export const distanceMeter: z.ZodType<DistanceMeter> = z.object({
  sinceMs: z.number(),
  metres: z.number(),
  steps: z.number(),
  last: z.object({ lat: z.number(), lon: z.number(), t: z.number() }).nullable(),
});

interface Advance {
  meter: DistanceMeter;
  points: RoutePoint[];
}

export function startMeter(startedAtMs: number): DistanceMeter {
  return { sinceMs: startedAtMs, metres: 0, steps: 0, last: null };
}

export function addReading(before: DistanceMeter, { t, fix, steps }: Reading): Advance {
  const meter = { ...before, steps: Math.max(before.steps, steps ?? 0) };
  if (!meter.last) meter.metres += (meter.steps - before.steps) * 0.72;
  const accuracyM = fix?.accuracyM ?? 10;
  if (!fix || t < meter.sinceMs || accuracyM < 0 || accuracyM > 50) return { meter, points: [] };
  const last = { lat: fix.lat, lon: fix.lon, t };
  if (!meter.last) {
    return { meter: { ...meter, last }, points: [{ ...last, accuracyM, startsSegment: true }] };
  }
  const moveM = greatCircleM(meter.last, last);
  if (moveM < 1 || moveM > (t - meter.last.t) / 100) return { meter, points: [] };
  return {
    meter: { ...meter, last, metres: meter.metres + moveM },
    points: [{ ...last, accuracyM }],
  };
}

export function pauseMeter(meter: DistanceMeter, t: number): Advance {
  return { meter: { ...meter, sinceMs: t, last: null }, points: [] };
}

export function resumeMeter(meter: DistanceMeter, t: number): DistanceMeter {
  return { ...meter, sinceMs: t, last: null };
}

export const metresWalked = (meter: DistanceMeter) => meter.metres;
