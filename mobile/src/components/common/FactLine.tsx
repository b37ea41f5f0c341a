import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useLook } from '../../styles/look';
import { gaps } from '../../styles/tokens';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface FactLineProps {
  icon?: LucideIcon;
  label: string;
  value?: string;
  /** Quieter words after the value, such as "of 312". */
  detail?: string;
  onPress?: () => unknown;
}

/** A label on the left and its value on the right. */
export function FactLine({ icon: Icon, label, value, detail, onPress }: FactLineProps) {
  const tones = useLook();
  const reading = [value, detail].filter(Boolean).join(' ');
  const line = (
    <Row accessible={!onPress} style={{ minHeight: 48, paddingVertical: gaps.s }}>
      {Icon && <Icon color={tones.accent} size={20} />}
      <Row fill style={{ flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 }}>
        <Words tone={reading ? 'quiet' : 'text'}>{label}</Words>
        {reading !== '' && (
          <Words kind="count">
            {value}
            {detail !== undefined && (
              <Words kind="caption" style={{ fontWeight: '400' }}>
                {' '}
                {detail}
              </Words>
            )}
          </Words>
        )}
      </Row>
      {onPress && <ChevronRight color={tones.quiet} size={18} />}
    </Row>
  );
  if (!onPress) return line;
  return (
    <Tappable label={reading ? `${label}, ${reading}` : label} onPress={onPress}>
      {line}
    </Tappable>
  );
}
