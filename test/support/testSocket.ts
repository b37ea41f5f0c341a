import { once } from 'node:events';
import { WebSocket } from 'ws';
import { until } from './until';

/** A real socket that keeps every frame it gets. */
export async function openTestSocket(serverUrl) {
  const ws = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`);
  const frames = [];
  const taken = new Set();
  ws.on('message', data => frames.push(JSON.parse(data.toString())));
  ws.on('error', () => {});
  const closed = new Promise(resolve => ws.on('close', resolve));
  await once(ws, 'open');

  const socket = {
    ws,
    frames,
    /** Resolves to the close code. */
    closed,
    send: frame => ws.send(JSON.stringify(frame)),
    ofType: type => frames.filter(frame => frame.type === type),
    /** The first such frame that no earlier call has taken. */
    next: (type, matches = _frame => true) =>
      until(() => {
        const frame = socket.ofType(type).find(one => !taken.has(one) && matches(one));
        if (!frame)
          throw new Error(`No matching ${type} frame among ${JSON.stringify(frames.slice(-8))}`);
        taken.add(frame);
        return frame;
      }),
    async join(sessionId, extra = {}) {
      socket.ofType('participants').forEach(frame => taken.add(frame));
      socket.send({ type: 'join', sessionId, ...extra });
      return socket.next('participants', frame => frame.sessionId === sessionId);
    },
  };
  return socket;
}
