import { z } from 'zod';
import { ART_MIN_POINTS } from '../rules/routeArt';
import { endpoint } from './endpoint';
import { id, localDate, nothing, person } from './fields';

/** One walk passes through several live sessions if its walker leaves some people and joins others. */
export const SESSIONS_PER_WALK = 10;

export const artStyle = z.enum(['night', 'paper', 'tide', 'dots']);
export type ArtStyle = z.infer<typeof artStyle>;

const unit = z.number().min(0).max(1);
export const shapePoints = z
  .array(z.strictObject({ x: unit, y: unit }))
  .min(ART_MIN_POINTS)
  .max(512);

const shapeUpload = z.strictObject({
  date: localDate,
  points: shapePoints,
  sessionId: id.optional(),
  earlierSessionIds: z.array(id).max(SESSIONS_PER_WALK).default([]),
  /** Keeps the shape from partners and groups, as for a private walk. */
  linkOnly: z.boolean().default(false),
});
export type ShapeUpload = z.infer<typeof shapeUpload>;

const ofWalk = z.object({ walkId: id });

export const putShape = endpoint({
  method: 'put',
  path: '/shapes/:walkId',
  params: ofWalk,
  body: shapeUpload,
  reply: z.object({ id }),
});

export const deleteShape = endpoint({
  method: 'delete',
  path: '/shapes/:walkId',
  params: ofWalk,
  reply: nothing,
});

/** A shape has one link. Asking again gives the same one, and may change its style. */
export const linkShape = endpoint({
  method: 'post',
  path: '/shapes/:walkId/link',
  params: ofWalk,
  body: z.strictObject({ style: artStyle.optional() }),
  reply: z.object({ url: z.string() }),
});

const pastPartner = person.extend({ points: shapePoints.nullable() });
export type PastPartner = z.infer<typeof pastPartner>;

/** Who walked beside the caller in these sessions, each with the shape that the caller may see. */
export const getPastPartners = endpoint({
  method: 'get',
  path: '/walk-partners',
  query: z.object({
    sessionIds: z
      .string()
      .transform(list => list.split(','))
      .pipe(z.array(id).max(SESSIONS_PER_WALK)),
  }),
  reply: z.object({ partners: z.array(pastPartner) }),
});
