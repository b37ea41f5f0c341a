import {
  LIVE_PATH,
  serverFrame,
  startLiveSession,
  type ClientFrame,
} from '@amblekin/core/contracts/live';
import { parseStored } from '@amblekin/core/rules/json';
import { WebSocket } from 'ws';
import type { SamplePerson } from './samplePerson';

const REPORT_EVERY_S = 5;
const STEPS_A_SECOND = 1.8;
const WALK_S = 75 * 60;

/** Keeps a sample friend out walking through the real socket. They return any cheer. */
export function keepWalking(serverUrl: string, walker: SamplePerson) {
  let socket: WebSocket | undefined;
  let elapsedS = 18 * 60;
  const send = (frame: ClientFrame) =>
    socket?.readyState === WebSocket.OPEN && socket.send(JSON.stringify(frame));
  const report = () =>
    send({ type: 'steps', elapsedS, steps: Math.round(elapsedS * STEPS_A_SECOND) });

  async function setOut() {
    const [token, session] = [await walker.token(), await walker.call(startLiveSession, {})];
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH)
      .on('error', () => {})
      .on('open', () => {
        send({ type: 'hello', token });
        send({ type: 'join', sessionId: session.id });
        report();
      })
      .on('message', (data: Buffer) => {
        const frame = parseStored(serverFrame, data.toString());
        if (frame?.type === 'cheered')
          setTimeout(() => send({ type: 'cheer', userId: frame.userId }), 3000);
        if (frame?.type === 'refused' && frame.error === 'walk-unavailable') socket?.close();
      });
  }

  function tick() {
    elapsedS = (elapsedS + REPORT_EVERY_S) % WALK_S;
    if (!socket || socket.readyState === WebSocket.CLOSED) setOut().catch(() => {});
    else report();
  }
  tick();
  const timer = setInterval(tick, REPORT_EVERY_S * 1000);

  return () => {
    clearInterval(timer);
    socket?.close();
  };
}
