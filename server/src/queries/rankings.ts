import type { CheckedRequestOf, ReplyOf } from '@amblekin/core/contracts/endpoint';
import type { Period } from '@amblekin/core/contracts/fields';
import type { FriendLive } from '@amblekin/core/contracts/live';
import type { getBoard, LiveBoard, Standings } from '@amblekin/core/contracts/rankings';
import { refusal } from '@amblekin/core/contracts/refusals';
import { inBoardOrder, withPeople } from '@amblekin/core/rules/boardOrder';
import type { Queryable } from '../database/pool';
import { markOf, pageOf, type Mark } from './boardCursor';
import { liveRowsOf } from './presence';
import { publicRowsAfter, publicStandingsOf } from './publicBoards';
import { friendsAndSelf, privateBoard } from './smallBoards';
import { idsIn } from './totals';
import { friendsOf } from './visibility';

const CIRCLES = {
  name: 'friend-circles',
  text: `SELECT viewer.id, to_json(ARRAY ${friendsOf('viewer.id')} || viewer.id) AS "userIds"
         FROM unnest(${idsIn('$1')}) viewer (id)`,
};

/** For each viewer, the people on their Friends tab, with walks under way counted as they are there. */
async function circlesOf(db: Queryable, viewerIds: string[], now: Date) {
  const circles = await db.rows<{ id: string; userIds: string[] }>(CIRCLES, [viewerIds]);
  const everyone = await liveRowsOf(
    db,
    circles.flatMap(circle => circle.userIds),
    now,
  );
  const byId = new Map(everyone.map(person => [person.userId, person]));
  return new Map(
    circles.map(({ id, userIds }) => [id, userIds.flatMap(userId => byId.get(userId) ?? [])]),
  );
}

function placingAmong(circle: FriendLive[], viewerId: string, period: Period) {
  const { rows } = withPeople<LiveBoard>(
    { rows: [], unranked: [], followsLive: true },
    circle,
    period,
  );
  return { rank: rows.find(row => row.userId === viewerId)?.rank ?? null, of: rows.length };
}

/** What Today shows each of these people, by their id. */
export async function standingsOf(db: Queryable, viewerIds: string[], now: Date) {
  const [circles, viewers] = await Promise.all([
    circlesOf(db, viewerIds, now),
    publicStandingsOf(db, viewerIds, now),
  ]);
  return new Map<string, Standings>(
    viewers.map(({ viewerId, standings: inPublic }) => {
      const standing = (period: Period) => ({
        ...inPublic[period],
        scopes: {
          friends: placingAmong(circles.get(viewerId) ?? [], viewerId, period),
          ...inPublic[period].scopes,
        },
      });
      return [viewerId, { today: standing('today'), sevenDay: standing('sevenDay') }];
    }),
  );
}

/** One person's share of `standingsOf`. It is missing only if their account was erased meanwhile. */
export function ownStandings(all: Map<string, Standings>, viewerId: string) {
  const own = all.get(viewerId);
  if (!own) throw refusal('signed-out');
  return own;
}

async function friendRowsAfter(
  db: Queryable,
  viewerId: string,
  { period, mark }: { period: Period; mark: Mark },
  now: Date,
) {
  const board = await privateBoard(db, await friendsAndSelf(db, viewerId), period, now);
  const rows = board.rows.map(({ walk, liveSessionId, distanceM, ...row }) => row);
  // The sort is stable, so the mark lands just after the row that it was taken from.
  const passed = inBoardOrder([...rows, { ...mark, rank: 0 }]).findIndex(
    row => !('displayName' in row),
  );
  return { me: rows.find(row => row.userId === viewerId) ?? null, following: rows.slice(passed) };
}

export async function boardPage(
  db: Queryable,
  viewerId: string,
  { params: { scope }, query: { period, limit, cursor } }: CheckedRequestOf<typeof getBoard>,
  now: Date,
): Promise<ReplyOf<typeof getBoard>> {
  const mark = markOf(cursor);
  const board =
    scope === 'friends'
      ? await friendRowsAfter(db, viewerId, { period, mark }, now)
      : await publicRowsAfter(db, viewerId, { scope, period, mark, count: limit + 1 }, now);
  if (!board) throw refusal('not-found', `Your home area has no ${scope}. You can set it in You.`);
  return { ...pageOf(board.following, limit), me: board.me };
}
