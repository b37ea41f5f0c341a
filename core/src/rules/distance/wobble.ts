// Part of stage 3. A GPS track wobbles from side to side, which makes it longer than the way walked.
// It wobbles as much forward and back, and that shows as an uneven speed. So the unevenness tells
// how much length to take off.
import { z } from 'zod';
import { greatCircleM } from '../geo';
import { secondsBetween, type TimedFix } from './screening';

/** A track is measured in straight hops this long: shorter ones wobble more, longer ones cut corners. */
export const HOP_S = 5;
// This much unevenness is the walker's own.
const OWN_UNEVENNESS_MPS = 0.15;
// A hop's speed has no sign, so its unevenness shows somewhat less than the whole wobble.
const WOBBLE_OVER_UNEVENNESS = 1.25;
// A sharp fix cannot wobble much. Beyond this for each metre of blur, it is real stopping and going.
const MOST_WOBBLE_MPS_PER_M = 0.09;
// A walk is never shorter than its beeline, give or take the error in the beeline's ends.
const LEAST_SHARE_OF_BEELINE = 0.85;
// About three minutes: the sky overhead changes from street to street.
const MEMORY_LEGS = 8;
// One leg may hold a stop or a dash across a road, so it counts as at most this many times the usual.
const MOST_OVER_USUAL = 2;
// Fewer hops say nothing of how even a leg was.
const FEWEST_HOPS = 3;

export interface Hop {
  metres: number;
  seconds: number;
}

export const wobble = z.object({ unevennessMps: z.number(), legsSeen: z.number() });
export type Wobble = z.infer<typeof wobble>;

export const freshWobble: Wobble = { unevennessMps: 0, legsSeen: 0 };

export function hopsOf([first, ...rest]: TimedFix[]): Hop[] {
  const last = rest.at(-1);
  if (!first || !last) return [];
  const hops: Hop[] = [];
  let from = first;
  for (const to of rest) {
    const seconds = secondsBetween(from, to);
    const leavesEnough = secondsBetween(to, last) >= HOP_S / 2;
    if (to !== last && (Math.round(seconds) < HOP_S || !leavesEnough)) continue;
    hops.push({ metres: greatCircleM(from, to), seconds });
    from = to;
  }
  return hops;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Pythagoras: independent errors, like sides at a right angle, add as squares. */
const otherSide = (whole: number, side: number) => Math.sqrt(Math.max(0, whole ** 2 - side ** 2));

export function learnWobble(before: Wobble, hops: Hop[]): Wobble {
  if (hops.length < FEWEST_HOPS) return before;
  const speeds = hops.map(hop => hop.metres / hop.seconds);
  const mean = sum(speeds) / speeds.length;
  const variance = sum(speeds.map(speed => (speed - mean) ** 2)) / (speeds.length - 1);
  const mostMps = MOST_OVER_USUAL * Math.max(before.unevennessMps, OWN_UNEVENNESS_MPS);
  const legsSeen = Math.min(before.legsSeen + 1, MEMORY_LEGS);
  const usual = before.unevennessMps ** 2;
  const seen = Math.min(variance, mostMps ** 2);
  return { unevennessMps: Math.sqrt(usual + (seen - usual) / legsSeen), legsSeen };
}

export const wobbleMps = ({ unevennessMps }: Wobble) =>
  otherSide(unevennessMps, OWN_UNEVENNESS_MPS) * WOBBLE_OVER_UNEVENNESS;

export function unwobbledM(
  wobble: Wobble,
  { hops, beelineM, blurM }: { hops: Hop[]; beelineM: number; blurM: number },
): number {
  const sidewaysMps = Math.min(wobbleMps(wobble), blurM * MOST_WOBBLE_MPS_PER_M);
  const forwardM = otherSide(sum(hops.map(hop => hop.metres)), sidewaysMps * HOP_S * hops.length);
  return Math.max(forwardM, beelineM * LEAST_SHARE_OF_BEELINE);
}
