import type { Period } from '@amblekin/core/contracts/fields';
import { getBoard, getStandings, type Scope } from '@amblekin/core/contracts/rankings';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { useServerQuery } from './useServerQuery';

export const useStandings = () => useServerQuery(getStandings, {});

export function useLeaderboard(scope: Scope, period: Period) {
  const { backend, queries, stepReporter } = useAccount();
  const queryKey = [getBoard.path, { scope, period }];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      backend.call(getBoard, {
        params: { scope },
        query: { period, cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    meta: { saved: true },
    subscribed: useIsFocused(),
    // Someone whose count fell between two pages would otherwise show twice.
    select: ({ pages }) => ({
      me: pages[0]?.me,
      rows: [
        ...new Map(
          pages
            .flatMap(page => page.rows)
            .toReversed()
            .map(row => [row.userId, row]),
        ).values(),
      ].reverse(),
    }),
  });

  async function refresh() {
    await stepReporter.refresh();
    // Only the top is in view on a pull, so the pages below it are not asked for again.
    queries.setQueryData<{ pages: unknown[]; pageParams: unknown[] }>(
      queryKey,
      board =>
        board && { pages: board.pages.slice(0, 1), pageParams: board.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    await query.refetch();
  }
  return { query, refresh };
}
