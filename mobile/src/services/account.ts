import { feedback } from '@amblekin/core/contracts/feedback';
import type { User } from '@amblekin/core/contracts/me';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openBoardCache } from '../offline/boardCache';
import { openSavedState } from '../offline/savedState';
import { shelfOf } from '../offline/shelf';
import type { AccountParts, Outing } from './accountParts';
import { keepBoardsLive } from './boardUpdates';
import { createConnection } from './connection';
import { openDeletion } from './deletion';
import type { Dependencies } from './dependencies';
import { startLiveWalk } from './liveWalk';
import { startNotices } from './notices';
import { openOwnSteps } from './ownSteps';
import type { Preferences } from './preferences';
import { openProfile } from './profile';
import { startStepReporter } from './stepReporter';
import { openWalks } from './walks';
import { startWatchRelay } from './watchRelay';

/** Builds everything that belongs to one person. Nothing is sent until its connection opens. */
export async function openAccount(
  dependencies: Dependencies,
  preferences: Preferences,
  user: User,
  onRefused: () => void,
) {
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

  const feedbackDraft = await openSavedState(
    shelf,
    'feedbackDraft',
    z.object({ kind: feedback.shape.kind, text: z.string() }),
    { kind: 'idea', text: '' },
  );
  const ownSteps = await openOwnSteps(parts);
  const stepReporter = await startStepReporter(parts, ownSteps);
  const walks = await openWalks(parts);
  const liveWalk = await startLiveWalk(parts, walks.recorder, ownSteps);
  const watchRelay = await startWatchRelay(parts, { walks, ownSteps, preferences });
  const notices = await startNotices(parts, dependencies.push);
  const stopBoardUpdates = keepBoardsLive(parts);

  return {
    ...parts,
    ownSteps,
    stepReporter,
    walks,
    liveWalk,
    watchRelay,
    feedbackDraft,
    deletion: await openDeletion(parts),
    async close() {
      liveWalk.close();
      notices.close();
      connection.close();
      stopBoardUpdates();
      cache.close();
      await Promise.allSettled([walks.close(), watchRelay.close(), device.notifier.clearAll()]);
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
