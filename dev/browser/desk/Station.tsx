import { useCallback, useState } from 'react';
import type { Handset } from '../handset/controls';
import { PhoneControls } from './PhoneControls';
import { PhoneRecords } from './PhoneRecords';
import { WalkControls } from './WalkControls';
import { WatchControls } from './WatchControls';

/** One phone and its controls. The app runs in a frame, so that killing it leaves nothing behind. */
export function Station({ side }: { side: 'left' | 'right' }) {
  const [running, setRunning] = useState(true);
  const [handset, setHandset] = useState<Handset>();
  const title = `${side} phone`;

  const watchFrame = useCallback((frame: HTMLIFrameElement) => {
    frame.addEventListener('handset', () => setHandset(frame.contentWindow?.handset));
    return () => setHandset(undefined);
  }, []);

  return (
    <section className={`station ${side}`} aria-label={title}>
      <div className="phone">
        {running ? (
          <iframe ref={watchFrame} title={title} src={`/phone.html?phone=${side}`} />
        ) : (
          <p>The app is not running.</p>
        )}
      </div>
      <div className="controls">
        <button onClick={() => setRunning(!running)}>
          {running ? 'Kill the app' : 'Reopen the app'}
        </button>
        {handset && (
          <>
            <WatchControls handset={handset} />
            <WalkControls handset={handset} />
            <PhoneControls handset={handset} />
            <PhoneRecords handset={handset} />
            <button
              onClick={() =>
                confirm('Erase this phone’s walks, permissions and sign-in?') &&
                void handset.erase()
              }
            >
              Erase this phone
            </button>
          </>
        )}
      </div>
    </section>
  );
}
