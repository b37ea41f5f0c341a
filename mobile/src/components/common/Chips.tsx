import { View } from 'react-native';
import { stylesFor } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ChipsProps<Value extends string> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: Record<Value, string>;
  chosen: Value | undefined;
  onChoose: (value: Value) => unknown;
  align?: 'center' | 'flex-start';
}

export function Chips<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
  align = 'center',
}: ChipsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, { justifyContent: align }]}>
      {(Object.keys(options) as Value[]).map(value => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          label={options[value]}
          onPress={() => onChoose(value)}
        >
          <View style={[styles.chip, value === chosen && styles.chosen]}>
            <Words kind="chip" tone={value === chosen ? 'onMain' : 'quiet'}>
              {options[value]}
            </Words>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = stylesFor(tones => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gaps.s },
  chip: {
    paddingVertical: gaps.s,
    paddingHorizontal: 14,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: tones.divider,
  },
  chosen: { backgroundColor: tones.main, borderColor: tones.main },
}));
