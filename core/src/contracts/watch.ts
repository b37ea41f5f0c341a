import { z } from 'zod';
import { id, localDate } from './fields';
import { scope } from './rankings';

// Mirrored by Messages.swift in watch/AmblekinKit. Both sides are tested on the same samples.

const count = z.int().nonnegative();
const epochMs = z.int().nonnegative();

/** Whose walk it is: the `walksKey` of the account that the watch knew at Start. */
const owner = z.string();

/** To the watch. Each replaces the one before. */
export const watchContext = z.object({
  /** Null once the person has signed out. */
  account: z
    .object({
      owner,
      units: z.enum(['km', 'mi']),
      today: z.object({ date: localDate, steps: count }).nullable(),
      ranks: z.array(z.object({ scope, rank: count, of: count })),
      rankedAtMs: epochMs,
      /** When the phone last knew that it was recording. */
      phoneWalkingAtMs: epochMs.nullable(),
      /** The watch lets go of its copy of these. */
      importedWalkIds: z.array(id),
    })
    .nullable(),
});
export type WatchContext = z.infer<typeof watchContext>;

const walkLabel = z.object({ owner, walkId: id, isPrivate: z.boolean() });

/** From the watch, every few seconds of a walk. Totals are cumulative, so any may be lost. */
export const watchProgress = walkLabel.extend({
  state: z.enum(['recording', 'paused', 'finished']),
  steps: count,
  elapsedS: count,
});
export type WatchProgress = z.infer<typeof watchProgress>;

/** From the watch, as a file. The phone works out its route from these readings. */
export const finishedWatchWalk = walkLabel.extend({
  version: z.literal(1),
  startMs: epochMs,
  endMs: epochMs,
  pauses: z.array(z.object({ fromMs: epochMs, toMs: epochMs })),
  steps: count,
  /** As the watch showed it and Health has it. Zero leaves the measuring to the phone. */
  distanceM: z.number().nonnegative(),
  healthSaved: z.boolean(),
  fixes: z.array(z.object({ lat: z.number(), lon: z.number(), t: epochMs, accuracyM: z.number() })),
  /** The walk's running total. */
  stepCounts: z.array(z.object({ t: epochMs, steps: count })),
});
export type FinishedWatchWalk = z.infer<typeof finishedWatchWalk>;
