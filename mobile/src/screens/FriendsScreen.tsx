import type { Period } from '@amblekin/core/contracts/fields';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { BoardList } from '../components/boards/BoardList';
import { NoOneHere } from '../components/boards/NoOneHere';
import { OffTheBoard } from '../components/boards/OffTheBoard';
import { PeriodChips } from '../components/boards/PeriodChips';
import { IconButton } from '../components/common/Buttons';
import { Column } from '../components/common/Layout';
import { Loaded, OfflineNote } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { IncomingRequests, SentRequests } from '../components/friends/FriendRequests';
import { useFriends } from '../hooks/friends';
import { usePullToRefresh } from '../hooks/steps';
import type { ScreenProps } from '../navigation/params';
import { gaps } from '../styles/tokens';

export function FriendsScreen({ navigation }: ScreenProps<'FriendsHome'>) {
  const [period, setPeriod] = useState<Period>('today');
  // Both are kept loaded, so that the toggle is instant and works offline.
  const friends = { today: useFriends('today'), sevenDay: useFriends('sevenDay') }[period];
  return (
    <Page
      title="Friends"
      ownScroll
      action={
        <IconButton
          icon={UserPlus}
          label="Add friend"
          onPress={() => navigation.navigate('AddFriend')}
        />
      }
    >
      <OfflineNote query={friends} />
      <BoardList
        rows={friends.data?.rows ?? []}
        onRefresh={usePullToRefresh()}
        header={
          <Column gap="s" style={{ paddingBottom: gaps.s }}>
            <IncomingRequests requests={friends.data?.incoming ?? []} />
            <PeriodChips chosen={period} onChoose={setPeriod} />
          </Column>
        }
        footer={
          <Loaded query={friends}>
            {({ rows, unranked, outgoing }) => (
              <Column gap="s" style={{ paddingTop: gaps.m }}>
                {rows.length + unranked.length > 1 ? (
                  <OffTheBoard people={unranked} />
                ) : (
                  <NoOneHere />
                )}
                <SentRequests requests={outgoing} />
              </Column>
            )}
          </Loaded>
        }
      />
    </Page>
  );
}
