import {
  createGroup,
  deleteGroup,
  discoverGroups,
  getGroup,
  getMyGroups,
  renameGroup,
} from '@amblekin/core/contracts/groups';
import type { ServerParts } from '../parts';
import { lockAsOwner, lockPerson, noSuchGroup } from '../queries/groupAccess';
import { invitationsFor } from '../queries/groupInvitations';
import {
  groupReplyFor,
  groupsOf,
  insertGroup,
  previewOf,
  publicGroupsFor,
  setGroupName,
} from '../queries/groups';
import { viewOf } from '../queries/groupView';
import { insertJourney } from '../queries/journeys';
import { disband } from '../queries/leavingGroups';
import { addMember } from '../queries/members';
import { route } from './route';

export const groupRoutes = ({ db }: ServerParts) => [
  route(getMyGroups, async ({ userId, now }) => {
    const [groups, invitations] = await Promise.all([
      groupsOf(db, userId),
      invitationsFor(db, userId, now),
    ]);
    return { groups, invitations };
  }),

  route(discoverGroups, ({ userId, query }) => publicGroupsFor(db, userId, query)),

  route(createGroup, ({ userId, body, now }) =>
    db.transaction(async tx => {
      await lockPerson(tx, userId);
      const groupId = await insertGroup(tx, userId, body, now);
      await insertJourney(tx, groupId, body.journey, now);
      await addMember(tx, groupId, userId, now);
      return groupReplyFor(tx, groupId, userId);
    }),
  ),

  route(getGroup, async ({ userId, params, query, now }) => {
    const [own] = await groupsOf(db, userId, params.id);
    if (own) return viewOf(db, own, query.period, now);
    const group = await previewOf(db, params.id);
    if (!group?.isPublic) throw noSuchGroup();
    return { isMember: false as const, group, rows: [] as [] };
  }),

  route(renameGroup, ({ userId, params, body }) =>
    db.transaction(async tx => {
      await lockAsOwner(tx, params.id, userId);
      await setGroupName(tx, params.id, body.name);
      return groupReplyFor(tx, params.id, userId);
    }),
  ),

  route(deleteGroup, ({ userId, params }) =>
    db.transaction(async tx => {
      await lockAsOwner(tx, params.id, userId);
      await disband(tx, params.id);
    }),
  ),
];
