import type { Person } from '@amblekin/core/contracts/fields';
import { colourIndexOf } from '@amblekin/core/rules/palette';
import { View } from 'react-native';
import { useLook } from '../../styles/look';
import { Words } from './Words';

export function Avatar({ person, size = 38 }: { person: Person; size?: number }) {
  const colour = useLook().people[colourIndexOf(person.userId)];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: 2,
        borderColor: colour,
        backgroundColor: `${colour}22`,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Words allowFontScaling={false} style={{ fontSize: size * 0.42 }}>
        {[...person.displayName][0]?.toUpperCase()}
      </Words>
    </View>
  );
}
