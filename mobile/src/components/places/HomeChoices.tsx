import type { HomeChoice } from '@amblekin/core/contracts/places';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, View } from 'react-native';
import { useLook } from '../../styles/look';
import { gaps } from '../../styles/tokens';
import { Column, Row } from '../common/Layout';
import { RowsPanel } from '../common/Panel';
import { Tappable } from '../common/Tappable';
import { Words } from '../common/Words';

function ChoiceLine({
  choice,
  isChosen,
  onPress,
}: {
  choice: HomeChoice;
  isChosen: boolean;
  onPress: () => unknown;
}) {
  const { accent, quiet } = useLook();
  const names = [choice.city, choice.county, choice.state, choice.country];
  const [nearest, ...wider] = new Set(names.filter(name => name !== null));
  const Mark = isChosen ? CircleCheck : Circle;
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      label={[nearest, ...wider].join(', ')}
      onPress={onPress}
    >
      {busy => (
        <Row style={{ paddingVertical: gaps.s }}>
          <Column fill>
            <Words kind="strong" tone={isChosen ? 'accent' : 'text'}>
              {nearest}
            </Words>
            {wider.length > 0 && <Words kind="caption">{wider.join(', ')}</Words>}
          </Column>
          {busy ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <Mark color={isChosen ? accent : quiet} size={22} />
          )}
        </Row>
      )}
    </Tappable>
  );
}

interface HomeChoicesProps {
  choices: HomeChoice[];
  chosen: HomeChoice | undefined;
  onPick: (choice: HomeChoice) => unknown;
}

export function HomeChoices({ choices, chosen, onPick }: HomeChoicesProps) {
  return (
    <View role="radiogroup" aria-label="Areas near you">
      <RowsPanel>
        {choices.map(choice => (
          <ChoiceLine
            key={choice.ticket}
            choice={choice}
            isChosen={choice === chosen}
            onPress={() => onPick(choice)}
          />
        ))}
      </RowsPanel>
    </View>
  );
}
