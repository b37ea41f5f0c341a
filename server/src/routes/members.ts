import type { ServerParts } from '../parts';
import type { Route } from './route';

export const memberRoutes = (_parts: ServerParts): Route[] => [];
