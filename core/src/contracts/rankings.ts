import { z } from 'zod';
import { endpoint } from './endpoint';
import { instant, localDate, period, person } from './fields';
import { presence } from './live';

export const scope = z.enum(['friends', 'city', 'county', 'state', 'country', 'world']);
export type Scope = z.infer<typeof scope>;

const boardRow = person.extend({
  rank: z.int(),
  steps: z.int(),
  updatedAt: instant,
  /** That person's own today. Public boards leave it out, since it hints at where they are. */
  date: localDate.optional(),
  /** The count includes an implausible day. Only friends and private groups see such a count. */
  flagged: z.boolean().optional(),
  /** They have live step timing off. */
  hourly: z.boolean().optional(),
});
export type BoardRow = z.infer<typeof boardRow>;

/** The friends board, or a group's. */
export const liveBoard = z.object({
  rows: z.array(boardRow.extend({ ...presence.shape, distanceM: z.int() })),
  /** Those who have not uploaded lately. */
  unranked: z.array(person.extend(presence.shape)),
  /** Whether `friendLive` frames apply to it. They do not to a public group. */
  followsLive: z.boolean(),
});
export type LiveBoard = z.infer<typeof liveBoard>;

const standing = z.object({
  steps: z.int(),
  /** The period holds a flagged day, which public scopes leave out. */
  flagged: z.boolean(),
  scopes: z.partialRecord(scope, z.object({ rank: z.int().nullable(), of: z.int() })),
});
export type Standing = z.infer<typeof standing>;

export const standings = z.object({ today: standing, sevenDay: standing });
export type Standings = z.infer<typeof standings>;

export const getStandings = endpoint({ method: 'get', path: '/rankings', reply: standings });

export const getBoard = endpoint({
  method: 'get',
  path: '/rankings/:scope',
  params: z.object({ scope }),
  query: z.object({
    period: period.default('today'),
    limit: z.coerce.number().int().min(1).max(100).default(50),
    cursor: z.string().max(200).optional(),
  }),
  reply: z.object({
    rows: z.array(boardRow),
    me: boardRow.nullable(),
    nextCursor: z.string().nullable(),
  }),
});
