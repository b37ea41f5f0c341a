import { startArrivals } from './arrivals';
import type { Dependencies } from './dependencies';
import { startPreferences } from './preferences';
import { startSession } from './session';

export function startServices(dependencies: Dependencies) {
  const preferences = startPreferences(dependencies.device);
  return {
    ...dependencies,
    preferences,
    arrivals: startArrivals(dependencies.device),
    session: startSession(dependencies, preferences),
  };
}

export type AppServices = ReturnType<typeof startServices>;
