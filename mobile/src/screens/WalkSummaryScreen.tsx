import { deviceDate } from '@amblekin/core/rules/days';
import { ART_MIN_POINTS, drawRoute } from '@amblekin/core/rules/routeArt';
import { useStore } from 'zustand';
import { Figures } from '../components/common/Figures';
import { Page } from '../components/common/Page';
import { Panel } from '../components/common/Panel';
import { Words } from '../components/common/Words';
import { ShapeDrawing } from '../components/walk/ShapeDrawing';
import { useAccount } from '../context/AccountContext';
import { useUnits } from '../context/ServicesContext';
import type { ScreenProps } from '../navigation/params';
import { useLook } from '../styles/look';
import { countLabel, distanceLabel, timerLabel, weekdayLabel } from '../utils/labels';

export function WalkSummaryScreen({ route }: ScreenProps<'WalkSummary'>) {
  const walk = useStore(useAccount().walks.archive.state, walks => walks[route.params.walkId]);
  const [units, tones] = [useUnits(), useLook()];
  if (!walk) return null;
  return (
    <Page title={`${weekdayLabel(deviceDate(walk.startedAt))} walk`}>
      {walk.route.length >= ART_MIN_POINTS && (
        <Panel style={{ backgroundColor: tones.canvas }}>
          <ShapeDrawing
            points={drawRoute(walk.route)}
            label="Route art of this walk"
            colour={tones.main}
            size="100%"
          />
        </Panel>
      )}
      <Panel>
        <Figures
          figures={{
            Time: timerLabel(walk.durationS),
            Steps: countLabel(walk.steps),
            Distance: distanceLabel(walk.distanceM, units),
          }}
        />
      </Panel>
      <Words tone="quiet" centred>
        {walk.healthSaved ? 'Saved to Apple Health' : 'Not in Apple Health'}
      </Words>
    </Page>
  );
}
