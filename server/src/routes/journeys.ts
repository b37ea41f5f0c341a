import type { ServerParts } from '../parts';
import type { Route } from './route';

export const journeyRoutes = (_parts: ServerParts): Route[] => [];
