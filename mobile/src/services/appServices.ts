import type { Dependencies } from './dependencies';
import { startPreferences } from './preferences';
import { startSession } from './session';

export function startServices(dependencies: Dependencies) {
  return {
    ...dependencies,
    preferences: startPreferences(dependencies.device),
    session: startSession(dependencies),
  };
}

export type AppServices = ReturnType<typeof startServices>;
