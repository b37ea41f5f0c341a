import type { ServerParts } from '../parts';
import type { PublicPage } from './frame';

export const walkLinkPages = (_parts: ServerParts): PublicPage[] => [];
