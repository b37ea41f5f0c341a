import { View, type ViewProps } from 'react-native';
import { gaps } from '../../styles/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: LayoutProps) {
  return <View {...rest} style={[gap && { gap: gaps[gap] }, fill && { flex: 1 }, style]} />;
}

export function Row({ gap = 'm', style, ...rest }: LayoutProps) {
  return (
    <Column gap={gap} {...rest} style={[{ flexDirection: 'row', alignItems: 'center' }, style]} />
  );
}
