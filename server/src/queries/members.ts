import type { Invitee, Member, MembershipChanges } from '@amblekin/core/contracts/members';
import { refusal } from '@amblekin/core/contracts/refusals';
import { GROUP_MAX_MEMBERS, GROUPS_PER_PERSON } from '@amblekin/core/rules/limits';
import type { Queryable } from '../database/pool';
import {
  announceToMembers,
  lockAsMember,
  lockGroup,
  lockPerson,
  noSuchGroup,
  requireMember,
  standingIn,
} from './groupAccess';
import { dropInvitationsTo, openInvitationsOf } from './groupInvitations';
import { advanceGroup, recountContributions } from './groupProgress';
import { friendsOf, isPresent, maySee } from './visibility';

/** Seats a locked person in a locked group, if both limits allow. */
export async function addMember(tx: Queryable, groupId: string, userId: string, now: Date) {
  const counts = await tx.one<{ members: number; groups: number }>(
    `UPDATE groups SET member_count = member_count + 1 WHERE id = $1
     RETURNING member_count AS members, (SELECT count(*) + 1 FROM memberships WHERE user_id = $2) AS groups`,
    [groupId, userId],
  );
  if (counts.members > GROUP_MAX_MEMBERS) throw refusal('group-full');
  if (counts.groups > GROUPS_PER_PERSON) throw refusal('too-many-groups');

  await tx.rows(
    `INSERT INTO memberships (group_id, user_id, role, week_in_lines, joined_at)
     SELECT id, $2, ${roleOf('$2', 'owner_id')}, NOT is_public, $3 FROM groups WHERE id = $1`,
    [groupId, userId, now],
  );
  await recountContributions(tx, groupId, userId);
  await advanceGroup(tx, groupId, now);
  await announceToMembers(tx, groupId);
}

const roleOf = (userId: string, ownerId: string) =>
  `(CASE WHEN ${userId} = ${ownerId} THEN 'owner' ELSE 'member' END)::member_role`;

/** `linkMakerId` is the maker of the link that was followed, if one was. Joining twice changes nothing. */
export async function admit(
  tx: Queryable,
  groupId: string,
  userId: string,
  linkMakerId: string | undefined,
  now: Date,
) {
  await lockPerson(tx, userId);
  await lockGroup(tx, groupId);
  const standing = await standingIn(tx, groupId, userId);
  if (standing?.role) return;
  const invited = await tx.maybe(
    `SELECT 1 FROM ${openInvitationsOf('$2', '$3')} open WHERE group_id = $1`,
    [groupId, userId, now],
  );
  const linked = linkMakerId && (await standingIn(tx, groupId, linkMakerId))?.role;
  if (!standing?.isPublic && !invited && !linked) throw noSuchGroup();
  const removed = await tx.maybe(
    'DELETE FROM group_removals WHERE group_id = $1 AND user_id = $2 RETURNING 1',
    [groupId, userId],
  );
  if (removed && !invited) throw refusal('removed-from-group');

  await addMember(tx, groupId, userId, now);
  await dropInvitationsTo(tx, groupId, userId);
}

export async function changeMembership(
  tx: Queryable,
  groupId: string,
  userId: string,
  { visible, weekInLines }: MembershipChanges,
  now: Date,
) {
  const { isPublic } = await lockAsMember(tx, groupId, userId);
  if (isPublic && visible === false)
    throw refusal('invalid', 'visible: You can hide only in a private group');
  await tx.rows(
    `UPDATE memberships SET visible = coalesce($3, visible), week_in_lines = coalesce($4, week_in_lines)
     WHERE group_id = $1 AND user_id = $2`,
    [groupId, userId, visible, weekInLines],
  );
  if (visible !== undefined) {
    await recountContributions(tx, groupId, userId);
    await advanceGroup(tx, groupId, now);
  }
  await announceToMembers(tx, groupId);
}

export async function setOwner(tx: Queryable, groupId: string, ownerId: string) {
  await tx.rows('UPDATE groups SET owner_id = $2 WHERE id = $1', [groupId, ownerId]);
  await tx.rows(
    `UPDATE memberships SET role = ${roleOf('user_id', '$2')}
     WHERE group_id = $1 AND (role = 'owner' OR user_id = $2)`,
    [groupId, ownerId],
  );
}

export const noSuchMember = () => refusal('not-found', 'That person is not in this group.');

export async function handOver(tx: Queryable, groupId: string, heirId: string) {
  const heir = await tx.maybe(
    `SELECT 1 FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.group_id = $1 AND u.id = $2 AND ${isPresent('u')}`,
    [groupId, heirId],
  );
  if (!heir) throw noSuchMember();
  await setOwner(tx, groupId, heirId);
  await announceToMembers(tx, groupId);
}

/** The owner sees hidden and blocked members too, in order to be able to remove them. */
export async function peopleAround(db: Queryable, groupId: string, userId: string, now: Date) {
  const { isOwner } = await requireMember(db, groupId, userId);
  const invitees = (ids: string) =>
    db.rows<Invitee>(
      `SELECT u.id AS "userId", u.display_name AS "displayName", EXISTS (
         SELECT FROM group_invitations
         WHERE group_id = $1 AND user_id = u.id AND inviter_id = $2 AND expires_at > $3) AS invited
       FROM users u WHERE u.id IN (${ids}) AND ${maySee('$2', 'u')} ORDER BY lower(u.display_name), u.id`,
      [groupId, userId, now],
    );
  const [members, friends, removed] = await Promise.all([
    db.rows<Member>(
      `SELECT u.id AS "userId", u.display_name AS "displayName", m.role, m.visible, m.joined_at AS "joinedAt"
       FROM memberships m JOIN users u ON u.id = m.user_id
       WHERE m.group_id = $1 AND ${isPresent('u')} AND ($3 OR u.id = $2 OR (m.visible AND ${maySee('$2', 'u')}))
       ORDER BY m.role, m.joined_at, u.id`,
      [groupId, userId, isOwner],
    ),
    invitees(friendsOf('$2')),
    isOwner
      ? invitees(
          `SELECT user_id FROM group_removals WHERE group_id = $1 ORDER BY removed_at DESC LIMIT ${GROUP_MAX_MEMBERS}`,
        )
      : [],
  ]);
  const listed = new Set(members.map(member => member.userId));
  return { members, friends: friends.filter(friend => !listed.has(friend.userId)), removed };
}
