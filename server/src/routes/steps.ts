import { putSteps } from '@amblekin/core/contracts/steps';
import type { ServerParts } from '../parts';
import { announce } from '../queries/events';
import { standingsOf } from '../queries/rankings';
import { storeSteps } from '../queries/steps';
import { route } from './route';

export const stepRoutes = ({ db }: ServerParts) => [
  route(putSteps, async ({ userId, body, now }) => {
    await db.transaction(async tx => {
      await storeSteps(tx, userId, body, now);
      await announce(tx, 'steps', [userId]);
    });
    return standingsOf(db, userId, now);
  }),
];
