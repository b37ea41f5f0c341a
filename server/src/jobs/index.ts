import type { ServerParts } from '../parts';
import { clearExpired } from '../queries/expiry';
import { dropSilentWalkers } from '../queries/liveSessions';
import { eraseClosedAccounts, revokeAppleTokens } from './accounts';
import { groupJobs } from './groups';
import { rollOverMidnights } from './midnight';
import { pushDueNotices } from './pushNotices';

/** Does whatever is due at `now`, so a repeat, a missed run or a second instance is harmless. */
type Job = (parts: ServerParts, now: Date) => Promise<void>;

export const jobs: Record<string, Job> = {
  dropSilentWalkers: ({ db }, now) => db.transaction(tx => dropSilentWalkers(tx, now)),
  rollOverMidnights,
  ...groupJobs,
  eraseClosedAccounts,
  revokeAppleTokens,
  pushDueNotices,
  clearExpired: ({ db }, now) => clearExpired(db, now),
};
