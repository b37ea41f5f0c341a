import { getStandings, scope } from '@amblekin/core/contracts/rankings';
import type { WatchContext } from '@amblekin/core/contracts/watch';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import { queryFor } from '../lib/queries';
import type { AccountParts } from './accountParts';
import type { OwnSteps } from './ownSteps';
import type { Preferences } from './preferences';
import type { openWalks } from './walks';
import { openWatchInbox } from './watchInbox';
import { followWatchWalk } from './watchOuting';

interface Uses {
  walks: Awaited<ReturnType<typeof openWalks>>;
  ownSteps: OwnSteps;
  preferences: Preferences;
}

/** Keeps the watch told of one account, and takes that account's walks from it. */
export async function startWatchRelay(parts: AccountParts, { walks, ownSteps, preferences }: Uses) {
  const { device, backend, queries, outing, connection } = parts;
  const owner = parts.profile.state.getState().walksKey;
  const inbox = await openWatchInbox(parts, owner, walks.importWalk);
  const send = (context: WatchContext) => device.watch.shareContext(JSON.stringify(context));
  let lastNews = '';
  let closed = false;

  function share() {
    const nowMs = device.clock.now();
    const walk = outing.getState();
    const { access, date, today: steps } = ownSteps.state.getState();
    const hasSteps = access === 'hasSteps';
    const standings = queries.getQueryState(queryFor(backend, getStandings, {}).queryKey);
    const account = {
      owner,
      units: preferences.state.getState().units,
      today: hasSteps && steps !== null ? { date, steps } : null,
      ranks: scope.options.flatMap(name => {
        const place = standings?.data?.today.scopes[name];
        return hasSteps && place?.rank ? [{ scope: name, rank: place.rank, of: place.of }] : [];
      }),
      rankedAtMs: standings?.dataUpdatedAt ?? 0,
      phoneWalkingAtMs: walk?.on === 'phone' ? nowMs : null,
      importedWalkIds: inbox.importedIds.getState(),
    };

    // Each context wakes the watch, so what changes every second of a walk is news once a minute.
    const everySecond = walk && { today: Math.floor(nowMs / MINUTE_MS), phoneWalkingAtMs: walk.on };
    const news = JSON.stringify({ ...account, ...everySecond });
    if (closed || news === lastNews) return;
    lastNews = news;
    send({ account });
  }

  function catchUp() {
    share();
    return inbox.collect();
  }

  const stops = [
    followWatchWalk(parts, owner, inbox.importedIds),
    device.watch.onWalkArrived(() => void inbox.collect()),
    queries.getQueryCache().subscribe(share),
    ...[outing, ownSteps.state, preferences.state, inbox.importedIds].map(store =>
      store.subscribe(share),
    ),
  ];
  connection.onOccasion(catchUp);
  void catchUp();

  return {
    eraseWalks: () => device.watch.eraseWalks(owner),

    /** Clears the watch. Walks that it has not delivered wait for this person to sign in again. */
    close() {
      closed = true;
      stops.forEach(stop => stop());
      send({ account: null });
      return inbox.close();
    },
  };
}
