import { getInvite, makeFriendInvite, revokeFriendInvites } from '@amblekin/core/contracts/invites';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { ServerParts } from '../parts';
import { makeInvite, openInvite, revokeFriendInvitesOf } from '../queries/invites';
import { route } from './route';

export const inviteRoutes = (parts: ServerParts) => [
  route(makeFriendInvite, ({ userId, now }) => makeInvite(parts, userId, null, now)),
  route(revokeFriendInvites, ({ userId }) => revokeFriendInvitesOf(parts.db, userId)),
  route(getInvite, async ({ userId, params, now }) => {
    const invite = await openInvite(parts, userId, params.code, now);
    if (invite.from.userId === userId) throw refusal('invite-own');
    return invite;
  }),
];
