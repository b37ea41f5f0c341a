import type { ReplyOf } from '@amblekin/core/contracts/endpoint';
import type { Period } from '@amblekin/core/contracts/fields';
import { getWalkers, type FriendLive } from '@amblekin/core/contracts/live';
import { getBoard, getStandings, type LiveBoard } from '@amblekin/core/contracts/rankings';
import { withPeople } from '@amblekin/core/rules/boardOrder';
import type { Query } from '@tanstack/react-query';
import type { AccountParts } from './accountParts';

const isOn = (board: LiveBoard, userId: string) =>
  [...board.rows, ...board.unranked].some(row => row.userId === userId);

function patchWalkers(
  { walkers }: ReplyOf<typeof getWalkers>,
  { userId, displayName, sessionId, walk }: FriendLive,
) {
  const byId = new Map(walkers.map(walker => [walker.userId, walker]));
  byId.set(userId, { userId, displayName, walk, liveSessionId: sessionId });
  return { walkers: [...byId.values()].filter(walker => walker.liveSessionId) };
}

/** Writes what the socket says into every cached board that follows it. */
export function keepBoardsLive({ connection, queries, userId }: AccountParts) {
  // News that overtakes a reply is applied again once the reply is in.
  const overtaking = new WeakMap<Query, Map<string, FriendLive>>();

  function apply(query: Query, news: FriendLive) {
    const [path, request] = query.queryKey as [string, { query?: { period?: Period } }?];
    const { data, dataUpdatedAt, isInvalidated, error } = query.state;
    const board = data as LiveBoard | undefined;
    let patched = data;
    if (board?.followsLive && isOn(board, news.userId))
      patched = withPeople(board, [news], request?.query?.period ?? 'today');
    if (data && path === getWalkers.path && news.userId !== userId)
      patched = patchWalkers(data as ReplyOf<typeof getWalkers>, news);
    // One fresh row does not make the rest of a stale board fresh.
    const isFresh = !isInvalidated && !error;
    if (patched !== data)
      query.setState({ data: patched, dataUpdatedAt: isFresh ? Date.now() : dataUpdatedAt });
  }

  connection.onFrame(frame => {
    if (frame.type === 'changed') void queries.invalidateQueries();
    if (frame.type !== 'friendLive') return;
    for (const query of queries.getQueryCache().getAll()) {
      apply(query, frame);
      if (query.state.fetchStatus === 'fetching')
        overtaking.set(
          query,
          (overtaking.get(query) ?? new Map<string, FriendLive>()).set(frame.userId, frame),
        );
      const showsRanks =
        query.queryKey[0] === getStandings.path || query.queryKey[0] === getBoard.path;
      if (showsRanks && frame.userId !== userId) query.invalidate();
    }
  });

  queries.getQueryCache().subscribe(event => {
    if (
      event.type !== 'updated' ||
      (event.action.type !== 'success' && event.action.type !== 'error')
    )
      return;
    const query = event.query as Query;
    const missed = overtaking.get(query);
    overtaking.delete(query);
    missed?.forEach(news => apply(query, news));
  });

  connection.onOccasion(
    occasion =>
      (occasion === 'opened' || occasion === 'reconnected') && queries.invalidateQueries(),
  );
}
