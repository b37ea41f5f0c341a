import type { Server } from 'node:http';
import { HEARTBEAT_MS, LIVE_PATH } from '@amblekin/core/contracts/live';
import { parseStored } from '@amblekin/core/rules/json';
import { WebSocketServer, type WebSocket } from 'ws';
import { batcher } from '../database/batcher';
import { listenTo } from '../database/listener';
import { pushDueNotices } from '../jobs/pushNotices';
import type { ServerParts } from '../parts';
import { EVENTS_CHANNEL, serverEvent, type ServerEvent } from '../queries/events';
import { walkFrameHandler } from './frames';
import { serveLine } from './line';
import { relayEvents } from './relay';
import { CLOSE_TRY_AGAIN, createSwitchboard } from './switchboard';

const MAX_FRAME_BYTES = 4096;

export async function startLiveHub(parts: ServerParts, http: Server) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  const switchboard = createSwitchboard();
  const act = walkFrameHandler(parts);
  const unanswered = new WeakSet<WebSocket>();

  http.on('upgrade', (request, stream, head) => {
    const isForAnotherHandler = request.url !== LIVE_PATH && http.listenerCount('upgrade') > 1;
    if (isForAnotherHandler) return;
    sockets.handleUpgrade(request, stream, head, socket => {
      socket.on('pong', () => unanswered.delete(socket));
      serveLine(parts, switchboard, act, socket);
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);

  /** After events were lost, the only sure way to catch up is the one that a reconnection takes. */
  function resync() {
    for (const socket of sockets.clients) socket.close(CLOSE_TRY_AGAIN);
  }

  const relay = batcher((events: ServerEvent[]) =>
    relayEvents(parts, switchboard, events).catch((err: unknown) => {
      parts.log.warn({ err }, 'events could not be relayed');
      resync();
    }),
  );

  // Apart from the relay, so that a slow gateway holds up no frame. The job makes up for a failure.
  const push = batcher(() => pushDueNotices(parts, parts.clock.now()).catch(() => {}), Infinity);

  const stopListening = await listenTo(parts.settings.DATABASE_URL, EVENTS_CHANNEL, {
    onGap: resync,
    onPayload(payload) {
      const event = parseStored(serverEvent, payload);
      if (event) void relay(event);
      if (event?.kind === 'notices') void push(event);
    },
  });

  return {
    async stop() {
      clearInterval(heartbeat);
      sockets.close();
      for (const socket of sockets.clients) socket.terminate();
      await stopListening();
    },
  };
}
