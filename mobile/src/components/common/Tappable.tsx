import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction } from '../../hooks/useAction';
import { MIN_TARGET } from '../../styles/tokens';

const DOUBLE_TAP_MS = 350;

// Shared by every control, because a double tap's second half can land on whatever replaced the first.
let lastTap = { x: NaN, y: NaN, atMs: 0 };

function isSecondTap(event?: GestureResponderEvent) {
  const tap = {
    x: event?.nativeEvent.pageX ?? NaN,
    y: event?.nativeEvent.pageY ?? NaN,
    atMs: Date.now(),
  };
  const isSecond =
    Math.abs(tap.atMs - lastTap.atMs) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < MIN_TARGET / 2;
  if (!isSecond) lastTap = tap;
  return isSecond;
}

interface TappableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** May return a promise: the control is busy until it settles, and a failure shows a toast. */
  onPress: () => unknown;
  /** For a control that people tap quickly on purpose. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

export function Tappable({
  label,
  onPress,
  repeatable,
  style,
  children,
  disabled,
  ...rest
}: TappableProps) {
  const { run, busy } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      {...rest}
      onPress={event => (repeatable || !isSecondTap(event)) && run()}
      style={({ pressed }) => [
        { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
        style,
        (pressed || disabled) && { opacity: 0.55 },
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}
