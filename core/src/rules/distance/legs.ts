// Stage 3: cut the walk into short legs, and say what each sensor saw of a leg.
import { z } from 'zod';
import { greatCircleM } from '../geo';
import { OUTAGE_S, secondsBetween } from './screening';
import { steadyFix } from './steadying';
import { HOP_S, hopsOf, unwobbledM, type Hop, type Wobble } from './wobble';

/**
 * Long enough that a walker outruns the GPS's drift and the pedometer's delay, and short enough to
 * hold one kind of travel.
 */
export const LEG_S = 20;

export const leg = z.object({
  startedAtMs: z.number(),
  /** The first is where the leg before left off. */
  fixes: z.array(steadyFix),
  steps: z.number(),
});
type Leg = z.infer<typeof leg>;

export interface LegFacts {
  seconds: number;
  steps: number;
  stepsPerS: number;
  hops: Hop[];
  /** By GPS, along the way taken. */
  pathM: number;
  /** By GPS, straight from end to end. */
  beelineM: number;
  /** From the first fix to the last. */
  seenS: number;
  speedMps: number;
  blurM: number;
  /** The GPS missed part of the leg, or all of it. */
  hasOutage: boolean;
}

export const ageS = ({ startedAtMs }: Leg, t: number) =>
  Math.max(0, secondsBetween({ t: startedAtMs }, { t }));

export function factsOf(leg: Leg, untilMs: number, wobble: Wobble): LegFacts {
  const { fixes, steps } = leg;
  const [first, last] = [fixes[0], fixes.at(-1)];
  const seconds = ageS(leg, Math.max(untilMs, last?.t ?? untilMs));
  const seenS = first && last ? secondsBetween(first, last) : 0;
  const blurM = fixes.reduce((sum, fix) => sum + fix.blurM / fixes.length, 0);
  const hops = hopsOf(fixes);
  const beelineM = first && last ? greatCircleM(first, last) : 0;
  const pathM = unwobbledM(wobble, { hops, beelineM, blurM });
  return {
    seconds,
    steps,
    stepsPerS: seconds > 0 ? steps / seconds : 0,
    hops,
    pathM,
    beelineM,
    seenS,
    speedMps: seenS > 0 ? pathM / seenS : 0,
    blurM,
    hasOutage: seenS === 0 || seconds - seenS > HOP_S || hops.some(hop => hop.seconds > OUTAGE_S),
  };
}
