import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, nothing, period, person } from './fields';
import { inviteCode } from './invites';
import { liveBoard } from './rankings';

const friendRequest = person.extend({ id });
export type FriendRequest = z.infer<typeof friendRequest>;

export const getFriends = endpoint({
  method: 'get',
  path: '/friends',
  query: z.object({ period: period.default('today') }),
  reply: liveBoard.extend({ incoming: z.array(friendRequest), outgoing: z.array(friendRequest) }),
});

export const requestFriend = endpoint({
  method: 'post',
  path: '/friends/requests',
  body: z.object({ userId: id.optional(), code: inviteCode.optional() }),
  reply: z.object({ id, status: z.enum(['pending', 'accepted']) }),
});

const ofRequest = { params: z.object({ id }), reply: nothing };

export const acceptFriend = endpoint({
  method: 'post',
  path: '/friends/requests/:id/accept',
  ...ofRequest,
});
export const declineFriend = endpoint({
  method: 'post',
  path: '/friends/requests/:id/decline',
  ...ofRequest,
});
export const cancelFriendRequest = endpoint({
  method: 'delete',
  path: '/friends/requests/:id',
  ...ofRequest,
});
export const removeFriend = endpoint({
  method: 'delete',
  path: '/friends/:userId',
  params: z.object({ userId: id }),
  reply: nothing,
});

export const CONTACT_HASHES_MAX = 20_000;

export const matchContacts = endpoint({
  method: 'post',
  path: '/friends/matches',
  maxBodyBytes: 1536 * 1024,
  body: z.object({
    emailHashes: z
      .array(z.string().regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 in lower-case hex'))
      .max(CONTACT_HASHES_MAX),
  }),
  reply: z.object({ people: z.array(person) }),
});
