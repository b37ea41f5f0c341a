import {
  CLOSE_SIGNED_OUT,
  HEARTBEAT_MS,
  LIVE_PATH,
  serverFrame,
  type ClientFrame,
} from '@amblekin/core/contracts/live';
import { parseStored } from '@amblekin/core/rules/json';
import { WebsocketBuilder, type Backoff, type Websocket } from 'websocket-ts';
import type { OpenChannel } from './liveChannel';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;
const ANSWER_WITHIN_MS = 10_000;

/** Doubles up to a cap. Half of each wait is random, so phones do not all return at once. */
function jitteredBackoff() {
  const backoff = {
    retries: 0,
    current: 0,
    next(): number {
      const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** backoff.retries++);
      return (backoff.current = (ceiling * (1 + Math.random())) / 2);
    },
    // The library resets when a socket opens, but only `ready` shows that the server is well.
    reset() {},
  } satisfies Backoff;
  return backoff;
}

export const socketChannel =
  (serverUrl: string): OpenChannel =>
  ({ token, onFrame, onDrop, onSignedOut }) => {
    const backoff = jitteredBackoff();
    let phase: 'connecting' | 'ready' | 'waiting' | 'closed' = 'connecting';
    let deadline: ReturnType<typeof setTimeout> | undefined;
    let socket = connect();
    const heartbeat = setInterval(probe, HEARTBEAT_MS);

    function expectAnswer() {
      deadline ??= setTimeout(startOver, ANSWER_WITHIN_MS);
    }

    function enter(next: typeof phase) {
      const dropped = phase === 'ready' && next !== 'ready';
      phase = next;
      clearTimeout(deadline);
      deadline = undefined;
      if (dropped) onDrop();
    }

    function beginAttempt() {
      enter('connecting');
      expectAnswer();
    }

    function connect(): Websocket {
      beginAttempt();
      // A socket that was replaced can still report its last events.
      const isCurrent = (source: Websocket) => source === socket && phase !== 'closed';
      return new WebsocketBuilder(serverUrl.replace(/^http/, 'ws') + LIVE_PATH)
        .withBackoff(backoff)
        .onRetry(beginAttempt)
        .onOpen(source => {
          // With the keychain locked no hello goes out, and the deadline tries again.
          token().then(
            value => source.send(JSON.stringify({ type: 'hello', token: value })),
            () => {},
          );
        })
        .onMessage((source, event: { data: unknown }) => {
          if (!isCurrent(source)) return;
          const frame = parseStored(serverFrame, String(event.data));
          if (phase === 'ready' || frame?.type === 'ready') {
            enter('ready');
            backoff.retries = 0;
            if (frame) onFrame(frame);
          }
        })
        .onClose((source, event: { code: number }) => {
          if (!isCurrent(source)) return;
          if (event.code !== CLOSE_SIGNED_OUT) return enter('waiting');
          close();
          onSignedOut();
        })
        .build();
    }

    function startOver() {
      socket.close();
      socket = connect();
    }

    function send(frame: ClientFrame) {
      if (phase === 'ready') socket.send(JSON.stringify(frame));
    }

    function probe() {
      if (phase !== 'ready') return;
      send({ type: 'ping' });
      expectAnswer();
    }

    function close() {
      enter('closed');
      clearInterval(heartbeat);
      socket.close();
    }

    return { send, close, nudge: () => (phase === 'waiting' ? startOver() : probe()) };
  };
