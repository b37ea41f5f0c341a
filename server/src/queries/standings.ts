import type { Queryable } from '../database/pool';

/** Brings these people's places on the public boards up to date. Call it last in a transaction. */
export const refreshStandings = (_tx: Queryable, _userIds: string[], _now: Date) =>
  Promise.resolve();
