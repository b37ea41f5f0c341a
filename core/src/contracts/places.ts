import { z } from 'zod';
import { endpoint } from './endpoint';
import { userReply } from './me';

export const geoPoint = z.strictObject({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const town = z.object({
  name: z.string(),
  /** Null in a country that has no states, such as Singapore. */
  state: z.string().nullable(),
  /** Given only where it tells apart two results of one name and state. */
  county: z.string().optional(),
  country: z.string(),
  countryCode: z.string(),
  ...geoPoint.shape,
});
export type Town = z.infer<typeof town>;

export const TOWN_QUERY_MAX_LENGTH = 200;

/** The best few matches, best first. A query with no letters or digits finds nothing. */
export const searchTowns = endpoint({
  method: 'get',
  path: '/towns',
  query: z.object({ q: z.string().max(TOWN_QUERY_MAX_LENGTH, 'That is too long to be a town') }),
  reply: z.object({ towns: z.array(town) }),
});

const homeChoice = z.object({
  city: z.string().nullable(),
  county: z.string().nullable(),
  state: z.string().nullable(),
  country: z.string(),
  /** The server's proof that it offered this area to this person. It holds names only. */
  ticket: z.string(),
});
export type HomeChoice = z.infer<typeof homeChoice>;

/** Sets the home area. `choices` starts with the one that was set; the rest are its neighbours. */
export const putHome = endpoint({
  method: 'put',
  path: '/me/home',
  body: geoPoint,
  reply: userReply.extend({ choices: z.array(homeChoice) }),
});

export const pickHome = endpoint({
  method: 'put',
  path: '/me/home/choice',
  body: z.strictObject({ ticket: z.string().max(2000) }),
  reply: userReply,
});

export const clearHome = endpoint({ method: 'delete', path: '/me/home', reply: userReply });
