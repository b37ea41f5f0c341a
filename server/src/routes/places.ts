import type { ServerParts } from '../parts';
import type { Route } from './route';

export const placeRoutes = (_parts: ServerParts): Route[] => [];
