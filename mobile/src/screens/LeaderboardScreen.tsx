import { BoardLine } from '../components/boards/BoardLine';
import { BoardList } from '../components/boards/BoardList';
import { NoOneHere } from '../components/boards/NoOneHere';
import { PeriodChips } from '../components/boards/PeriodChips';
import { scopeName } from '../components/boards/scopes';
import { TextButton } from '../components/common/Buttons';
import { Loaded, OfflineNote, Waiting } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { Words } from '../components/common/Words';
import { useMe } from '../context/AccountContext';
import { useLeaderboard } from '../hooks/rankings';
import type { ScreenProps } from '../navigation/params';

export function LeaderboardScreen({ navigation, route }: ScreenProps<'Leaderboard'>) {
  const { scope, period } = route.params;
  const me = useMe();
  const { query, refresh } = useLeaderboard(scope, period);
  const own = query.data?.me;
  const absence =
    scope !== 'friends' && !me.publicBoards
      ? 'You’re not on this board: Public boards is off.'
      : 'You’re not on this board right now.';

  function loadMore() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Page
      title={scopeName(scope, me) ?? 'Leaderboard'}
      ownScroll
      footer={
        query.data &&
        (own ? (
          <BoardLine row={own} />
        ) : (
          <Words kind="supporting" centred>
            {absence}
          </Words>
        ))
      }
    >
      <OfflineNote query={query} />
      <PeriodChips chosen={period} onChoose={chosen => navigation.setParams({ period: chosen })} />
      <Loaded query={query}>
        {({ rows }) => (
          <BoardList
            key={period}
            rows={rows.some(row => row.userId !== me.id) ? rows : []}
            onRefresh={refresh}
            onEnd={loadMore}
            footer={
              <>
                {rows.every(row => row.userId === me.id) && <NoOneHere />}
                {query.isFetchingNextPage && <Waiting />}
                {query.isFetchNextPageError && (
                  <TextButton
                    label="Load more"
                    onPress={() => query.fetchNextPage({ throwOnError: true })}
                  />
                )}
              </>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
