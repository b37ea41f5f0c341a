import { journeyLengthM, positionOn, type Stop } from '@amblekin/core/rules/journey';
import { frameFor, pointAt, stretchOf } from '@amblekin/core/rules/journeyMap';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../context/ServicesContext';
import { stylesFor, useLook } from '../../styles/look';
import { Words } from '../common/Words';
import { JOURNEY_LINE_PT, PositionDot, TownDot } from './JourneyDots';
import { LABEL_HEIGHT_PT, PIN_SIZE, townLabels, type TownLabel } from './townLabels';
import { endsLabel } from './wording';

const DOTTED = { width: 3, dashes: [1, 6] };

function TownPin({ name, reached, label }: { name: string; reached: boolean; label?: TownLabel }) {
  const styles = useStyles();
  return (
    // A marker takes the size of its one child, so this must stay a view of its own.
    <View collapsable={false} style={styles.pin}>
      <TownDot reached={reached} />
      {label && (
        <View
          style={{
            position: 'absolute',
            width: label.width,
            // The width is a generous guess, so the name keeps to its town's side of it.
            alignItems: label.x === 0 ? 'center' : label.x > 0 ? 'flex-start' : 'flex-end',
            transform: [{ translateX: label.x }, { translateY: label.y }],
          }}
        >
          <Words numberOfLines={1} allowFontScaling={false} style={styles.name}>
            {name}
          </Words>
        </View>
      )}
    </View>
  );
}

interface JourneyMapProps {
  stops: Stop[];
  /** Left out for a journey that is only being looked at. */
  progressM?: number;
  height?: number;
  movable?: boolean;
}

const SizedMap = memo(function SizedMap({
  stops,
  progressM,
  width,
  height,
  movable = false,
}: JourneyMapProps & { width: number; height: number }) {
  const { MapView } = useDevice();
  const tones = useLook();
  const lengthM = journeyLengthM(stops);
  const atM = Math.min(lengthM, progressM ?? 0);
  const solidM = progressM === undefined ? lengthM : atM;
  const frame = frameFor(stops, width, height, progressM === undefined ? undefined : atM);
  const lines = [
    ...stretchOf(stops, solidM, lengthM).map((points, index) => ({
      key: `ahead ${index}`,
      points,
      colour: tones.quiet,
      ...DOTTED,
    })),
    ...stretchOf(stops, 0, solidM).map((points, index) => ({
      key: `behind ${index}`,
      points,
      colour: tones.accent,
      width: JOURNEY_LINE_PT,
    })),
  ];
  const here = { key: 'here', at: pointAt(stops, atM), view: <PositionDot /> };

  const { reached, next = reached } = positionOn(stops, atM);
  const ends = [...stops.slice(-1), ...stops.slice(0, 1)];
  const byImportance = [...new Set([reached, next, ...ends, ...stops])];
  const labels = townLabels(
    frame,
    byImportance,
    lines.map(line => line.points),
    here.at,
  );
  const towns = stops.map(stop => ({
    key: `town ${stop.order}`,
    at: stop,
    view: (
      <TownPin
        name={stop.name}
        reached={stop.cumulativeM <= solidM}
        label={labels.get(stop.order)}
      />
    ),
  }));

  return (
    <MapView
      frame={frame}
      lines={lines}
      pins={progressM === undefined ? towns : [...towns, here]}
      isDark={tones.isDark}
      movable={movable}
    />
  );
});

export function JourneyMap({ height = 180, ...journey }: JourneyMapProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Map: ${endsLabel(journey.stops)}`}
      style={{ height, overflow: 'hidden' }}
      // A screen that is covered may report no width.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && <SizedMap {...journey} width={width} height={height} />}
    </View>
  );
}

const useStyles = stylesFor(tones => ({
  pin: {
    ...PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    paddingHorizontal: 3,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT_PT,
    fontWeight: '700',
    borderRadius: LABEL_HEIGHT_PT / 2,
    overflow: 'hidden',
    backgroundColor: `${tones.page}B0`,
  },
}));
