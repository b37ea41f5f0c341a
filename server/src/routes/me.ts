import { getMe, patchMe } from '@amblekin/core/contracts/me';
import type { ServerParts } from '../parts';
import { changeProfile, userById } from '../queries/users';
import { route } from './route';

export const meRoutes = ({ db }: ServerParts) => [
  route(getMe, async ({ userId }) => ({ user: await userById(db, userId) })),
  route(patchMe, async ({ userId, body }) => ({ user: await changeProfile(db, userId, body) })),
];
