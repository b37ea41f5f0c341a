import { drawRoute } from '@amblekin/core/rules/routeArt';
import { useStore } from 'zustand';
import { PillButton } from '../components/common/Buttons';
import { Figures } from '../components/common/Figures';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { Panel } from '../components/common/Panel';
import { Words } from '../components/common/Words';
import { Partners } from '../components/friends/Partners';
import { ShapeDrawing } from '../components/walk/ShapeDrawing';
import { useAccount } from '../context/AccountContext';
import { useUnits } from '../context/ServicesContext';
import { useHasPartners } from '../hooks/live';
import type { ScreenProps } from '../navigation/params';
import { useLook } from '../styles/look';
import { countLabel, distanceLabel, paceLabel, timerLabel } from '../utils/labels';

export function WalkScreen({ navigation }: ScreenProps<'WalkHome'>) {
  const { recorder } = useAccount().walks;
  const [walk, units, tones, hasPartners] = [
    useStore(recorder.state),
    useUnits(),
    useLook(),
    useHasPartners(),
  ];

  async function finish() {
    const walkId = await recorder.finish();
    if (walkId) navigation.navigate('WalkSummary', { walkId });
  }

  if (!walk) {
    return (
      <Page
        title="Walk"
        footer={<PillButton label="Start" onPress={() => recorder.start({ isPrivate: false })} />}
      >
        <NothingYet
          title="Ready when you are"
          hint="Friends can join you from anywhere, and your route becomes a drawing."
        />
      </Page>
    );
  }
  const meter = (
    <Panel>
      <Words kind="hero" centred>
        {timerLabel(walk.durationS)}
      </Words>
      <Figures
        figures={{
          Steps: countLabel(walk.steps),
          Distance: distanceLabel(walk.distanceM, units),
          Pace: paceLabel(walk.durationS, walk.distanceM, units),
        }}
      />
      <PillButton label="Finish" onPress={finish} />
    </Panel>
  );
  return (
    <Page title={hasPartners ? 'Walking together' : 'Live walk'} footer={meter}>
      <ShapeDrawing
        points={drawRoute(walk.route)}
        label="Your route so far"
        colour={tones.accent}
        size={260}
      />
      <Partners />
    </Page>
  );
}
