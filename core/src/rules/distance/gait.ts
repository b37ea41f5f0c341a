// Stage 5: learn the walker's step from the GPS, then measure each leg with both.
import { z } from 'zod';
import type { LegFacts } from './legs';
import { LONGEST_STEP_M } from './travel';

// An average adult's step and rhythm, until this walker's own are known.
const USUAL_STEP_M = 0.72;
const USUAL_STEPS_PER_S = 1.8;
// The average counts as this many of the walker's steps, so the first good leg outweighs it.
const USUAL_WORTH_STEPS = 20;
// About three minutes: a step changes with the slope, the ground and tiredness.
const MEMORY_STEPS = 300;
// A shuffle. With less ground for each step the GPS is stuck, or the walker is on a treadmill.
const SHORTEST_STEP_M = 0.25;
// A leg is straight if its beeline is this share of its path. Elsewhere the GPS cuts corners.
const STRAIGHT_SHARE = 0.95;
// A leg with fewer steps a second than this share of the usual has a stop or missed steps in it.
const UNBROKEN_SHARE = 0.75;
// Such a leg still teaches a little, so that a walker who has slowed down for good is followed.
const BROKEN_LEG_WEIGHT = 0.1;
// Nobody doubles their rhythm, so more steps than that were taken in time that the leg did not see.
const MOST_RHYTHM_SHARE = 2;
// Below this, no walking is unbroken.
const SLOWEST_UNBROKEN_STEPS_PER_S = 1.1;
// At this much wobble, GPS and steps measure a straight leg equally well.
const EVEN_TRUST_WOBBLE_MPS = 1;
// Round a bend, the GPS keeps this share of its say.
const BEND_TRUST_SHARE = 0.3;

/** Fading totals over the legs that showed the walker's step well. */
export const gait = z.object({
  metres: z.number(),
  steps: z.number().positive(),
  seconds: z.number().positive(),
});
type Gait = z.infer<typeof gait>;

export const usualGait: Gait = {
  metres: USUAL_WORTH_STEPS * USUAL_STEP_M,
  steps: USUAL_WORTH_STEPS,
  seconds: USUAL_WORTH_STEPS / USUAL_STEPS_PER_S,
};

export const stepM = ({ metres, steps }: Gait) => metres / steps;
export const stepsPerS = ({ steps, seconds }: Gait) => steps / seconds;

const isStraight = (facts: LegFacts) => facts.beelineM >= facts.pathM * STRAIGHT_SHARE;
const isGpsStuck = (facts: LegFacts) => facts.pathM < facts.steps * SHORTEST_STEP_M;
const rhythmShare = (gait: Gait, facts: LegFacts) => facts.stepsPerS / stepsPerS(gait);
const gpsTrust = (wobbleMps: number) => 1 / (1 + (wobbleMps / EVEN_TRUST_WOBBLE_MPS) ** 2);

export function learnGait(before: Gait, facts: LegFacts, wobbleMps: number): Gait {
  const showsTheStep =
    !facts.hasOutage &&
    !isGpsStuck(facts) &&
    isStraight(facts) &&
    facts.stepsPerS >= SLOWEST_UNBROKEN_STEPS_PER_S &&
    facts.pathM <= facts.steps * LONGEST_STEP_M;
  if (!showsTheStep) return before;

  const isUnbroken = Math.abs(rhythmShare(before, facts) - 1) <= 1 - UNBROKEN_SHARE;
  const weight = gpsTrust(wobbleMps) * (isUnbroken ? 1 : BROKEN_LEG_WEIGHT);
  const kept = Math.exp((-facts.steps * weight) / MEMORY_STEPS);
  return {
    metres: before.metres * kept + facts.pathM * weight,
    steps: before.steps * kept + facts.steps * weight,
    seconds: before.seconds * kept + facts.seconds * weight,
  };
}

/** The length of a leg that was walked with steps counted. */
export function steppedLegM(gait: Gait, facts: LegFacts, wobbleMps: number): number {
  const countedM = facts.steps * stepM(gait);
  const rhythm = rhythmShare(gait, facts);
  const gpsMissedSome = facts.hasOutage || isGpsStuck(facts) || rhythm > MOST_RHYTHM_SHARE;
  if (gpsMissedSome || rhythm < UNBROKEN_SHARE) return Math.max(countedM, facts.pathM);

  // A quicker step is a longer one too.
  const byStepsM = countedM * Math.sqrt(rhythm);
  const trust = gpsTrust(wobbleMps) * (isStraight(facts) ? 1 : BEND_TRUST_SHARE);
  return trust * facts.pathM + (1 - trust) * byStepsM;
}
