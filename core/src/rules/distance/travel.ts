// Stage 4: was a leg walked, stood or ridden?
import { z } from 'zod';
import { LEG_S, type LegFacts } from './legs';

// The slowest stroll. It takes this to end a ride, since pedalling away from a stop fakes nearly as many.
const STROLL_STEPS_PER_S = 1;
// Strolling for half of a leg. A rattling bus fakes far fewer.
const STEPPING_STEPS_PER_S = STROLL_STEPS_PER_S / 2;
// Fewer than this after a stop is shifting one's feet, not setting off.
const SETTING_OFF_STEPS = 8;
/** A sprinter's step. More ground for each step means wheels. */
export const LONGEST_STEP_M = 2;
// The fastest that is taken to be on foot without steps: a brisk walk behind a pram where the
// pedometer counts none, and a hard run where there is no pedometer to ask.
const BRISK_WALK_MPS = 2.3;
const HARD_RUN_MPS = 5;
// The slowest, likewise: a dawdle, and a steep climb. Anything slower is the GPS drifting.
const DAWDLE_MPS = 0.25;
const STEEP_CLIMB_MPS = 0.15;
// Without steps, setting off means getting this far clear of the fixes' blur.
const SETTING_OFF_CLEAR_M = 4;
// Once under way, a whole leg need only cover this share of the blur.
const KEEPING_ON_BLURS = 0.6;
// Only an outage makes a leg this long, and a shorter one is too short to hide a trip by train.
const SHORTEST_TRIP_S = 120;
// Traffic creeps at walking pace too, but not for this long without stopping or speeding up.
const ALIGHTED_AFTER_S = 90;
// Slower than a stroll, it has as good as stopped.
const STROLL_MPS = 0.5;

/** `gliding` is on foot with no steps counted: behind a pram, or with no pedometer. */
export const travel = z.enum(['stepping', 'gliding', 'standing', 'riding']);
export type Travel = z.infer<typeof travel>;

export const isOnFoot = (kind: Travel) => kind === 'stepping' || kind === 'gliding';

const hasRealSteps = (facts: LegFacts) => facts.stepsPerS >= STEPPING_STEPS_PER_S;

/**
 * Whether the steps in a leg that is too fast are real. They are when getting on or off, and in a
 * first such leg, which may be only the GPS lurching. Otherwise they are pedalling or rattling.
 */
export const isPartlyWalked = (facts: LegFacts, before: Travel) =>
  hasRealSteps(facts) &&
  (before === 'stepping' || facts.hops.some(hop => hop.metres <= hop.seconds * BRISK_WALK_MPS));

function furthestOnFootM(facts: LegFacts, before: Travel, hasPedometer: boolean): number {
  if (!hasPedometer) return facts.seenS * HARD_RUN_MPS;
  // With its waits, a trip underground averages a walking pace. Only steps tell the two apart.
  const mayBeUnderground = facts.seenS > SHORTEST_TRIP_S && before !== 'gliding';
  return Math.max(
    facts.steps * LONGEST_STEP_M,
    mayBeUnderground ? 0 : facts.seenS * BRISK_WALK_MPS,
  );
}

function isMoreThanDrift(facts: LegFacts, before: Travel, hasPedometer: boolean): boolean {
  if (facts.speedMps < (hasPedometer ? DAWDLE_MPS : STEEP_CLIMB_MPS)) return false;
  return isOnFoot(before)
    ? facts.pathM > facts.blurM * KEEPING_ON_BLURS * Math.min(1, facts.seenS / LEG_S)
    : facts.beelineM > facts.blurM + SETTING_OFF_CLEAR_M;
}

export function travelOf(facts: LegFacts, before: Travel, hasPedometer: boolean): Travel {
  const furthestM = furthestOnFootM(facts, before, hasPedometer) + facts.blurM;
  if (facts.beelineM > furthestM) return 'riding';
  const isUnderWay = before === 'stepping' || facts.steps >= SETTING_OFF_STEPS;
  if (isUnderWay && hasRealSteps(facts)) return 'stepping';
  // Too fast for feet, yet getting nowhere: the GPS is darting about.
  if (facts.pathM > furthestM) return 'standing';
  return isMoreThanDrift(facts, before, hasPedometer) ? 'gliding' : 'standing';
}

/** During a ride, what has lately looked like walking and is not yet believed. Otherwise null. */
export const aboard = z.object({ seconds: z.number(), metres: z.number() }).nullable();
type Aboard = z.infer<typeof aboard>;

/** A ride lasts through its stops and crawls, until steps or a steady walking pace end it. */
export function aboardAfter(before: Aboard, kind: Travel, facts: LegFacts): Aboard {
  const afresh = { seconds: 0, metres: 0 };
  if (kind === 'riding') return afresh;
  if (!before || (kind === 'stepping' && facts.stepsPerS >= STROLL_STEPS_PER_S)) return null;
  const isWalkingPace = facts.speedMps >= STROLL_MPS && facts.speedMps <= BRISK_WALK_MPS;
  if (kind === 'standing' || !isWalkingPace) return afresh;
  const seconds = before.seconds + facts.seconds;
  return seconds < ALIGHTED_AFTER_S ? { seconds, metres: before.metres + facts.pathM } : null;
}
