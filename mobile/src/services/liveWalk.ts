import {
  startLiveSession,
  type Participant,
  type ServerFrame,
} from '@amblekin/core/contracts/live';
import { Refusal } from '@amblekin/core/contracts/refusals';
import { SECOND_MS } from '@amblekin/core/rules/days';
import { v4 as randomId } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { Unreachable } from '../lib/api';
import { openSavedState } from '../offline/savedState';
import type { AccountParts } from './accountParts';
import type { OwnSteps } from './ownSteps';
import type { Recorder } from './recorder';

const REPORT_EVERY_MS = 5 * SECOND_MS;
const JOIN_WITHIN_MS = 10 * SECOND_MS;

interface LiveWalk {
  /** The last known values, kept while the socket is down. */
  participants: Participant[];
}

/** Keeps the walk under way in a live session, and knows who else is in it. */
export async function startLiveWalk(parts: AccountParts, recorder: Recorder, ownSteps: OwnSteps) {
  const { connection, backend, outing, profile, userId } = parts;
  // Saved, so that a walk restored after a kill finds its partners again.
  const seat = await openSavedState(
    parts.shelf,
    'liveSeat',
    z.object({ sessionId: z.string(), walkId: z.string() }).nullable(),
    null,
  );
  const state = createStore<LiveWalk>(() => ({ participants: [] }));
  let seated = false;
  let hosting = false;
  let joining: { sessionId: string; friendId: string; settle: (error?: Error) => void } | undefined;

  function sendSteps() {
    const walk = outing.getState();
    const { date, today } = ownSteps.state.getState();
    if (!walk || walk.silent) return;
    connection.send({
      type: 'steps',
      steps: walk.steps,
      elapsedS: Math.floor(walk.elapsedS),
      paused: walk.paused,
      date,
      todaySteps: today ?? 0,
    });
  }

  function sendJoin(sessionId: string, walkId = outing.getState()?.walkId) {
    connection.send({ type: 'join', sessionId, walkId, unlisted: outing.getState()?.isPrivate });
    sendSteps();
  }

  function vacate() {
    seated = false;
    seat.setState(null, true);
    state.setState({ participants: [] });
    align();
  }

  function mayHost() {
    const walk = outing.getState();
    return (
      walk &&
      !walk.isPrivate &&
      !walk.paused &&
      profile.state.getState().liveStepTiming &&
      !seat.getState() &&
      !joining
    );
  }

  async function host() {
    hosting = true;
    const session = await backend.call(startLiveSession, {}).catch(() => null);
    hosting = false;
    const walk = outing.getState();
    if (!session || !walk || !mayHost()) return;
    seat.setState({ sessionId: session.id, walkId: walk.walkId }, true);
    sendJoin(session.id);
  }

  function owesLeave() {
    const held = seat.getState();
    return held && !joining && held.walkId !== outing.getState()?.walkId;
  }

  /** Brings the server in line with the walk. Safe to call at any time. */
  function align() {
    if (!connection.state.getState().live || joining) return;
    // Sent until the server confirms it, since a socket can die without a sign.
    if (owesLeave()) return connection.send({ type: 'leave' });
    const held = seat.getState();
    if (held) return seated ? sendSteps() : sendJoin(held.sessionId);
    if (mayHost() && !hosting) void host();
  }

  function onParticipants({
    sessionId,
    participants,
  }: Extract<ServerFrame, { type: 'participants' }>) {
    // Two who join each other at once end up in one session, which may not be the one asked for.
    const isWelcome =
      joining &&
      (joining.sessionId === sessionId ||
        participants.some(one => one.userId === joining?.friendId));
    const walkId = outing.getState()?.walkId ?? '';
    if (isWelcome) {
      seat.setState({ sessionId, walkId }, true);
      joining?.settle();
    }
    if (seat.getState()?.sessionId !== sessionId || owesLeave()) return;
    seated = true;
    state.setState({ participants });
    const partners = participants
      .filter(one => one.userId !== userId)
      .map(({ userId, displayName }) => ({ userId, displayName }));
    if (partners.length) recorder.noteCompany(sessionId, partners);
  }

  function onRefused({ sessionId, error, message }: Extract<ServerFrame, { type: 'refused' }>) {
    if (joining && joining.sessionId === sessionId)
      return joining.settle(new Refusal(409, error, message));
    if (error !== 'walk-unavailable' && error !== 'walk-full') return;
    // Dropped after a long silence: try the same session again, and then a new one.
    if (!sessionId) seated = false;
    else if (sessionId === seat.getState()?.sessionId) vacate();
  }

  connection.onFrame(frame => {
    if (frame.type === 'participants') onParticipants(frame);
    else if (frame.type === 'refused') onRefused(frame);
    else if (frame.type === 'left' && owesLeave()) vacate();
    else if (frame.type === 'ready') {
      seated = false;
      align();
    }
  });
  outing.subscribe((walk, before) => {
    if (!walk) state.setState({ participants: [] });
    if (walk?.walkId !== before?.walkId || walk?.paused !== before?.paused) align();
  });
  const ticker = setInterval(align, REPORT_EVERY_MS);

  return {
    state,
    seat,

    /** Joins a friend, and only once that has worked starts a walk, unless one is under way. */
    async join(sessionId: string, friendId: string) {
      if (joining) return;
      if (!connection.state.getState().live) throw new Unreachable();
      const walkId = outing.getState()?.walkId ?? randomId();
      const patience = setTimeout(() => joining?.settle(new Unreachable()), JOIN_WITHIN_MS);
      try {
        await new Promise<void>((resolve, reject) => {
          joining = { sessionId, friendId, settle: error => (error ? reject(error) : resolve()) };
          sendJoin(sessionId, walkId);
        });
        if (!outing.getState()) await recorder.start({ isPrivate: false, id: walkId });
        seat.setState(held => held && { ...held, walkId }, true);
      } catch (error) {
        // An unanswered join may still go through, and must not leave a seat behind.
        if (error instanceof Unreachable) seat.setState({ sessionId, walkId: '' }, true);
        throw error;
      } finally {
        clearTimeout(patience);
        joining = undefined;
        align();
      }
    },

    /** Leaves the others and walks on. The server hears of it as soon as it can be reached. */
    leaveOthers() {
      seat.setState(held => held && { ...held, walkId: '' }, true);
      state.setState({ participants: [] });
      align();
    },

    close() {
      clearInterval(ticker);
      if (seat.getState()) connection.send({ type: 'leave' });
    },
  };
}
