import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLook } from '../../styles/look';
import { gaps } from '../../styles/tokens';
import { PillButton } from './Buttons';
import { Column } from './Layout';
import { Words } from './Words';

interface NothingYetProps {
  title: string;
  hint: string;
  action?: { label: string; onPress: () => unknown };
}

export function NothingYet({ title, hint, action }: NothingYetProps) {
  const tones = useLook();
  return (
    <Column gap="m" style={{ alignItems: 'center', padding: gaps.xl }}>
      <View aria-hidden>
        <Svg width={160} height={80} viewBox="0 0 160 80" fill="none">
          <Path
            d="M10 62C30 20 48 16 58 38S92 74 104 46 128 14 146 22"
            stroke={tones.main}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray="0.1 11"
          />
          <Circle cx={146} cy={22} r={13} fill={tones.accent} opacity={0.2} />
          <Circle cx={146} cy={22} r={6} fill={tones.accent} />
        </Svg>
      </View>
      <Words kind="heading" centred>
        {title}
      </Words>
      <Words kind="supporting" centred>
        {hint}
      </Words>
      {action && (
        <Column style={{ minWidth: 180 }}>
          <PillButton {...action} />
        </Column>
      )}
    </Column>
  );
}
