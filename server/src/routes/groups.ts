import type { ServerParts } from '../parts';
import type { Route } from './route';

export const groupRoutes = (_parts: ServerParts): Route[] => [];
