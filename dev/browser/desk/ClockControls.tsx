import { SECOND_MS } from '@amblekin/core/rules/days';
import { addDays, addHours, nextMonday, setHours } from 'date-fns';
import { useEffect, useState } from 'react';
import { httpApi } from '../../../mobile/src/lib/httpApi';
import { putDevClock } from '../../contracts';
import { clock } from '../handset/clock';

const leaps: Record<string, (now: number) => Date> = {
  '+1 hour': now => addHours(now, 1),
  '+1 day': now => addDays(now, 1),
  'Next Monday': now => setHours(nextMonday(now), 12),
};

export function ClockControls() {
  const [nowMs, setNowMs] = useState(clock.now);
  const [problem, setProblem] = useState('');

  useEffect(() => {
    const timer = setInterval(
      () => void clock.follow().then(() => setNowMs(clock.now())),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  function moveTo(now: Date) {
    httpApi(location.origin)
      .send(putDevClock, { body: { now: now.toISOString() } })
      .then(
        () => setProblem(''),
        (error: Error) => setProblem(error.message),
      );
  }

  return (
    <div className="clock" role="group" aria-label="Clock">
      <time>
        {new Date(nowMs).toLocaleString(undefined, {
          weekday: 'short',
          day: 'numeric',
          month: 'short',
          hour: 'numeric',
          minute: '2-digit',
        })}
      </time>
      {Object.entries(leaps).map(([label, leap]) => (
        <button key={label} onClick={() => moveTo(leap(clock.now()))}>
          {label}
        </button>
      ))}
      {problem && <p role="alert">{problem}</p>}
    </div>
  );
}
