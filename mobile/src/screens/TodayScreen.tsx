import type { Period } from '@amblekin/core/contracts/fields';
import { useState } from 'react';
import { OutWalking } from '../components/boards/OutWalking';
import { OwnStepsPanel } from '../components/boards/OwnStepsPanel';
import { PeriodChips } from '../components/boards/PeriodChips';
import { RanksPanel } from '../components/boards/RanksPanel';
import { StepAccessPanel } from '../components/boards/StepAccessPanel';
import { TextButton } from '../components/common/Buttons';
import { Loaded, OfflineNote } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { useMe } from '../context/AccountContext';
import { useStandings } from '../hooks/rankings';
import { usePullToRefresh } from '../hooks/steps';
import type { ScreenProps } from '../navigation/params';

export function TodayScreen({ navigation }: ScreenProps<'TodayHome'>) {
  const [period, setPeriod] = useState<Period>('today');
  const { homeCountry } = useMe();
  const standings = useStandings();
  return (
    <Page title="Today" onRefresh={usePullToRefresh()}>
      <OfflineNote query={standings} />
      <PeriodChips chosen={period} onChoose={setPeriod} />
      <StepAccessPanel />
      <OwnStepsPanel period={period} />
      <OutWalking />
      <Loaded query={standings}>
        {data => (
          <RanksPanel
            standing={data[period]}
            onOpen={scope => navigation.navigate('Leaderboard', { scope, period })}
          />
        )}
      </Loaded>
      {!homeCountry && standings.data && (
        <TextButton
          label="Set your home area for local ranks"
          onPress={() => navigation.navigate('You', { screen: 'HomeArea', initial: false })}
        />
      )}
    </Page>
  );
}
