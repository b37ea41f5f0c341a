import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLook } from '../../styles/look';

export function BrandDrawing({ width }: { width: number }) {
  const tones = useLook();
  return (
    <View accessible role="img" aria-label="Two walking routes that cross">
      <Svg
        width={width}
        height={width * 0.88}
        viewBox="0 0 280 246"
        fill="none"
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          stroke={tones.main}
          d="M18 112C10 96 2 76 18 66S52 56 66 44 98 42 112 24 146 6 152 30 168 54 190 60 238 84 226 108 212 146 186 140 150 124 126 130 78 132 58 136 30 140 22 138"
        />
        <Path
          stroke={tones.isDark ? tones.text : tones.second}
          d="M200 66L250 62 252 78 262 78 268 128 258 130 268 228 196 236 193 204 160 207 156 166 144 167 134 74 160 71"
        />
        <Circle cx={160} cy={71} r={17} fill={tones.accent} opacity={0.22} strokeWidth={0} />
        <Circle
          cx={160}
          cy={71}
          r={7}
          fill={tones.second}
          stroke={tones.onSecond}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
