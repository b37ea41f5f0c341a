import { searchTowns, TOWN_QUERY_MAX_LENGTH, type Town } from '@amblekin/core/contracts/places';
import { useState } from 'react';
import { usePassingQuery } from '../../hooks/useServerQuery';
import { useTypingPause } from '../../hooks/useTypingPause';
import { gaps } from '../../styles/tokens';
import { Loaded } from '../common/Loaded';
import { RowsPanel } from '../common/Panel';
import { Tappable } from '../common/Tappable';
import { TextField } from '../common/TextField';
import { Words } from '../common/Words';

const whereabouts = ({ county, state, country }: Town) =>
  [county, state, country].filter(Boolean).join(', ');

interface TownSearchProps {
  label: string;
  /** Returns the reason, if the town cannot be taken. */
  onPick: (town: Town) => string | undefined;
}

export function TownSearch({ label, onPick }: TownSearchProps) {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function type(text: string) {
    setTyped(text);
    setProblem(undefined);
  }
  function pick(town: Town) {
    setTyped('');
    setProblem(onPick(town));
  }

  return (
    <>
      <TextField
        label={label}
        placeholder="Such as Paris, TX"
        value={typed}
        onChangeText={type}
        problem={problem}
        maxLength={TOWN_QUERY_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {typed.trim() !== '' && <Matches typed={typed.trim()} onPick={pick} />}
    </>
  );
}

function Matches({ typed, onPick }: { typed: string; onPick: (town: Town) => void }) {
  const found = usePassingQuery(searchTowns, { query: { q: useTypingPause(typed) } });
  return (
    <Loaded query={found}>
      {({ towns }) =>
        towns.length ? (
          <RowsPanel>
            {towns.map(town => (
              <Tappable
                key={`${town.name} ${town.lat} ${town.lon}`}
                label={`Add ${town.name}, ${whereabouts(town)}`}
                onPress={() => onPick(town)}
                style={{ paddingVertical: gaps.s }}
              >
                <Words kind="strong">{town.name}</Words>
                <Words kind="caption">{whereabouts(town)}</Words>
              </Tappable>
            ))}
          </RowsPanel>
        ) : (
          <Words role="status" kind="supporting">
            No town matches that. Try a larger one nearby.
          </Words>
        )
      }
    </Loaded>
  );
}
