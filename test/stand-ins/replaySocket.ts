import { once } from 'node:events';
import { clientFrame, CLOSE_SIGNED_OUT, LIVE_PATH } from '@amblekin/core/contracts/live';
import { WebSocketServer } from 'ws';

/** A local socket server that greets a client as ours does, and then replays the given frames. */
export async function startReplaySocket(frames = []) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: LIVE_PATH });
  await once(server, 'listening');

  const replay = {
    url: `http://127.0.0.1:${server.address().port}`,
    /** `down` drops each connection at once, and `silent` answers nothing. */
    mood: 'well',
    connections: 0,
    heard: [],
    openCount: () => server.clients.size,
    dropAll: () => server.clients.forEach(socket => socket.terminate()),
    stop() {
      replay.dropAll();
      return new Promise(resolve => server.close(resolve));
    },
  };

  server.on('connection', socket => {
    replay.connections++;
    if (replay.mood === 'down') return socket.terminate();
    const send = frame => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));
    socket.on('message', data => {
      const frame = clientFrame.parse(JSON.parse(data.toString()));
      replay.heard.push(frame);
      if (replay.mood === 'silent') return;
      if (frame.type === 'ping') send({ type: 'pong' });
      if (frame.type !== 'hello') return;
      if (frame.token === 'expired') socket.close(CLOSE_SIGNED_OUT);
      else [{ type: 'ready' }, ...frames].forEach(send);
    });
  });
  return replay;
}
