import {
  acceptFriend,
  cancelFriendRequest,
  declineFriend,
  getFriends,
  matchContacts,
  removeFriend,
  requestFriend,
} from '@amblekin/core/contracts/friends';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { ServerParts } from '../parts';
import { spendAllowance } from '../queries/allowances';
import { announce } from '../queries/events';
import {
  answerRequest,
  cancelRequest,
  endFriendship,
  openRequests,
  peopleByEmailDigest,
  sendRequest,
} from '../queries/friends';
import { openInvite } from '../queries/invites';
import { friendsAndSelf, privateBoard } from '../queries/smallBoards';
import { keyedDigest } from '../secrets';
import { route } from './route';

export function friendRoutes(parts: ServerParts) {
  const { db, settings } = parts;

  async function makerOf(userId: string, code: string, now: Date) {
    const { from, groupId } = await openInvite(parts, userId, code, now);
    if (groupId) throw refusal('invalid', 'That code is an invite to a group.');
    if (from.userId === userId) throw refusal('invite-own');
    return from.userId;
  }

  return [
    route(getFriends, async ({ userId, query, now }) => {
      const [people, requests] = await Promise.all([
        friendsAndSelf(db, userId),
        openRequests(db, userId),
      ]);
      return { ...(await privateBoard(db, people, query.period, now)), ...requests };
    }),

    route(requestFriend, async ({ userId, body, now }) => {
      const otherId = body.code ? await makerOf(userId, body.code, now) : body.userId;
      if (!otherId) throw refusal('invalid', 'Give either userId or code.');
      if (otherId === userId) throw refusal('invalid', 'You cannot add yourself.');
      await spendAllowance(parts, userId, 'invitations');
      return db.transaction(tx => sendRequest(tx, userId, otherId, now));
    }),

    route(acceptFriend, ({ userId, params }) =>
      db.transaction(tx => answerRequest(tx, userId, params.id, 'accepted')),
    ),
    route(declineFriend, ({ userId, params }) =>
      db.transaction(tx => answerRequest(tx, userId, params.id, 'declined')),
    ),
    route(cancelFriendRequest, ({ userId, params }) =>
      db.transaction(tx => cancelRequest(tx, userId, params.id)),
    ),

    route(removeFriend, ({ userId, params }) =>
      db.transaction(async tx => {
        if (await endFriendship(tx, userId, params.userId))
          await announce(tx, 'changed', [userId, params.userId]);
      }),
    ),

    route(matchContacts, async ({ userId, body }) => {
      await spendAllowance(parts, userId, 'contactMatches');
      return {
        people: await peopleByEmailDigest(
          db,
          userId,
          body.emailHashes.map(hash => keyedDigest(settings, 'email', hash)),
        ),
      };
    }),
  ];
}
