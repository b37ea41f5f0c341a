import type { ServerParts } from '../parts';
import { dropSilentWalkers } from '../queries/liveSessions';

/** Does whatever is due at `now`, so a repeat, a missed run or a second instance is harmless. */
type Job = (parts: ServerParts, now: Date) => Promise<void>;

export const jobs: Record<string, Job> = {
  dropSilentWalkers: ({ db }, now) => db.transaction(tx => dropSilentWalkers(tx, now)),
};
