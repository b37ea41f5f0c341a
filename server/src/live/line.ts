import { clientFrame, CLOSE_SIGNED_OUT, type ClientFrame } from '@amblekin/core/contracts/live';
import { checked, refusal } from '@amblekin/core/contracts/refusals';
import { inTurn } from '@amblekin/core/rules/inTurn';
import { parseStored } from '@amblekin/core/rules/json';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { refusalFor } from '../middleware/errors';
import { callerWith, type Caller } from '../middleware/sessionTokens';
import type { ServerParts } from '../parts';
import type { WalkFrame } from './frames';
import { CLOSE_TRY_AGAIN, sendFrame, type Switchboard } from './switchboard';

const HELLO_WITHIN_MS = 15_000;
const CLOSE_POLICY = 1008;
const RATE_WINDOW_MS = 10_000;
// A phone sends about three in that time.
const FRAMES_PER_WINDOW = 100;

/** Serves one socket: its hello, its rate, and its frames in the order they came. */
export function serveLine(
  parts: ServerParts,
  switchboard: Switchboard,
  act: (userId: string, frame: WalkFrame) => Promise<void>,
  socket: WebSocket,
) {
  const turn = inTurn();
  const helloDeadline = setTimeout(() => socket.close(CLOSE_POLICY), HELLO_WITHIN_MS);
  let caller: Caller | undefined;
  let window = { fromMs: 0, frames: 0 };

  async function answer(frame: ClientFrame) {
    if (frame.type === 'hello') {
      if (caller) throw refusal('invalid', 'This socket has already said hello.');
      caller = await callerWith(parts, frame.token);
      if (!caller) throw refusal('signed-out');
      clearTimeout(helloDeadline);
      if (socket.readyState === socket.OPEN) switchboard.add(socket, caller);
      return sendFrame(socket, { type: 'ready' });
    }
    if (!caller) throw refusal('signed-out');
    if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });
    await act(caller.userId, frame);
    if (frame.type === 'leave') sendFrame(socket, { type: 'left' });
  }

  async function receive(text: string) {
    let frame: ClientFrame | undefined;
    try {
      const json = parseStored(z.unknown(), text);
      if (json === undefined) throw refusal('invalid', 'The frame is not valid JSON.');
      frame = checked(clientFrame, json);
      await answer(frame);
    } catch (error) {
      const { status, body } = refusalFor(error, parts.log);
      sendFrame(socket, {
        type: 'refused',
        ...body,
        sessionId: frame?.type === 'join' ? frame.sessionId : undefined,
      });
      if (!caller) socket.close(status >= 500 ? CLOSE_TRY_AGAIN : CLOSE_SIGNED_OUT);
    }
  }

  socket.on('message', (data: Buffer) => {
    if (performance.now() - window.fromMs > RATE_WINDOW_MS)
      window = { fromMs: performance.now(), frames: 0 };
    if (++window.frames <= FRAMES_PER_WINDOW * parts.rateScale)
      return void turn(() => receive(data.toString()));
    sendFrame(socket, { type: 'refused', ...refusal('too-fast').body });
    socket.close(CLOSE_POLICY);
  });
  // ws has already closed the socket, with the fitting code, when it reports a bad or oversize frame.
  socket.on('error', () => {});
  socket.on('close', () => clearTimeout(helloDeadline));
}
