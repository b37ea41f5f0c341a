import type { ServerParts } from '../parts';
import { authRoutes } from './auth';
import { feedbackRoutes } from './feedback';
import { friendRoutes } from './friends';
import { groupRoutes } from './groups';
import { healthRoutes } from './health';
import { inviteRoutes } from './invites';
import { journeyRoutes } from './journeys';
import { liveSessionRoutes } from './liveSessions';
import { meRoutes } from './me';
import { memberRoutes } from './members';
import { noticeRoutes } from './notices';
import { placeRoutes } from './places';
import { rankingRoutes } from './rankings';
import { safetyRoutes } from './safety';
import { shapeRoutes } from './shapes';
import { stepRoutes } from './steps';
import { weekInLinesRoutes } from './weekInLines';

const resources = [
  authRoutes,
  feedbackRoutes,
  friendRoutes,
  groupRoutes,
  healthRoutes,
  inviteRoutes,
  journeyRoutes,
  liveSessionRoutes,
  meRoutes,
  memberRoutes,
  noticeRoutes,
  placeRoutes,
  rankingRoutes,
  safetyRoutes,
  shapeRoutes,
  stepRoutes,
  weekInLinesRoutes,
];

export const allRoutes = (parts: ServerParts) => resources.flatMap(routesOf => routesOf(parts));
