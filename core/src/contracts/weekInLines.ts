import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, localDate } from './fields';
import { shapePoints } from './shapes';

export const WEEK_MAX_SHAPES = 100;

const weekShape = z.object({ id, ownerId: id, displayName: z.string(), points: shapePoints });
export type WeekShape = z.infer<typeof weekShape>;

const week = z.object({
  groupId: id,
  weekStart: localDate,
  shapeIds: z.array(id),
  /** In the order in which they were walked. */
  shapes: z.array(weekShape),
  /** More than there are shapes when the picture is full. */
  walkCount: z.int(),
  /** Tells why a week is empty: nobody took part, or nobody shared a walk. */
  anyoneOptedIn: z.boolean(),
});
export type Week = z.infer<typeof week>;

/** Enough of a week for a thumbnail. */
export const weekGlimpse = week.pick({ weekStart: true, shapes: true, walkCount: true });

/** Newest first. `before` is the `weekStart` of the last week already seen. */
export const getWeekInLines = endpoint({
  method: 'get',
  path: '/groups/:id/week-in-lines',
  params: z.object({ id }),
  query: z.object({
    before: localDate.optional(),
    limit: z.coerce.number().int().min(1).max(8).default(8),
  }),
  reply: z.object({ weeks: z.array(week), hasEarlier: z.boolean() }),
});
