import { View } from 'react-native';
import { stylesFor } from '../../styles/look';
import { corners } from '../../styles/tokens';

export const JOURNEY_LINE_PT = 6;
export const HALO_PT = 32;

export function TownDot({ reached }: { reached: boolean }) {
  const styles = useStyles();
  return <View style={[styles.town, reached && styles.reached]} />;
}

/** Where the group is now. */
export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.position} />
    </View>
  );
}

const disc = (size: number) => ({ width: size, height: size, borderRadius: corners.pill });

const useStyles = stylesFor(tones => ({
  town: { ...disc(11), borderWidth: 2, borderColor: tones.quiet, backgroundColor: tones.page },
  reached: { borderColor: tones.accent },
  halo: {
    ...disc(HALO_PT),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${tones.accent}38`,
  },
  position: {
    ...disc(18),
    borderWidth: 2,
    borderColor: tones.onSecond,
    backgroundColor: tones.accent,
  },
}));
