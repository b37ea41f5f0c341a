import History from 'lucide-react-native/icons/history';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, PillButton } from '../components/common/Buttons';
import { Page } from '../components/common/Page';
import { Partners } from '../components/friends/Partners';
import { LiveRoute, WatchFace } from '../components/walk/LiveRoute';
import { MishapNote } from '../components/walk/MishapNote';
import { PrivateWalkSwitch } from '../components/walk/PrivateWalkSwitch';
import { RecentWalks } from '../components/walk/RecentWalks';
import { AccessNotes, RecordingNotes } from '../components/walk/RecordingNotes';
import { WalkMeter, WatchMeter } from '../components/walk/WalkMeter';
import { WalkNote } from '../components/walk/WalkNote';
import { useAccount } from '../context/AccountContext';
import { useHasPartners } from '../hooks/live';
import type { ScreenProps } from '../navigation/params';

// Above this, a switch that stayed in view would leave no room for anything else.
const LARGE_FONT_SCALE = 1.4;

export function WalkScreen({ navigation }: ScreenProps<'WalkHome'>) {
  const { outing, walks } = useAccount();
  const walkingOn = useStore(outing, walk => walk?.on);
  const isWatchSilent = useStore(outing, walk => walk?.silent);
  const hasPartners = useHasPartners();
  const [isPrivate, setPrivate] = useState(false);
  const hasLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const history = (
    <IconButton icon={History} label="History" onPress={() => navigation.navigate('History')} />
  );

  if (!walkingOn || isWatchSilent) {
    const privacy = <PrivateWalkSwitch on={isPrivate} onChange={setPrivate} />;
    const start = (
      <>
        {!hasLargeText && privacy}
        <PillButton label="Start" onPress={() => walks.recorder.start({ isPrivate })} />
      </>
    );
    return (
      <Page title="Walk" action={history} footer={start}>
        {isWatchSilent && (
          <WalkNote icon={Watch}>
            Your Apple Watch is out of reach. Its walk shows here when it is back.
          </WalkNote>
        )}
        <MishapNote />
        <AccessNotes />
        {hasLargeText && privacy}
        <RecentWalks />
      </Page>
    );
  }

  const onPhone = walkingOn === 'phone';
  const showSummary = (walkId: string) => navigation.navigate('WalkSummary', { walkId });
  return (
    <Page
      title={hasPartners ? 'Walking together' : 'Live walk'}
      action={history}
      footer={onPhone ? <WalkMeter onFinished={showSummary} /> : <WatchMeter />}
    >
      {onPhone && <RecordingNotes />}
      {onPhone ? <LiveRoute /> : <WatchFace />}
      <Partners />
    </Page>
  );
}
