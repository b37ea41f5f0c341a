import type { ServerParts } from '../parts';
import { authRoutes } from './auth';
import { friendRoutes } from './friends';
import { healthRoutes } from './health';
import { liveSessionRoutes } from './liveSessions';
import { meRoutes } from './me';
import { rankingRoutes } from './rankings';
import { stepRoutes } from './steps';

const resources = [
  authRoutes,
  friendRoutes,
  healthRoutes,
  liveSessionRoutes,
  meRoutes,
  rankingRoutes,
  stepRoutes,
];

export const allRoutes = (parts: ServerParts) => resources.flatMap(routesOf => routesOf(parts));
