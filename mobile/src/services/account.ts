import type { User } from '@amblekin/core/contracts/me';
import { createStore } from 'zustand/vanilla';
import { openBoardCache } from '../offline/boardCache';
import { shelfOf } from '../offline/shelf';
import type { AccountParts, Outing } from './accountParts';
import { keepBoardsLive } from './boardUpdates';
import { createConnection } from './connection';
import type { Dependencies } from './dependencies';
import { startLiveWalk } from './liveWalk';
import { openOwnSteps } from './ownSteps';
import { openProfile } from './profile';
import { startStepReporter } from './stepReporter';
import { openWalks } from './walks';

/** Builds everything that belongs to one person. Nothing is sent until its connection opens. */
export async function openAccount(dependencies: Dependencies, user: User, onRefused: () => void) {
  const { device } = dependencies;
  const shelf = shelfOf(device.storage, `account/${user.id}`);
  const connection = createConnection(dependencies, onRefused);
  const cache = await openBoardCache(shelf);
  const parts: AccountParts = {
    userId: user.id,
    device,
    shelf,
    walkShelf: shelfOf(device.storage, `walks/${user.walksKey}`),
    connection,
    backend: connection.backend,
    queries: cache.queries,
    profile: await openProfile(device, shelf, connection, user),
    outing: createStore<Outing | null>(() => null),
  };

  const ownSteps = await openOwnSteps(parts);
  const stepReporter = await startStepReporter(parts, ownSteps);
  const walks = await openWalks(parts);
  const liveWalk = await startLiveWalk(parts, walks.recorder, ownSteps);
  keepBoardsLive(parts);

  return {
    ...parts,
    ownSteps,
    stepReporter,
    walks,
    liveWalk,
    async close() {
      liveWalk.close();
      connection.close();
      cache.close();
      await walks.close();
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
