import { shapePath, type ShapePoint } from '@amblekin/core/rules/routeArt';
import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Watch from 'lucide-react-native/icons/watch';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAccount } from '../../context/AccountContext';
import { useDevice } from '../../context/ServicesContext';
import { useAccess } from '../../hooks/useAccess';
import { useRecording } from '../../hooks/walks';
import { stylesFor, useLook } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Column } from '../common/Layout';
import { Words } from '../common/Words';

const SIDE = 1000;

function Emblem({ icon: Icon, words }: { icon: LucideIcon; words?: string }) {
  const styles = useStyles();
  return (
    <Column gap="m" style={[styles.stage, styles.centre]}>
      <View style={styles.halo}>
        <Icon color={useLook().accent} size={44} strokeWidth={1.5} />
      </View>
      <Words kind="supporting" centred>
        {words}
      </Words>
    </Column>
  );
}

function GrowingLine({ points }: { points: ShapePoint[] }) {
  const styles = useStyles();
  const tones = useLook();
  const [start, here] = [points[0], points.at(-1)];
  return (
    <View accessible role="img" aria-label="Your route so far" style={styles.stage}>
      {start && here && (
        <Svg width="100%" height="100%" viewBox="-70 -70 1140 1140" style={StyleSheet.absoluteFill}>
          <G stroke={tones.accent} strokeWidth={20} strokeLinecap="round" strokeLinejoin="round">
            <Path d={shapePath(points, SIDE)} fill="none" />
            <Circle
              cx={start.x * SIDE}
              cy={start.y * SIDE}
              r={18}
              strokeWidth={12}
              fill={tones.page}
            />
          </G>
          <G fill={tones.accent}>
            <Circle cx={here.x * SIDE} cy={here.y * SIDE} r={62} opacity={0.22} />
            <Circle
              cx={here.x * SIDE}
              cy={here.y * SIDE}
              r={27}
              stroke={tones.onSecond}
              strokeWidth={10}
            />
          </G>
        </Svg>
      )}
    </View>
  );
}

/** The route so far, in all the room that the screen has left. */
export function LiveRoute() {
  const { recorder } = useAccount().walks;
  const { shell, location } = useDevice();
  const [access] = useAccess(location);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(shell.onFrontChange, shell.isInFront);
  // Nothing is drawn for a phone in a pocket, or behind another tab.
  const points = useRecording(() => (isFocused && isInFront ? recorder.drawing() : null));
  if (!points || points.length > 1) return <GrowingLine points={points ?? []} />;
  return (
    <Emblem
      icon={Footprints}
      words={access === 'granted' ? 'Your line appears here as you walk.' : undefined}
    />
  );
}

export const WatchFace = () => (
  <Emblem icon={Watch} words="Recording on your Apple Watch. Pause or finish it there." />
);

const useStyles = stylesFor(tones => ({
  stage: { flexGrow: 1, minHeight: 140 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  halo: { padding: gaps.xl, borderRadius: corners.pill, backgroundColor: tones.highlight },
}));
