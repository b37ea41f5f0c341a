import type { Period } from '@amblekin/core/contracts/fields';
import type { Scope, Standing, Standings } from '@amblekin/core/contracts/rankings';
import { inBoardOrder } from '@amblekin/core/rules/boardOrder';
import type { Queryable } from '../database/pool';
import { friendsAndSelf } from './smallBoards';
import { totalsOf } from './totals';

export async function wholeBoard(
  db: Queryable,
  viewerId: string,
  scope: Scope,
  period: Period,
  now: Date,
) {
  const everyone = async () =>
    (await db.rows<{ id: string }>('SELECT id FROM users WHERE public_boards')).map(
      user => user.id,
    );
  const totals = await totalsOf(
    db,
    scope === 'friends' ? await friendsAndSelf(db, viewerId) : await everyone(),
    now,
  );
  const rows = inBoardOrder(
    totals
      .filter(one => one.ranked)
      .map(({ userId, displayName, ...one }) => ({ userId, displayName, ...one[period], rank: 0 })),
  );
  return { rows, me: rows.find(row => row.userId === viewerId) ?? null, nextCursor: null };
}

export async function standingsOf(db: Queryable, viewerId: string, now: Date): Promise<Standings> {
  async function standing(period: Period): Promise<Standing> {
    const friends = await wholeBoard(db, viewerId, 'friends', period, now);
    const world = await wholeBoard(db, viewerId, 'world', period, now);
    const placing = (board: typeof world) => ({
      rank: board.me?.rank ?? null,
      of: board.rows.length,
    });
    return {
      steps: friends.me?.steps ?? 0,
      flagged: friends.me?.flagged ?? false,
      scopes: { friends: placing(friends), world: placing(world) },
    };
  }
  return { today: await standing('today'), sevenDay: await standing('sevenDay') };
}
