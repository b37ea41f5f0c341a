import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, nothing, person } from './fields';
import { groupPreview, groupReply, membership, ofGroup } from './groups';
import { invite, inviteCode } from './invites';

/** Gives a link to the group. With `userId` it also puts an invitation on that person's Groups tab. */
export const inviteToGroup = endpoint({
  method: 'post',
  path: '/groups/:id/invites',
  params: ofGroup,
  body: z.object({ userId: id.optional() }),
  reply: invite,
});

/** The owner withdraws everyone's links and invitations; a member, their own. */
export const revokeGroupInvites = endpoint({
  method: 'delete',
  path: '/groups/:id/invites',
  params: ofGroup,
  reply: nothing,
});

export const declineInvitation = endpoint({
  method: 'delete',
  path: '/groups/:id/invites/me',
  params: ofGroup,
  reply: nothing,
});

export const getInvitedGroup = endpoint({
  method: 'get',
  path: '/invites/:code/group',
  params: z.object({ code: inviteCode }),
  reply: z.object({ group: groupPreview, isMember: z.boolean() }),
});

export const joinGroup = endpoint({
  method: 'post',
  path: '/groups/:id/members',
  params: ofGroup,
  body: z.object({ code: inviteCode.optional() }),
  reply: groupReply,
});

const member = person.extend(membership.pick({ role: true, visible: true, joinedAt: true }).shape);
export type Member = z.infer<typeof member>;

const invitee = person.extend({ invited: z.boolean() });
export type Invitee = z.infer<typeof invitee>;

export const getMembers = endpoint({
  method: 'get',
  path: '/groups/:id/members',
  params: ofGroup,
  reply: z.object({
    members: z.array(member),
    /** The caller's friends who are not among `members`. */
    friends: z.array(invitee),
    /** Empty for all but the owner, who alone can invite them back. */
    removed: z.array(invitee),
  }),
});

const membershipChanges = membership.pick({ visible: true, weekInLines: true }).partial();
export type MembershipChanges = z.infer<typeof membershipChanges>;

export const patchMembership = endpoint({
  method: 'patch',
  path: '/groups/:id/members/me',
  params: ofGroup,
  body: membershipChanges,
  reply: groupReply,
});

export const removeMember = endpoint({
  method: 'delete',
  path: '/groups/:id/members/:userId',
  params: ofGroup.extend({ userId: z.union([z.literal('me'), id], 'Expected "me" or an id') }),
  reply: nothing,
});

export const handOverGroup = endpoint({
  method: 'put',
  path: '/groups/:id/owner',
  params: ofGroup,
  body: z.object({ userId: id }),
  reply: groupReply,
});
