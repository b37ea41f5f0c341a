import './watch.css';
import { useStore } from 'zustand';
import { pluralLabel } from '../../../mobile/src/utils/labels';
import type { Handset } from '../handset/controls';
import { WatchScreen } from './WatchScreen';

export function WatchControls({ handset }: { handset: Handset }) {
  const { radio } = handset.watch;
  const { inReach, outbox } = useStore(radio.state);
  return (
    <fieldset>
      <legend>Watch</legend>
      <div className="watch">
        <div className="watch-screen">
          <WatchScreen handset={handset} />
        </div>
      </div>
      <label>
        Phone in reach
        <input
          type="checkbox"
          checked={inReach}
          onChange={event => radio.setInReach(event.target.checked)}
        />
      </label>
      {outbox.length > 0 && <p>{pluralLabel(outbox.length, 'walk')} waiting for the phone</p>}
    </fieldset>
  );
}
