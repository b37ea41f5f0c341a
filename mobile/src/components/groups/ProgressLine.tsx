import type { Group } from '@amblekin/core/contracts/groups';
import { journeyLengthM } from '@amblekin/core/rules/journey';
import { View } from 'react-native';
import { useDrawIn } from '../../hooks/useDrawIn';
import { stylesFor } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { HALO_PT, JOURNEY_LINE_PT, PositionDot, TownDot } from './JourneyDots';

// Dots closer than this share of the line would run together.
const DOT_SPACING = 0.045;

/** The journey pulled straight. The words beside it say the same, so a screen reader skips it. */
export function ProgressLine({ group: { journey, progressM } }: { group: Group }) {
  const styles = useStyles();
  const lengthM = journeyLengthM(journey.stops);
  const drawnM = Math.min(progressM, lengthM) * useDrawIn();
  const along = (metres: number) => `${(100 * metres) / lengthM}%` as const;

  const townsM = [lengthM];
  for (const { cumulativeM } of journey.stops) {
    if (townsM.every(other => Math.abs(cumulativeM - other) >= lengthM * DOT_SPACING))
      townsM.push(cumulativeM);
  }

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.walked, { width: along(drawnM) }]} />
      {townsM.map(townM => (
        <View key={townM} style={[styles.mark, { left: along(townM) }]}>
          <TownDot reached={townM <= drawnM} />
        </View>
      ))}
      <View style={[styles.mark, { left: along(drawnM) }]}>
        <PositionDot />
      </View>
    </View>
  );
}

const line = { height: JOURNEY_LINE_PT, borderRadius: corners.pill };

const useStyles = stylesFor(tones => ({
  track: { ...line, marginHorizontal: gaps.s, marginVertical: 10, backgroundColor: tones.divider },
  walked: { ...line, backgroundColor: tones.accent },
  mark: {
    position: 'absolute',
    top: (JOURNEY_LINE_PT - HALO_PT) / 2,
    marginLeft: -HALO_PT / 2,
    width: HALO_PT,
    height: HALO_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
