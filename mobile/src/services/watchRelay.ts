import type { AccountParts } from './accountParts';
import type { OwnSteps } from './ownSteps';
import type { Preferences } from './preferences';
import type { openWalks } from './walks';

export const startWatchRelay = (
  _parts: AccountParts,
  _uses: {
    walks: Awaited<ReturnType<typeof openWalks>>;
    ownSteps: OwnSteps;
    preferences: Preferences;
  },
) => Promise.resolve({ close: () => Promise.resolve() });
