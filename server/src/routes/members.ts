import {
  declineInvitation,
  getInvitedGroup,
  getMembers,
  handOverGroup,
  inviteToGroup,
  joinGroup,
  patchMembership,
  removeMember,
  revokeGroupInvites,
} from '@amblekin/core/contracts/members';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { ServerParts } from '../parts';
import { spendAllowance } from '../queries/allowances';
import { lockAsMember, lockAsOwner, noSuchGroup, standingIn } from '../queries/groupAccess';
import { dropInvitationsTo, invitePerson, withdrawInvites } from '../queries/groupInvitations';
import { groupReplyFor, previewOf } from '../queries/groups';
import { makeInvite, openInvite } from '../queries/invites';
import { expel, leaveGroup } from '../queries/leavingGroups';
import { admit, changeMembership, handOver, peopleAround } from '../queries/members';
import { route } from './route';

export function memberRoutes(parts: ServerParts) {
  const { db } = parts;
  return [
    route(inviteToGroup, async ({ userId, params, body: { userId: guestId }, now }) => {
      if (guestId) await spendAllowance(parts, userId, 'invitations');
      return db.transaction(async tx => {
        const { isOwner } = await lockAsMember(tx, params.id, userId);
        if (guestId)
          await invitePerson(tx, params.id, { inviterId: userId, isOwner }, guestId, now);
        return makeInvite({ ...parts, db: tx }, userId, params.id, now);
      });
    }),

    route(revokeGroupInvites, ({ userId, params }) =>
      db.transaction(async tx => {
        const { isOwner } = await lockAsMember(tx, params.id, userId);
        await withdrawInvites(tx, params.id, isOwner ? undefined : userId);
      }),
    ),

    route(declineInvitation, ({ userId, params }) =>
      db.transaction(tx => dropInvitationsTo(tx, params.id, userId)),
    ),

    route(getInvitedGroup, async ({ userId, params, now }) => {
      const { groupId } = await openInvite(parts, userId, params.code, now);
      const group = groupId && (await previewOf(db, groupId));
      if (!group) throw noSuchGroup();
      return { group, isMember: Boolean((await standingIn(db, group.id, userId))?.role) };
    }),

    route(joinGroup, async ({ userId, params, body, now }) => {
      const link = body.code ? await openInvite(parts, userId, body.code, now) : undefined;
      if (link && link.groupId !== params.id) throw refusal('invite-unknown');
      return db.transaction(async tx => {
        await admit(tx, params.id, userId, link?.from.userId, now);
        return groupReplyFor(tx, params.id, userId);
      });
    }),

    route(getMembers, ({ userId, params, now }) => peopleAround(db, params.id, userId, now)),

    route(patchMembership, ({ userId, params, body, now }) =>
      db.transaction(async tx => {
        await changeMembership(tx, params.id, userId, body, now);
        return groupReplyFor(tx, params.id, userId);
      }),
    ),

    route(removeMember, ({ userId, params, now }) =>
      db.transaction(async tx => {
        if (['me', userId].includes(params.userId)) {
          await lockAsMember(tx, params.id, userId);
          await leaveGroup(tx, params.id, userId, now);
        } else {
          await lockAsOwner(tx, params.id, userId);
          await expel(tx, params.id, params.userId, now);
        }
      }),
    ),

    route(handOverGroup, ({ userId, params, body }) =>
      db.transaction(async tx => {
        await lockAsOwner(tx, params.id, userId);
        await handOver(tx, params.id, body.userId);
        return groupReplyFor(tx, params.id, userId);
      }),
    ),
  ];
}
