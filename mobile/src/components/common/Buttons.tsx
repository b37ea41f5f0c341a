import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { stylesFor, useLook } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Tappable } from './Tappable';
import { Words, type Tone } from './Words';

interface ButtonProps {
  label: string;
  /** A fuller label for a screen reader, such as "Join Noor" for "Join". */
  spoken?: string;
  onPress: () => unknown;
  disabled?: boolean;
}

const labelTones = {
  main: 'onMain',
  second: 'onSecond',
  outline: 'accent',
  danger: 'danger',
} as const;

export function PillButton({
  label,
  spoken,
  kind = 'main',
  small,
  ...rest
}: ButtonProps & { kind?: keyof typeof labelTones; small?: boolean }) {
  const styles = useStyles();
  const tones = useLook();
  return (
    <Tappable label={spoken ?? label} {...rest}>
      {busy => (
        <View style={[styles.pill, styles[kind], small && styles.small]}>
          <Words kind="button" tone={labelTones[kind]} centred style={busy && styles.hidden}>
            {label}
          </Words>
          {busy && (
            <ActivityIndicator
              aria-hidden
              color={tones[labelTones[kind]]}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
    </Tappable>
  );
}

/** Equal halves, which stack when large text leaves no room for both. */
export function ButtonPair({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {Children.map(children, child => child && <View style={styles.half}>{child}</View>)}
    </View>
  );
}

export function TextButton({
  label,
  spoken,
  tone = 'accent',
  ...rest
}: ButtonProps & { tone?: Tone }) {
  return (
    <Tappable label={spoken ?? label} {...rest}>
      {busy => (
        <Words kind="strong" tone={busy ? 'quiet' : tone} centred>
          {label}
        </Words>
      )}
    </Tappable>
  );
}

export function IconButton({
  icon: Icon,
  tone = 'accent',
  ...rest
}: Omit<ButtonProps, 'spoken'> & { icon: LucideIcon; tone?: Tone; repeatable?: boolean }) {
  const styles = useStyles();
  const color = useLook()[tone];
  return (
    <Tappable {...rest} style={styles.icon}>
      {busy =>
        busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon color={color} size={24} />
      }
    </Tappable>
  );
}

const useStyles = stylesFor(tones => ({
  pill: {
    padding: 14,
    borderRadius: corners.pill,
    borderWidth: 1,
  },
  small: { paddingVertical: gaps.s },
  main: { backgroundColor: tones.main, borderColor: tones.main },
  second: { backgroundColor: tones.second, borderColor: tones.second },
  outline: { borderColor: tones.accent },
  danger: { borderColor: tones.danger },
  hidden: { opacity: 0 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gaps.l, rowGap: gaps.s },
  half: { flexGrow: 1, flexBasis: 120 * PixelRatio.getFontScale() },
  icon: { alignItems: 'center' },
}));
