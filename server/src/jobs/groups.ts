import type { ServerParts } from '../parts';
import { dropExpiredInvitations } from '../queries/groupInvitations';
import { advanceAllGroups } from '../queries/groupProgress';

export const groupJobs = {
  advanceAllGroups: ({ db }: ServerParts, now: Date) => advanceAllGroups(db, now),
  dropExpiredInvitations: ({ db }: ServerParts, now: Date) => dropExpiredInvitations(db, now),
};
