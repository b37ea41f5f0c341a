import { id } from '@amblekin/core/contracts/fields';
import type { BoardRow } from '@amblekin/core/contracts/rankings';
import { refusal } from '@amblekin/core/contracts/refusals';

/** A position in the order of a board. It stays good after the row that stood there has moved. */
export type Mark = Pick<BoardRow, 'steps' | 'updatedAt' | 'userId'>;

const ABOVE_EVERYONE = '999999999_0_00000000-0000-0000-0000-000000000000';

export const cursorOf = ({ steps, updatedAt, userId }: Mark) =>
  `${steps}_${Date.parse(updatedAt)}_${userId}`;

export function markOf(cursor = ABOVE_EVERYONE): Mark {
  const [, steps, updatedMs, rest] = /^(\d{1,9})_(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  const userId = id.safeParse(rest).data;
  if (!userId) throw refusal('invalid', 'cursor: Use the nextCursor of an earlier page');
  return { steps: Number(steps), updatedAt: new Date(Number(updatedMs)).toISOString(), userId };
}

/** Cuts a page from the rows that follow a mark. One row more than the limit shows that there is another. */
export function pageOf(following: BoardRow[], limit: number) {
  const last = following.length > limit ? following[limit - 1] : undefined;
  return { rows: following.slice(0, limit), nextCursor: last ? cursorOf(last) : null };
}
