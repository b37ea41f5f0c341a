import {
  watchContext,
  type FinishedWatchWalk,
  type WatchContext,
  type WatchProgress,
} from '@amblekin/core/contracts/watch';
import type { WatchLink } from '../../../mobile/src/device/watch';
import { keptStore } from './hardware';
import { legs } from './legs';
import { signal } from './signal';

interface Radio {
  inReach: boolean;
  /** What the phone last said, and what the watch last heard. */
  said: WatchContext;
  heard: WatchContext;
  outbox: FinishedWatchWalk[];
  inbox: FinishedWatchWalk[];
  erasedAtMs: Record<string, number>;
}

const state = keptStore<Radio>('watchLink', {
  inReach: true,
  said: { account: null },
  heard: { account: null },
  outbox: [],
  inbox: [],
  erasedAtMs: {},
});
const progressed = signal<[string]>();
const walkArrived = signal();

const inboxOf = (owner: string) => state.getState().inbox.filter(walk => walk.owner === owner);
const inboxWithout = (walkId: string) =>
  state.getState().inbox.filter(walk => walk.walkId !== walkId);

function deliver(walk: FinishedWatchWalk) {
  state.setState({ inbox: [...inboxWithout(walk.walkId), walk] });
  walkArrived.emit();
}

/** In reach, the watch hears the phone, drops what is confirmed and sends what is not there yet. */
function exchange(change: Partial<Radio>) {
  state.setState(change);
  const { inReach, said, outbox, inbox, erasedAtMs } = state.getState();
  if (!inReach) return;
  const owed = outbox.filter(
    walk =>
      !said.account?.importedWalkIds.includes(walk.walkId) &&
      walk.startMs > (erasedAtMs[walk.owner] ?? 0),
  );
  state.setState({ heard: said, outbox: owed });
  for (const walk of owed)
    if (walk.owner === said.account?.owner && !inbox.some(({ walkId }) => walkId === walk.walkId))
      deliver(walk);
}

/** The watch's end of the stand-in for Watch Connectivity. */
export const radio = {
  state,
  deliver,
  setInReach: (inReach: boolean) => exchange({ inReach }),
  sendWalk: (walk: FinishedWatchWalk) => exchange({ outbox: [...state.getState().outbox, walk] }),
  sendProgress(progress: WatchProgress) {
    if (state.getState().inReach) progressed.emit(JSON.stringify(progress));
  },
};

/** The phone's end. */
export const watchLink: WatchLink = {
  shareContext: json => exchange({ said: watchContext.parse(JSON.parse(json)) }),
  onProgress: progressed.listen,
  onWalkArrived: walkArrived.listen,
  waitingWalkIds: owner => Promise.resolve(inboxOf(owner).map(walk => walk.walkId)),
  readWalk: (owner, walkId) =>
    Promise.resolve(JSON.stringify(inboxOf(owner).find(walk => walk.walkId === walkId))),
  removeWalk: (_owner, walkId) =>
    Promise.resolve(void state.setState({ inbox: inboxWithout(walkId) })),
  eraseWalks(owner) {
    const { inbox, erasedAtMs } = state.getState();
    exchange({
      inbox: inbox.filter(walk => walk.owner !== owner),
      erasedAtMs: { ...erasedAtMs, [owner]: legs.sensorClock.now() },
    });
    return Promise.resolve();
  },
};
