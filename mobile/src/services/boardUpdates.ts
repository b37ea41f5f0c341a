import type { ReplyOf } from '@amblekin/core/contracts/endpoint';
import type { Period } from '@amblekin/core/contracts/fields';
import { getFriends } from '@amblekin/core/contracts/friends';
import { getWalkers, type FriendLive } from '@amblekin/core/contracts/live';
import { getBoard, getStandings, type LiveBoard } from '@amblekin/core/contracts/rankings';
import { withPeople } from '@amblekin/core/rules/boardOrder';
import { SECOND_MS } from '@amblekin/core/rules/days';
import type { Query } from '@tanstack/react-query';
import type { AccountParts } from './accountParts';

// Ranks and a group's progress are the server's to work out. On screen, they reload this soon.
const RELOAD_AFTER_MS = 2 * SECOND_MS;

const entryOf = (
  board: LiveBoard | undefined,
  userId: string,
): Partial<LiveBoard['rows'][number]> | undefined =>
  board?.followsLive
    ? [...board.rows, ...board.unranked].find(row => row.userId === userId)
    : undefined;

// Reloading a board asks for each of its pages again, so a long one waits for a pull.
const isScrolledFar = (query: Query) =>
  ((query.state.data as { pages?: unknown[] } | undefined)?.pages?.length ?? 0) > 4;

function patchWalkers(
  { walkers }: ReplyOf<typeof getWalkers>,
  { userId, displayName, sessionId, walk }: FriendLive,
) {
  const byId = new Map(walkers.map(walker => [walker.userId, walker]));
  byId.set(userId, { userId, displayName, walk, liveSessionId: sessionId });
  return { walkers: [...byId.values()].filter(walker => walker.liveSessionId) };
}

/** Writes what the socket says into every cached board that follows it. Returns its stop. */
export function keepBoardsLive({ connection, device, queries, userId }: AccountParts) {
  const cache = queries.getQueryCache();
  // News that overtakes a reply is applied again once the reply is in.
  const overtaking = new Map<Query, Map<string, FriendLive>>();
  const outdated = new Set<Query>();
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;

  function reloadSoon(query: Query) {
    outdated.add(query);
    reloadTimer ??= setTimeout(() => {
      reloadTimer = undefined;
      void queries.invalidateQueries({ predicate: one => outdated.has(one) });
      outdated.clear();
    }, RELOAD_AFTER_MS);
  }

  function patch(query: Query, data: unknown) {
    const { dataUpdatedAt, isInvalidated, error } = query.state;
    // One fresh row does not make the rest of a stale board fresh.
    query.setState({ data, dataUpdatedAt: isInvalidated || error ? dataUpdatedAt : Date.now() });
  }

  function apply(query: Query, news: FriendLive) {
    const [path, request] = query.queryKey as [string, { query?: { period?: Period } }?];
    const { data } = query.state;
    if (!data) return;

    const before = entryOf(data as LiveBoard, news.userId);
    if (before) {
      const board = withPeople(data as LiveBoard, [news], request?.query?.period ?? 'today');
      patch(query, board);
      const hasMovedGroup =
        path !== getFriends.path && entryOf(board, news.userId)?.distanceM !== before.distanceM;
      if (hasMovedGroup) reloadSoon(query);
    } else if (path === getWalkers.path && news.userId !== userId) {
      patch(query, patchWalkers(data as ReplyOf<typeof getWalkers>, news));
    } else if (path === getStandings.path || (path === getBoard.path && !isScrolledFar(query))) {
      // A walk reports every few seconds, which is more often than ranks need asking for.
      if (!news.walk || query.isStale()) reloadSoon(query);
    }
  }

  connection.onFrame(frame => {
    if (frame.type === 'changed') {
      overtaking.clear();
      void queries.invalidateQueries();
    }
    if (frame.type !== 'friendLive') return;
    for (const query of cache.getAll()) {
      apply(query, frame);
      if (query.state.fetchStatus !== 'fetching') continue;
      overtaking.set(query, new Map(overtaking.get(query)).set(frame.userId, frame));
    }
  });

  cache.subscribe(event => {
    if (event.type !== 'updated' || !['success', 'error'].includes(event.action.type)) return;
    const query = event.query as Query;
    const missed = overtaking.get(query);
    overtaking.delete(query);
    missed?.forEach(news => apply(query, news));
  });

  connection.onOccasion(occasion => {
    if (occasion === 'opened' || occasion === 'reconnected') return queries.invalidateQueries();
    // Nothing announces a friend's midnight, or a stranger passing.
    const predicate = (query: Query) => query.meta?.saved === true && !isScrolledFar(query);
    return (
      occasion === 'minute' && device.shell.isInFront() && queries.invalidateQueries({ predicate })
    );
  });

  return () => clearTimeout(reloadTimer);
}
