import type { Period } from '@amblekin/core/contracts/fields';
import { getFriends } from '@amblekin/core/contracts/friends';
import { useState } from 'react';
import { BoardList } from '../components/boards/BoardList';
import { PeriodChips } from '../components/boards/PeriodChips';
import { Loaded, OfflineNote } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { usePullToRefresh } from '../hooks/steps';
import { useServerQuery } from '../hooks/useServerQuery';

export function FriendsScreen() {
  const [period, setPeriod] = useState<Period>('today');
  const friends = useServerQuery(getFriends, { query: { period } });
  const refresh = usePullToRefresh();
  return (
    <Page title="Friends" ownScroll>
      <OfflineNote query={friends} />
      <PeriodChips chosen={period} onChoose={setPeriod} />
      <Loaded query={friends}>
        {({ rows, unranked }) => <BoardList rows={[...rows, ...unranked]} onRefresh={refresh} />}
      </Loaded>
    </Page>
  );
}
