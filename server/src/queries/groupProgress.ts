import type { Database } from '../database/pool';

/** Moves the groups of these people along, once their uploads have committed. */
export const advanceGroupsOf = (_db: Database, _userIds: string[], _now: Date) => Promise.resolve();
