import type { ServerParts } from '../parts';
import type { Route } from './route';

export const weekInLinesRoutes = (_parts: ServerParts): Route[] => [];
