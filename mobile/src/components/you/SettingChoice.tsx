import { useLook } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { Chips } from '../common/Chips';
import { Column } from '../common/Layout';
import { Words } from '../common/Words';

interface SettingChoiceProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  /** What each choice does, of which the present one is shown. */
  says: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => unknown;
}

export function SettingChoice<Value extends string>({ says, ...chips }: SettingChoiceProps<Value>) {
  return (
    <Column
      gap="xs"
      style={{ padding: gaps.l, borderRadius: corners.block, backgroundColor: useLook().panel }}
    >
      <Words>{chips.label}</Words>
      <Chips align="flex-start" {...chips} />
      <Words kind="supporting">{says[chips.chosen]}</Words>
    </Column>
  );
}
