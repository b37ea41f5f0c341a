import type { ServerParts } from '../parts';

export const rollOverMidnights = (_parts: ServerParts, _now: Date) => Promise.resolve();
