// Adds the legs up, taking each through stages 3 to 6.
import { z } from 'zod';
import { gait, learnGait, stepM, steppedLegM, stepsPerS, usualGait } from './gait';
import { ageS, factsOf, leg, type LegFacts } from './legs';
import { draw, freshPen, lifted, pen, type RoutePoint } from './pen';
import {
  aboard,
  aboardAfter,
  isPartlyWalked,
  isOnFoot,
  travel,
  travelOf,
  type Travel,
} from './travel';
import { freshWobble, learnWobble, wobble, wobbleMps } from './wobble';

// A pedometer can take ten seconds to notice that walking has begun, and then reports them at once.
const LATE_STEPS = 25;
// A fast runner's rhythm. Steps beyond it and the late ones were taken before the open leg.
const FASTEST_STEPS_PER_S = 3.5;
// Such steps add distance only if they make this many times what was counted without them. Less may
// be no more than a wrong step length.
const CLEARLY_MORE_TIMES = 1.25;
// Without a pedometer, a very slow walker has this long to get clear of the fixes' blur.
const SLOW_START_S = 60;

export const tally = z.object({
  /** The length of all closed legs. */
  closedM: z.number(),
  leg,
  hasPedometer: z.boolean(),
  /** How the last closed leg was travelled. */
  travel,
  aboard,
  wobble,
  gait,
  pen,
});
type Tally = z.infer<typeof tally>;

interface Tallied {
  tally: Tally;
  points: RoutePoint[];
  /** The best estimate of the whole walk. It can fall a little as a leg fills in. */
  totalM: number;
}

export const freshTally = (startedAtMs: number): Tally => ({
  closedM: 0,
  leg: { startedAtMs, fixes: [], steps: 0 },
  hasPedometer: false,
  travel: 'standing',
  aboard: null,
  wobble: freshWobble,
  gait: usualGait,
  pen: freshPen,
});

/**
 * Gives new steps to the open leg. A lump too big for it was mostly taken in closed legs, and adds
 * only what those missed. `lastStepAtM` is how long the walk was when steps last came.
 */
export function addSteps(before: Tally, steps: number, t: number, lastStepAtM: number): Tally {
  const { closedM, leg, gait } = before;
  const isLump = steps > LATE_STEPS + ageS(leg, t) * FASTEST_STEPS_PER_S;
  const inThisLeg = isLump ? Math.min(steps, ageS(leg, t) * stepsPerS(gait)) : steps;
  const earlierM = (steps - inThisLeg) * stepM(gait);
  const countedM = Math.max(0, closedM - lastStepAtM);
  return {
    ...before,
    hasPedometer: true,
    closedM: earlierM > countedM * CLEARLY_MORE_TIMES ? closedM + earlierM - countedM : closedM,
    leg: { ...leg, steps: leg.steps + inThisLeg },
  };
}

function lengthM(before: Tally, facts: LegFacts, kind: Travel, isAboard: boolean): number {
  const countedM = facts.steps * stepM(before.gait);
  if (isAboard) return facts.hasOutage || isPartlyWalked(facts, before.travel) ? countedM : 0;
  if (kind === 'stepping') return steppedLegM(before.gait, facts, wobbleMps(before.wobble));
  if (kind === 'gliding') return Math.max(facts.pathM, countedM) + (before.aboard?.metres ?? 0);
  return countedM;
}

function judge(before: Tally, t: number) {
  const facts = factsOf(before.leg, t, before.wobble);
  const kind = travelOf(facts, before.travel, before.hasPedometer);
  const aboard = aboardAfter(before.aboard, kind, facts);
  const totalM = before.closedM + lengthM(before, facts, kind, aboard !== null);
  const walked = isOnFoot(kind) && !aboard ? before.leg.fixes : [];
  return { facts, kind, aboard, totalM, ...draw(before.pen, walked) };
}

/** Measures and draws the open leg as far as it has got, for the live display. */
export function previewLeg(before: Tally, t: number): Tallied {
  const { pen, points, totalM } = judge(before, t);
  return { tally: { ...before, pen }, points, totalM };
}

/** Settles the open leg, learns from it, and opens the next where it left off. */
export function closeLeg(before: Tally, t: number): Tallied {
  const { facts, kind, aboard, pen, points, totalM } = judge(before, t);
  const { leg, gait, wobble, hasPedometer } = before;
  const mayBeCreeping =
    kind === 'standing' && !hasPedometer && !aboard && facts.seenS < SLOW_START_S;
  const fixes = mayBeCreeping ? leg.fixes.slice(0, 1) : leg.fixes.slice(-1);
  const tally: Tally = {
    closedM: totalM,
    leg: { startedAtMs: t, fixes, steps: 0 },
    hasPedometer,
    travel: kind,
    aboard,
    wobble: isOnFoot(kind) && !aboard ? learnWobble(wobble, facts.hops) : wobble,
    gait: kind === 'stepping' ? learnGait(gait, facts, wobbleMps(wobble)) : gait,
    pen: aboard ? lifted(pen) : pen,
  };
  return { tally, points, totalM };
}

/** Settles the open leg, and joins nothing to its end: the next fix may be anywhere. */
export function breakOff(before: Tally, t: number): Tallied {
  const { tally, ...closed } = closeLeg(before, t);
  return {
    ...closed,
    tally: { ...tally, leg: { ...tally.leg, fixes: [] }, pen: lifted(tally.pen) },
  };
}
