import { deleteMe, exportMe, getMe, getStoredWeek, patchMe } from '@amblekin/core/contracts/me';
import type { ServerParts } from '../parts';
import { closeAccount } from '../queries/deletion';
import { announce, announceToAcquaintances } from '../queries/events';
import { lastDaysOf, recordsOf } from '../queries/ownRecords';
import { removeShapesOf } from '../queries/shapes';
import { refreshStandings } from '../queries/standings';
import { changeProfile, userById } from '../queries/users';
import { route } from './route';

export const meRoutes = ({ db, settings }: ServerParts) => [
  route(getMe, async ({ userId }) => ({ user: await userById(db, userId) })),

  route(patchMe, ({ userId, body, now }) =>
    db.transaction(async tx => {
      const user = await changeProfile(tx, userId, body);
      if (body.shareRouteShape === false) await removeShapesOf(tx, userId);
      if (body.shareRouteShape === false || 'displayName' in body)
        await announceToAcquaintances(tx, userId);
      if ('liveStepTiming' in body || 'timeZone' in body) await announce(tx, 'steps', [userId]);
      if ('publicBoards' in body || 'timeZone' in body) await refreshStandings(tx, [userId], now);
      return { user };
    }),
  ),

  route(getStoredWeek, async ({ userId }) => ({ days: await lastDaysOf(db, userId) })),

  route(exportMe, async ({ userId, now }) => ({
    exportedAt: now.toISOString(),
    user: await userById(db, userId),
    records: await recordsOf(db, userId),
  })),

  route(deleteMe, ({ userId, now }) =>
    db.transaction(tx => closeAccount(tx, settings, userId, now)),
  ),
];
