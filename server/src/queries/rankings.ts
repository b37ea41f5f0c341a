import type { CheckedRequestOf, ReplyOf } from '@amblekin/core/contracts/endpoint';
import type { Period } from '@amblekin/core/contracts/fields';
import type { getBoard, Standings } from '@amblekin/core/contracts/rankings';
import { refusal } from '@amblekin/core/contracts/refusals';
import { inBoardOrder } from '@amblekin/core/rules/boardOrder';
import type { Queryable } from '../database/pool';
import { markOf, pageOf, type Mark } from './boardCursor';
import { friendPlacingsOf } from './friendPlacings';
import { publicRowsAfter, publicStandingsOf } from './publicBoards';
import { friendsAndSelf, privateBoard } from './smallBoards';

/** What Today shows each of these people, by their id. */
export async function standingsOf(db: Queryable, viewerIds: string[], now: Date) {
  const [amongFriends, viewers] = await Promise.all([
    friendPlacingsOf(db, viewerIds, now),
    publicStandingsOf(db, viewerIds, now),
  ]);
  return new Map<string, Standings>(
    viewers.map(({ viewerId, standings: inPublic }) => {
      const standing = (period: Period) => ({
        ...inPublic[period],
        scopes: { friends: amongFriends(viewerId, period), ...inPublic[period].scopes },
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
