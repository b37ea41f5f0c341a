import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, localDate, nothing, timeZone } from './fields';
import { noticeKind } from './notices';
import { nameText } from './text';

export const displayName = nameText(2, 30);

export const user = z.object({
  id,
  displayName: z.string(),
  createdAt: instant,
  timeZone: z.string(),
  homeCity: z.string().nullable(),
  homeCounty: z.string().nullable(),
  homeState: z.string().nullable(),
  homeCountry: z.string().nullable(),
  homeCountryCode: z.string().nullable(),
  shareRouteShape: z.boolean(),
  hideStartAndFinish: z.boolean(),
  liveStepTiming: z.boolean(),
  publicBoards: z.boolean(),
  findableByEmail: z.boolean(),
  /** False when Apple gave no address, or a relay one, so that no contacts match can find them. */
  hasEmail: z.boolean(),
  mutedNotices: z.array(noticeKind),
  onboarded: z.boolean(),
  /** A hash of the Apple user. The phone files walks under it, so they outlast an account. */
  walksKey: z.string(),
});
export type User = z.infer<typeof user>;

export const userReply = z.object({ user });

const profileChanges = z
  .strictObject({
    displayName,
    timeZone,
    shareRouteShape: z.boolean(),
    hideStartAndFinish: z.boolean(),
    liveStepTiming: z.boolean(),
    publicBoards: z.boolean(),
    findableByEmail: z.boolean(),
    mutedNotices: z.array(noticeKind).max(noticeKind.options.length),
    onboarded: z.literal(true),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

export const getMe = endpoint({ method: 'get', path: '/me', reply: userReply });
export const patchMe = endpoint({
  method: 'patch',
  path: '/me',
  body: profileChanges,
  reply: userReply,
});
export const deleteMe = endpoint({ method: 'delete', path: '/me', reply: nothing });

/** Everything stored about the caller, as lists of rows by subject. */
export const exportMe = endpoint({
  method: 'get',
  path: '/me/export',
  reply: z.object({
    exportedAt: instant,
    user,
    records: z.record(z.string(), z.array(z.unknown())),
  }),
});

/** For a new phone, whose Health lacks days that an earlier one uploaded. */
export const getStoredWeek = endpoint({
  method: 'get',
  path: '/me/steps',
  reply: z.object({ days: z.array(z.object({ date: localDate, steps: z.int() })) }),
});
