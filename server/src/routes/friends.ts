import { acceptFriend, getFriends, requestFriend } from '@amblekin/core/contracts/friends';
import type { ServerParts } from '../parts';
import { acceptRequest, openRequests, sendRequest } from '../queries/friends';
import { friendsAndSelf, privateBoard } from '../queries/smallBoards';
import { route } from './route';

export const friendRoutes = ({ db }: ServerParts) => [
  route(getFriends, async ({ userId, query, now }) => {
    const [board, requests] = await Promise.all([
      privateBoard(db, await friendsAndSelf(db, userId), query.period, now),
      openRequests(db, userId),
    ]);
    return { ...board, ...requests };
  }),
  route(requestFriend, ({ userId, body, now }) => sendRequest(db, userId, body.userId, now)),
  route(acceptFriend, async ({ userId, params }) => {
    await acceptRequest(db, userId, params.id);
    return {};
  }),
];
