import type { ServerParts } from '../parts';
import type { Route } from './route';

export const shapeRoutes = (_parts: ServerParts): Route[] => [];
