import { renewSession } from '@amblekin/core/contracts/auth';
import type { ClientFrame, ServerFrame } from '@amblekin/core/contracts/live';
import { refusal, Refusal } from '@amblekin/core/contracts/refusals';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@amblekin/core/rules/days';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { Unreachable, type Backend } from '../lib/api';
import type { LiveChannel } from '../lib/liveChannel';
import type { Dependencies } from './dependencies';

// A session lasts 60 days, so this renews one in use about weekly.
const RENEW_WITHIN_MS = 53 * DAY_MS;

/** Why now is a good moment to catch up with the server. */
export type Occasion = 'opened' | 'woken' | 'reconnected' | 'minute';

/** One account's line to the server: its token, requests and socket, and the moments to sync. */
export function createConnection(
  { api, device, openChannel }: Dependencies,
  onRefused: () => void,
) {
  const state = createStore(() => ({ offline: false, live: false }));
  const frameListeners: ((frame: ServerFrame) => void)[] = [];
  const chores: ((occasion: Occasion) => unknown)[] = [];
  let line: { token?: string; channel?: LiveChannel; stops: (() => void)[] } | undefined;

  async function token() {
    const current = line;
    if (!current) throw refusal('signed-out');
    // A locked keychain is waited out like a lost signal.
    const found =
      current.token ??
      (await device.keychain.read().catch(() => Promise.reject(new Unreachable())));
    if (!found) refuse(current);
    if (!found || current !== line) throw refusal('signed-out');
    return (current.token = found);
  }

  function refuse(refused: typeof line) {
    // A late answer to an earlier sign-in says nothing of this one.
    if (!line || refused !== line) return;
    close();
    onRefused();
  }

  const backend: Backend = {
    async call(endpoint, request) {
      const current = line;
      try {
        const reply = await api.send(endpoint, request, await token());
        state.setState({ offline: false });
        return reply;
      } catch (error) {
        state.setState({ offline: error instanceof Unreachable });
        if (error instanceof Refusal && error.status === 401) refuse(current);
        throw error;
      }
    },
  };

  chores.push(async function renewIfDue() {
    const current = line;
    const endsMs = (jwtDecode(await token()).exp ?? Infinity) * SECOND_MS;
    if (endsMs - device.clock.now() > RENEW_WITHIN_MS) return;
    const renewed = await backend.call(renewSession, {});
    if (!current || current !== line) return;
    await device.keychain.write(renewed.token);
    current.token = renewed.token;
  });

  async function sync(occasion: Occasion) {
    await Promise.allSettled(chores.map(async chore => await chore(occasion)));
  }

  function revive(occasion: Occasion) {
    line?.channel?.nudge();
    void sync(occasion);
  }

  function open() {
    close();
    line = { stops: [] };
    line.channel = openChannel({
      token,
      onSignedOut: () => refuse(line),
      onDrop: () => state.setState({ live: false }),
      onFrame(frame) {
        if (frame.type === 'ready') {
          state.setState({ live: true, offline: false });
          void sync('reconnected');
        }
        for (const listener of frameListeners) listener(frame);
      },
    });
    const ticker = setInterval(() => void sync('minute'), MINUTE_MS);
    line.stops.push(
      () => clearInterval(ticker),
      device.health.onWake(() => sync('woken')),
      device.shell.onFrontChange(inFront => inFront && revive('opened')),
      device.network.onChange(connected => {
        state.setState({ offline: !connected });
        if (connected) revive('reconnected');
      }),
    );
    void sync('opened');
  }

  function close() {
    line?.channel?.close();
    line?.stops.forEach(stop => stop());
    line = undefined;
  }

  return {
    state,
    backend,
    open,
    close,
    isOpen: () => line !== undefined,
    send: (frame: ClientFrame) => line?.channel?.send(frame),
    onFrame: (listener: (frame: ServerFrame) => void) => void frameListeners.push(listener),
    /** A chore that fails is simply run again on the next occasion. */
    onOccasion: (chore: (occasion: Occasion) => unknown) => void chores.push(chore),
  };
}

export type Connection = ReturnType<typeof createConnection>;
