import { deviceDate, SECOND_MS } from '@amblekin/core/rules/days';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { countLabel, distanceLabel, timerLabel } from '../../../mobile/src/utils/labels';
import type { Handset } from '../handset/controls';

const titles = { recording: 'Walking', paused: 'Paused', finished: 'Walk saved' };

function eachSecond(listener: () => void) {
  const ticker = setInterval(listener, SECOND_MS);
  return () => clearInterval(ticker);
}

export function WatchScreen({ handset: { watch, clock } }: { handset: Handset }) {
  const { walk, phase, elapsedS } = useStore(watch.state);
  const account = useStore(watch.radio.state, radio => radio.heard.account);
  const date = useSyncExternalStore(eachSecond, () => deviceDate(clock.now()));

  if (walk)
    return (
      <>
        <p>{phase === 'recording' && walk.isPrivate ? 'Private walk' : titles[phase]}</p>
        <strong>{timerLabel(elapsedS)}</strong>
        <b>
          {countLabel(walk.steps)} steps · {distanceLabel(walk.distanceM, account?.units ?? 'km')}
        </b>
        <div className="watch-buttons">
          {phase === 'finished' ? (
            <button onClick={watch.closeSummary}>Done</button>
          ) : (
            <>
              <button onClick={watch.pauseOrResume}>
                {phase === 'paused' ? 'Resume' : 'Pause'}
              </button>
              <button onClick={() => void watch.finish()}>Finish</button>
            </>
          )}
        </div>
      </>
    );

  if (!account) return <b>Sign in on iPhone</b>;

  const isToday = account.today?.date === date;
  const friends = isToday && account.ranks.find(({ scope }) => scope === 'friends');
  return (
    <>
      <strong>{account.today ? countLabel(isToday ? account.today.steps : 0) : '–'}</strong>
      <p>steps today</p>
      {friends && (
        <b>
          #{friends.rank} of {friends.of} friends
        </b>
      )}
      {account.phoneWalkingAtMs ? (
        <p>A walk is under way on your iPhone.</p>
      ) : (
        <div className="watch-buttons">
          <button onClick={() => watch.start(true)}>Private</button>
          <button onClick={() => watch.start()}>Start</button>
        </div>
      )}
    </>
  );
}
