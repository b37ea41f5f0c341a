import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, localDate, person } from './fields';
import { refusalBody } from './refusals';

export const LIVE_PATH = '/live';
/** A phone cannot read a failed handshake's status, so a bad token has its own close code. */
export const CLOSE_SIGNED_OUT = 4401;
/** Well under the minute after which proxies tend to close a quiet socket. */
export const HEARTBEAT_MS = 25_000;

const count = z.int().min(0).max(10_000_000);
const frame = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({ type: z.literal(type), ...shape });

export const clientFrame = z.discriminatedUnion('type', [
  frame('hello', { token: z.string().max(2048) }),
  /** `unlisted` shows the walk to its partners alone. `walkId` keeps it to one notice across sessions. */
  frame('join', { sessionId: id, unlisted: z.boolean().optional(), walkId: id.optional() }),
  frame('steps', {
    steps: count,
    elapsedS: count,
    paused: z.boolean().optional(),
    date: localDate.optional(),
    todaySteps: count.optional(),
  }),
  frame('leave', {}),
  frame('cheer', { userId: id }),
  frame('ping', {}),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

const participant = person.extend({
  steps: count,
  elapsedS: count,
  paused: z.boolean(),
  /** Since this person joined, or was first joined. */
  togetherSteps: count,
  togetherS: count,
  /** Set once they have been silent for a while. */
  lastHeardAt: instant.nullable(),
});
export type Participant = z.infer<typeof participant>;

const walkSoFar = z.object({ steps: count, elapsedS: count, paused: z.boolean() });

/** What a row gains when the viewer may see that its person is out walking. */
export const presence = z.object({ liveSessionId: id.nullable(), walk: walkSoFar.nullable() });
export type Presence = z.infer<typeof presence>;

const periodTotal = z.object({
  steps: z.int(),
  distanceM: z.int(),
  updatedAt: instant,
  flagged: z.boolean(),
});

/** A person's whole row: today's figures at the top, and the week's beside them. */
const friendLive = frame('friendLive', {
  ...person.shape,
  ...periodTotal.shape,
  sevenDay: periodTotal,
  date: localDate,
  /** False for someone who is off the boards. */
  ranked: z.boolean(),
  hourly: z.boolean(),
  sessionId: id.nullable(),
  walk: walkSoFar.nullable(),
});
export type FriendLive = z.infer<typeof friendLive>;

export const serverFrame = z.discriminatedUnion('type', [
  frame('ready', {}),
  frame('pong', {}),
  frame('left', {}),
  frame('participants', { sessionId: id, participants: z.array(participant) }),
  friendLive,
  frame('cheered', person.shape),
  /** Friends, blocks or groups changed, so cached boards are out of date. */
  frame('changed', {}),
  frame('noticesWaiting', {}),
  /** `sessionId` is set when it answers a `join`. */
  frame('refused', { ...refusalBody.shape, sessionId: id.optional() }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;

export const startLiveSession = endpoint({
  method: 'post',
  path: '/live-sessions',
  reply: z.object({ id }),
});

/** Friends and private group-mates who are out now. */
export const getWalkers = endpoint({
  method: 'get',
  path: '/live-sessions',
  reply: z.object({ walkers: z.array(person.extend(presence.shape)) }),
});
