import type { Period } from '../contracts/fields';
import type { FriendLive } from '../contracts/live';
import type { LiveBoard } from '../contracts/rankings';

interface Sortable {
  userId: string;
  steps: number;
  updatedAt: string;
  rank: number;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Most steps first, then the earlier update, then the id. A row that keeps its rank is not copied. */
export function inBoardOrder<Row extends Sortable>(rows: Row[]): Row[] {
  return [...rows]
    .sort(
      (a, b) =>
        b.steps - a.steps || compare(a.updatedAt, b.updatedAt) || compare(a.userId, b.userId),
    )
    .map((row, index) => (row.rank === index + 1 ? row : { ...row, rank: index + 1 }));
}

/** The board with these people's rows put in, or replaced. */
export function withPeople<Board extends LiveBoard>(
  board: Board,
  people: FriendLive[],
  period: Period,
): Board {
  const incoming = new Set(people.map(person => person.userId));
  const rows = board.rows.filter(row => !incoming.has(row.userId));
  const unranked = board.unranked.filter(row => !incoming.has(row.userId));
  for (const person of people) {
    const { userId, displayName, date, hourly, walk } = person;
    const { steps, distanceM, updatedAt, flagged } = period === 'today' ? person : person.sevenDay;
    const who = { userId, displayName, walk, liveSessionId: person.sessionId };
    if (person.ranked)
      rows.push({ ...who, rank: 0, date, hourly, steps, distanceM, updatedAt, flagged });
    else unranked.push(who);
  }
  unranked.sort((a, b) => a.displayName.localeCompare(b.displayName));
  return { ...board, rows: inBoardOrder(rows), unranked };
}
