import { getWalkers, startLiveSession } from '@amblekin/core/contracts/live';
import type { ServerParts } from '../parts';
import { insertLiveSession } from '../queries/liveSessions';
import { walkersSeenBy } from '../queries/liveSteps';
import { liveRowsOf } from '../queries/presence';
import { route } from './route';

export const liveSessionRoutes = ({ db }: ServerParts) => [
  route(startLiveSession, ({ userId, now }) => insertLiveSession(db, userId, now)),
  route(getWalkers, async ({ userId, now }) => {
    const rows = await liveRowsOf(db, await walkersSeenBy(db, userId, now), now);
    return {
      walkers: rows.map(row => ({
        userId: row.userId,
        displayName: row.displayName,
        walk: row.walk,
        liveSessionId: row.sessionId,
      })),
    };
  }),
];
