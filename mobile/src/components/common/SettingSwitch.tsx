import { useState } from 'react';
import { View } from 'react-native';
import { PlainProblem, problemText } from '../../lib/messages';
import { stylesFor } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface SettingSwitchProps {
  label: string;
  /** A fuller label for a screen reader, where several switches share one name. */
  spoken?: string;
  on: boolean;
  /** What the setting does right now. Words between asterisks stand out. */
  says: { on: string; off: string };
  /** The switch moves at once, and springs back if this fails or leaves `on` as it was. */
  onChange: (on: boolean) => unknown;
}

export function SettingSwitch({ label, spoken, on, says, onChange }: SettingSwitchProps) {
  const styles = useStyles();
  const [wanted, setWanted] = useState<boolean>();
  const shown = wanted ?? on;
  const sentence = (on ? says.on : says.off).split('*');

  async function toggle() {
    setWanted(!on);
    try {
      await onChange(!on);
    } catch (error) {
      throw new PlainProblem(`That change wasn’t saved. ${problemText(error)}`);
    } finally {
      setWanted(undefined);
    }
  }

  return (
    <Tappable
      role="switch"
      aria-checked={shown}
      label={spoken ?? label}
      accessibilityHint={sentence.join('')}
      onPress={toggle}
      style={styles.block}
    >
      <Row>
        <Words style={styles.label}>{label}</Words>
        <View style={[styles.track, shown && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
      <Words kind="supporting">
        {sentence.map((part, index) =>
          index % 2 ? (
            <Words key={index} kind="chip" tone="accent">
              {part}
            </Words>
          ) : (
            part
          ),
        )}
      </Words>
    </Tappable>
  );
}

const useStyles = stylesFor(tones => ({
  block: {
    gap: gaps.xs,
    padding: gaps.l,
    borderRadius: corners.block,
    backgroundColor: tones.panel,
  },
  label: { flex: 1, fontSize: 17 },
  track: { width: 51, padding: 2, borderRadius: corners.pill, backgroundColor: '#8A8F94' },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.isDark ? '#12A5A0' : tones.second },
  thumb: { width: 27, height: 27, borderRadius: corners.pill, backgroundColor: tones.onSecond },
}));
