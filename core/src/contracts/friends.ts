import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, nothing, period, person } from './fields';
import { liveBoard } from './rankings';
const friendRequest = person.extend({ id });

export const getFriends = endpoint({
  method: 'get',
  path: '/friends',
  query: z.object({ period: period.default('today') }),
  reply: liveBoard.extend({
    incoming: z.array(friendRequest),
    outgoing: z.array(friendRequest),
  }),
});

export const requestFriend = endpoint({
  method: 'post',
  path: '/friends/requests',
  body: z.object({ userId: id }),
  reply: z.object({ id, status: z.enum(['pending', 'accepted']) }),
});

export const acceptFriend = endpoint({
  method: 'post',
  path: '/friends/requests/:id/accept',
  params: z.object({ id }),
  reply: nothing,
});
