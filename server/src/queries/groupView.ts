import type { Period } from '@amblekin/core/contracts/fields';
import type { Group, GroupView } from '@amblekin/core/contracts/groups';
import type { LiveBoard } from '@amblekin/core/contracts/rankings';
import { withPeople } from '@amblekin/core/rules/boardOrder';
import { finishDate, journeyLengthM } from '@amblekin/core/rules/journey';
import type { Queryable } from '../database/pool';
import { noSuchGroup } from './groupAccess';
import { paceOf } from './groupProgress';
import { earlierJourneysOf } from './journeys';
import { liveRow } from './presence';
import { privateBoard } from './smallBoards';
import { totalsOf } from './totals';
import { blockedWith } from './visibility';
import { latestWeekOf } from './weekInLines';

/** Strangers see no presence, no implausible day, and no date, which hints at where someone is. */
async function publicBoard(
  db: Queryable,
  viewerId: string,
  userIds: string[],
  period: Period,
  now: Date,
) {
  const totals = await totalsOf(db, userIds, now, true);
  const shown = totals.filter(one => !(period === 'today' && one.today.flagged));
  const board = withPeople<LiveBoard>(
    { rows: [], unranked: [], followsLive: false },
    shown.map(one => liveRow(one)),
    period,
  );
  return {
    ...board,
    rows: board.rows.map(({ date, flagged, ...row }) => row),
    ownDayLeftOut: totals.some(one => one.userId === viewerId && one[period].flagged),
  };
}

async function boardOf(db: Queryable, group: Group, period: Period, now: Date) {
  const viewerId = group.membership.userId;
  const members = await db.rows<{ id: string }>(
    {
      name: 'members-on-board',
      text: `SELECT user_id AS id FROM memberships
             WHERE group_id = $1 AND visible AND user_id NOT IN ${blockedWith('$2')}`,
    },
    [group.id, viewerId],
  );
  const userIds = members.map(member => member.id);
  if (group.isPublic) return publicBoard(db, viewerId, userIds, period, now);
  return { ...(await privateBoard(db, userIds, period, now)), ownDayLeftOut: false };
}

/** All that the group's screen shows to one of its members. */
export async function viewOf(
  db: Queryable,
  group: Group,
  period: Period,
  now: Date,
): Promise<GroupView> {
  const [board, pace, earlierJourneys, latestWeek] = await Promise.all([
    boardOf(db, group, period, now),
    paceOf(db, group.id, now),
    earlierJourneysOf(db, group.id),
    latestWeekOf(db, group.id, group.membership.userId),
  ]);
  if (!pace) throw noSuchGroup();
  const remainingM = journeyLengthM(group.journey.stops) - group.progressM;
  return {
    isMember: true,
    group,
    ...board,
    dailyM: pace.dailyM,
    estimatedFinish: remainingM > 0 ? finishDate(remainingM, pace.dailyM, pace.today) : null,
    earlierJourneys,
    latestWeek,
  };
}
