import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, nothing } from './fields';

export const noticeKind = z.enum([
  'friendRequest',
  'groupInvite',
  'friendWalking',
  'someoneJoined',
  'cheer',
  'townReached',
  'journeyCompleted',
  'weekInLines',
]);
export type NoticeKind = z.infer<typeof noticeKind>;

export const QUIET_FROM_HOUR = 22;
export const QUIET_UNTIL_HOUR = 7;

/** `path` is where a tap leads: /friends, /walk, /join/:userId, /groups, /groups/:id or /groups/:id/week-in-lines. */
export const notice = z.object({
  id,
  kind: noticeKind,
  title: z.string(),
  body: z.string(),
  path: z.string(),
});
export type Notice = z.infer<typeof notice>;

export const getNotices = endpoint({
  method: 'get',
  path: '/notices',
  /** Quiet hours do not hold for someone who is in the app. */
  query: z.object({ inApp: z.stringbool().default(false) }),
  reply: z.object({ notices: z.array(notice) }),
});

export const markNoticesShown = endpoint({
  method: 'post',
  path: '/notices/shown',
  body: z.object({ ids: z.array(id).max(100) }),
  reply: nothing,
});

export const registerPushToken = endpoint({
  method: 'put',
  path: '/me/push-token',
  body: z.object({ token: z.string().regex(/^[\w:-]{1,512}$/) }),
  reply: nothing,
});
