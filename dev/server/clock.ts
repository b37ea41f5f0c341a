import { refusal } from '@amblekin/core/contracts/refusals';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { Queryable } from '../../server/src/database/pool';

// How soon an instance follows a change that another made.
const FOLLOW_MS = 500;

/** Real time plus an offset that is kept in the dev database. */
export async function startDevClock(db: Queryable) {
  let offsetMs = 0;
  const turn = inTurn();
  const follow = () =>
    turn(async () => {
      ({ offsetMs } = await db.one<{ offsetMs: number }>(
        'SELECT clock_offset_ms AS "offsetMs" FROM dev.state',
      ));
    });
  await follow();
  const timer = setInterval(() => void follow().catch(() => {}), FOLLOW_MS);

  return {
    now: () => new Date(Date.now() + offsetMs),
    reading: () => ({ now: new Date(Date.now() + offsetMs).toISOString(), offsetMs }),
    stop: () => clearInterval(timer),
    async set(now: Date) {
      const moved = await db.maybe(
        'UPDATE dev.state SET clock_offset_ms = $1 WHERE clock_offset_ms <= $1 OR NOT EXISTS (SELECT FROM users) RETURNING 1',
        [now.getTime() - Date.now()],
      );
      if (!moved) throw refusal('conflict', 'Once there are users, the clock only moves forward.');
      await follow();
    },
  };
}
