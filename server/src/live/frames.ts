import type { ClientFrame } from '@amblekin/core/contracts/live';
import { refusal } from '@amblekin/core/contracts/refusals';
import { inTurn } from '@amblekin/core/rules/inTurn';
import { batcher } from '../database/batcher';
import type { Queryable } from '../database/pool';
import type { ServerParts } from '../parts';
import { announce } from '../queries/events';
import {
  joinLiveSession,
  keepSeat,
  leaveLiveSession,
  noticeArrival,
} from '../queries/liveSessions';
import { partnerOf, storeLiveSteps, type StepsReport } from '../queries/liveSteps';
import { raiseNotice } from '../queries/notices';

export type WalkFrame = Exclude<ClientFrame, { type: 'hello' | 'ping' }>;

/** Acts on a signed-in person's frame, or throws its refusal. */
export function walkFrameHandler({ db, clock }: ServerParts) {
  const report = batcher((reports: StepsReport[]) =>
    db.transaction(tx => storeLiveSteps(tx, reports, clock.now())),
  );
  // They share one lock, so waiting for it here leaves the pool's connections to others.
  const turn = inTurn();
  const reseat = <Result>(work: (tx: Queryable) => Promise<Result>) =>
    turn(() => db.transaction(work));

  return async (userId: string, frame: WalkFrame) => {
    switch (frame.type) {
      case 'join': {
        if (await keepSeat(db, userId, frame, clock.now())) return;
        const arrival = await reseat(tx => joinLiveSession(tx, userId, frame, clock.now()));
        return arrival && db.transaction(tx => noticeArrival(tx, userId, arrival, clock.now()));
      }
      case 'leave':
        return reseat(tx => leaveLiveSession(tx, userId, clock.now()));
      case 'steps':
        if (!(await report({ ...frame, userId })).has(userId)) throw refusal('walk-unavailable');
        return;
      case 'cheer':
        return db.transaction(async tx => {
          const partner = await partnerOf(tx, userId, frame.userId, clock.now());
          if (!partner) throw refusal('not-allowed');
          await announce(tx, 'cheer', [userId, frame.userId]);
          const { sessionId } = partner;
          await raiseNotice(
            tx,
            [frame.userId],
            { kind: 'cheer', onceKey: `${userId} ${sessionId}`, actorId: userId, sessionId },
            clock.now(),
          );
        });
    }
  };
}
