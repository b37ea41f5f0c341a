import { useEffect } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';
import { useLook } from '../../styles/look';
import { typeScale, type Tones } from '../../styles/tokens';

export type Tone = Exclude<keyof Tones, 'isDark' | 'people'>;

export interface WordsProps extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

// Large type is readable already, and would not fit if it grew as much as body text.
const LARGE_TYPE = 22;

export function Words({ kind = 'body', tone, centred, style, ...rest }: WordsProps) {
  const tones = useLook();
  const color = tones[tone ?? (kind === 'supporting' || kind === 'caption' ? 'quiet' : 'text')];
  // VoiceOver does not speak these roles by itself.
  const news = rest.role === 'alert' || rest.role === 'status' ? rest.children : undefined;
  useEffect(() => {
    if (typeof news === 'string') AccessibilityInfo.announceForAccessibility(news);
  }, [news]);

  return (
    <Text
      maxFontSizeMultiplier={typeScale[kind].fontSize >= LARGE_TYPE ? 1.4 : undefined}
      {...rest}
      style={[
        typeScale[kind],
        { color, minWidth: 0, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
