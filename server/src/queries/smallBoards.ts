import type { Period } from '@amblekin/core/contracts/fields';
import type { FriendLive } from '@amblekin/core/contracts/live';
import type { LiveBoard } from '@amblekin/core/contracts/rankings';
import { withPeople } from '@amblekin/core/rules/boardOrder';
import type { Queryable } from '../database/pool';
import { liveRowsOf } from './presence';
import { friendsOf } from './visibility';

const boardOf = (people: FriendLive[], period: Period, followsLive: boolean): LiveBoard =>
  withPeople({ rows: [], unranked: [], followsLive }, people, period);

export async function friendsAndSelf(db: Queryable, userId: string) {
  const friends = await db.rows<{ id: string }>({ name: 'friend-ids', text: friendsOf('$1') }, [
    userId,
  ]);
  return [userId, ...friends.map(friend => friend.id)];
}

/** The board of people who share their walks with the viewer. The caller says who they are. */
export async function privateBoard(db: Queryable, userIds: string[], period: Period, now: Date) {
  return boardOf(await liveRowsOf(db, userIds, now), period, true);
}
