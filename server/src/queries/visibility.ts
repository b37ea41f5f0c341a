// Who may see whom, as SQL fragments. Arguments are column names or placeholders, never user text.

/** For a row of `users`: neither deleted nor suspended. */
export const isPresent = (user: string) =>
  `(${user}.deleted_at IS NULL AND ${user}.suspended_at IS NULL)`;

/** The ids on the other side of a block, whoever made it. */
export const blockedWith = (userId: string) => `(
  SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${userId}
  UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${userId})`;

/** Whether the viewer may know of this row of `users` at all. */
export const maySee = (viewerId: string, user: string) =>
  `(${isPresent(user)} AND ${user}.id NOT IN ${blockedWith(viewerId)})`;

/** A block ends a friendship, so these never include someone blocked. */
export const friendsOf = (userId: string) => `(
  SELECT addressee_id AS id FROM friendships WHERE requester_id = ${userId} AND status = 'accepted'
  UNION ALL SELECT requester_id FROM friendships WHERE addressee_id = ${userId} AND status = 'accepted')`;

type Side = 'walker' | 'viewer';

/** Friends, and fellow members of a private group in which the walker is visible. */
const circleOf = (userId: string, own: Side, other: Side) => `(
  ${friendsOf(userId)}
  UNION SELECT as_${other}.user_id FROM memberships as_walker
    JOIN groups shared ON shared.id = as_walker.group_id AND NOT shared.is_public
    JOIN memberships as_viewer ON as_viewer.group_id = shared.id
    WHERE as_${own}.user_id = ${userId} AND as_walker.visible AND as_${other}.user_id <> ${userId}
  EXCEPT ${blockedWith(userId)})`;

/** The ids of those who may see this person's walk and join it. */
export const audienceOf = (walkerId: string) => circleOf(walkerId, 'walker', 'viewer');

/** The reverse: the ids of those whose walks this person may see. */
export const watchedBy = (viewerId: string) => circleOf(viewerId, 'viewer', 'walker');

export const LONGEST_SILENCE = `interval '10 minutes'`;

/** For a row of `live_participants`: still in the session, and heard from lately. */
export const isSeated = (seat: string, now: string) =>
  `(${seat}.left_at IS NULL AND ${seat}.heard_at > ${now}::timestamptz - ${LONGEST_SILENCE})`;

/** Whether a seat shows to its walker's audience. Otherwise only partners know of it. */
export const showsWalk = (seat: string, user: string) =>
  `(NOT ${seat}.unlisted AND ${user}.live_step_timing AND ${isPresent(user)})`;

export const isListed = (seat: string, user: string, now: string) =>
  `(${isSeated(seat, now)} AND ${showsWalk(seat, user)})`;
