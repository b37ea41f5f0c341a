import type { ServerParts } from '../parts';
import { dropExpiredInvitations } from '../queries/groupInvitations';
import { advanceAllGroups } from '../queries/groupProgress';
import { makeDueWeeks } from '../queries/weekInLines';

export const groupJobs = {
  advanceAllGroups: ({ db }: ServerParts, now: Date) => advanceAllGroups(db, now),
  dropExpiredInvitations: ({ db }: ServerParts, now: Date) => dropExpiredInvitations(db, now),
  async makeWeeksInLines({ db }: ServerParts, now: Date) {
    while (await db.transaction(tx => makeDueWeeks(tx, now)));
  },
};
