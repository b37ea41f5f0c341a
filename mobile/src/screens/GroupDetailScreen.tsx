import type { Period } from '@amblekin/core/contracts/fields';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { PeriodChips } from '../components/boards/PeriodChips';
import { ButtonPair, IconButton, PillButton } from '../components/common/Buttons';
import { Loaded } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { Arrival } from '../components/groups/Arrival';
import { FinishedJourneys } from '../components/groups/FinishedJourneys';
import { GroupBoard } from '../components/groups/GroupBoard';
import { InsideGroup } from '../components/groups/InsideGroup';
import { LeaveButton } from '../components/groups/LeaveButton';
import { ProgressPanel } from '../components/groups/ProgressPanel';
import { WeekTile } from '../components/groups/WeekTile';
import { Welcome } from '../components/groups/Welcome';
import { useGroup } from '../hooks/groups';
import { usePullToRefresh } from '../hooks/steps';
import type { ScreenProps } from '../navigation/params';

export function GroupDetailScreen({ navigation, route }: ScreenProps<'GroupDetail'>) {
  const { groupId, justJoined } = route.params;
  const [period, setPeriod] = useState<Period>('today');
  // Both are kept loaded, so that the toggle is instant and works offline.
  const periods = { today: useGroup(groupId), sevenDay: useGroup(groupId, 'sevenDay') };
  const { data } = periods.today;
  return (
    <Page
      // A notice can swap this screen's group for another.
      key={groupId}
      title={data?.group.name ?? 'Group'}
      onRefresh={usePullToRefresh()}
      action={
        data?.isMember && (
          <IconButton
            icon={Settings}
            label="Group settings"
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        )
      }
    >
      <InsideGroup query={periods.today}>
        {view => (
          <>
            {view.group.state === 'completed' && <Arrival group={view.group} />}
            <ProgressPanel view={view} />
            <PeriodChips chosen={period} onChoose={setPeriod} />
            <Loaded query={periods[period]}>
              {board => board.isMember && <GroupBoard view={board} />}
            </Loaded>
            <WeekTile view={view} />
            <ButtonPair>
              <PillButton
                label="Invite"
                onPress={() => navigation.navigate('GroupInvites', { groupId })}
              />
              <LeaveButton group={view.group} />
            </ButtonPair>
            <FinishedJourneys journeys={view.earlierJourneys} />
            {justJoined && <Welcome group={view.group} />}
          </>
        )}
      </InsideGroup>
    </Page>
  );
}
