import { artStyle } from '@amblekin/core/contracts/shapes';
import { parseStored } from '@amblekin/core/rules/json';
import { distanceMeter, type RoutePoint } from '@amblekin/core/rules/walkDistance';
import { z } from 'zod';

/** Raise this when a stored form changes, and go on reading the earlier ones. */
export const WALK_FORMAT = 1;

/** A stretch between pauses. */
const span = z.object({ fromMs: z.number(), toMs: z.number(), steps: z.number() });
export type Span = z.infer<typeof span>;

const anyWalk = z.object({
  format: z.literal(WALK_FORMAT),
  id: z.string(),
  /** The walker's own date at Start, which travel must not move. */
  date: z.iso.date(),
  startedAt: z.number(),
  /** How far the walker's clock was behind UTC at Start. */
  behindUtcMin: z.number(),
  isPrivate: z.boolean(),
});

export const walkUnderWay = anyWalk.extend({
  state: z.enum(['recording', 'paused']),
  earlierSpans: z.array(span),
  /** While recording, it ends at the last moment that the app is known to have run. */
  span,
  meter: distanceMeter,
});
export type WalkUnderWay = z.infer<typeof walkUnderWay>;

/** All that a list needs. The route is stored apart. */
export const finishedWalk = anyWalk.extend({
  on: z.enum(['phone', 'watch']),
  endedAt: z.number(),
  spans: z.array(span),
  durationS: z.number(),
  steps: z.number(),
  /** Set when there was no live count. */
  stepsFromHealth: z.boolean(),
  distanceM: z.number(),
  /** Null when the walk made no art. */
  thumbnail: z
    .array(z.object({ x: z.number(), y: z.number(), startsSegment: z.literal(true).optional() }))
    .nullable(),
  artStyle,
  /** Radians by which its shared shape is turned. */
  shapeAngle: z.number(),
  healthSaved: z.boolean(),
  /** The parts of a saved workout that Health refused. */
  healthLacks: z.array(z.enum(['route', 'distance'])),
  /** The live sessions in which the walker had company. */
  sessionIds: z.array(z.string()),
});
export type FinishedWalk = z.infer<typeof finishedWalk>;

const packedPoint = z.tuple([z.number(), z.number(), z.number(), z.number(), z.number()]);

// Seven decimals of a degree are about a centimetre.
const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

export const packRoute = (route: RoutePoint[]) =>
  JSON.stringify(
    route.map(({ lat, lon, t, accuracyM, startsSegment }) => [
      rounded(lat, 7),
      rounded(lon, 7),
      Math.round(t),
      rounded(accuracyM, 1),
      startsSegment ? 1 : 0,
    ]),
  );

/** Undefined if the text is missing or damaged. */
export const unpackRoute = (text: string | null | undefined) =>
  parseStored(z.array(packedPoint), text)?.map(
    ([lat, lon, t, accuracyM, startsSegment]): RoutePoint => ({
      lat,
      lon,
      t,
      accuracyM,
      ...(startsSegment === 1 && { startsSegment: true }),
    }),
  );
