import { z } from 'zod';
import { INVITE_LENGTH, inviteCodeIn } from '../rules/inviteCode';
import { endpoint } from './endpoint';
import { id, instant, nothing, person } from './fields';

/** Takes a code as people type or paste it, and gives the clean one. */
export const inviteCode = z
  .string()
  .max(2000, 'That is too long to be an invite')
  .transform(text => inviteCodeIn(text) ?? '')
  .pipe(z.string().min(1, `An invite code has ${INVITE_LENGTH} letters and digits`));

export const invite = z.object({ code: z.string(), url: z.string(), expiresAt: instant });
export type Invite = z.infer<typeof invite>;

export const makeFriendInvite = endpoint({ method: 'post', path: '/invites', reply: invite });
export const revokeFriendInvites = endpoint({ method: 'delete', path: '/invites', reply: nothing });

/** Says what a code is for, and acts on nothing. `groupId` is null for a friend invite. */
export const getInvite = endpoint({
  method: 'get',
  path: '/invites/:code',
  params: z.object({ code: inviteCode }),
  reply: z.object({ from: person, groupId: id.nullable() }),
});
