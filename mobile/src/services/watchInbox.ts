import { finishedWatchWalk, type FinishedWatchWalk } from '@amblekin/core/contracts/watch';
import { inTurn } from '@amblekin/core/rules/inTurn';
import { z } from 'zod';
import { openSavedState } from '../offline/savedState';
import type { AccountParts } from './accountParts';
import type { WatchWalk } from './walks';

// Far more than a watch holds unconfirmed, and still a small message.
const REMEMBERED_WALKS = 100;

const importable = (walk: FinishedWatchWalk): WatchWalk => ({
  id: walk.walkId,
  isPrivate: walk.isPrivate,
  startedAt: walk.startMs,
  endedAt: walk.endMs,
  pauses: walk.pauses,
  steps: walk.steps,
  distanceM: walk.distanceM,
  healthSaved: walk.healthSaved,
  readings: [...walk.stepCounts, ...walk.fixes.map(({ t, ...fix }) => ({ t, fix }))].sort(
    (a, b) => a.t - b.t,
  ),
});

/** Moves one person's finished watch walks into History, each once. */
export async function openWatchInbox(
  { device: { watch }, walkShelf }: AccountParts,
  owner: string,
  importWalk: (walk: WatchWalk) => Promise<void>,
) {
  const importedIds = await openSavedState(walkShelf, 'fromWatch', z.array(z.string()), []);
  const turn = inTurn();
  let closed = false;

  async function take(walkId: string) {
    const json = await watch.readWalk(owner, walkId);
    await importWalk(importable(finishedWatchWalk.parse(JSON.parse(json))));
    importedIds.setState(ids => [...new Set([walkId, ...ids])].slice(0, REMEMBERED_WALKS), true);
    await importedIds.written();
    await watch.removeWalk(owner, walkId);
  }

  return {
    importedIds,

    /** A walk that cannot be read or stored stays for the next try, and holds up no other. */
    collect: () =>
      turn(async () => {
        for (const walkId of await watch.waitingWalkIds(owner).catch(() => []))
          if (!closed) await take(walkId).catch(() => {});
      }),

    close() {
      closed = true;
      return turn(() => Promise.resolve());
    },
  };
}
