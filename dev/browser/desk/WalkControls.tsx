import { useState } from 'react';
import { useStore } from 'zustand';
import { builtInTracks } from '../../sample/routes';
import type { Handset } from '../handset/controls';
import { Choice } from './Choice';
import { trackFromGpx } from './gpx';

const gaits = { auto: 'While recording', walking: 'All the time', still: 'Standing still' };
const speeds = { 1: '1×', 5: '5×', 20: '20×', 60: '60×' };

export function WalkControls({ handset: { legs } }: { handset: Handset }) {
  const gait = useStore(legs.state, state => state.gait);
  const speed = useStore(legs.state, state => state.speed);
  const chosen = useStore(legs.chosenTrack);
  const [problem, setProblem] = useState('');
  const tracks = [...builtInTracks, chosen];

  async function load(file?: File) {
    if (!file) return;
    try {
      legs.follow(
        trackFromGpx(
          file.name,
          new DOMParser().parseFromString((await file.text()).trim(), 'text/xml'),
        ),
      );
      setProblem('');
    } catch (error) {
      setProblem((error as Error).message);
    }
  }

  return (
    <fieldset>
      <legend>Walking</legend>
      <Choice
        label="Route"
        value={chosen.name}
        options={Object.fromEntries(tracks.map(({ name }) => [name, name]))}
        onChange={name => legs.follow(tracks.find(track => track.name === name) ?? chosen)}
      />
      <label>
        GPX file
        <input type="file" onChange={event => void load(event.target.files?.[0])} />
      </label>
      {problem && <p role="alert">{problem}</p>}
      <Choice
        label="Speed"
        value={String(speed)}
        options={speeds}
        onChange={value => legs.state.setState({ speed: Number(value) })}
      />
      <Choice
        label="Moves"
        value={gait}
        options={gaits}
        onChange={value => legs.state.setState({ gait: value })}
      />
    </fieldset>
  );
}
