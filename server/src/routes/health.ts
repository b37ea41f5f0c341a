import { getHealth } from '@amblekin/core/contracts/health';
import type { ServerParts } from '../parts';
import { route } from './route';

export const healthRoutes = ({ db }: ServerParts) => [
  route(getHealth, async () => {
    await db.one('SELECT 1');
  }),
];
