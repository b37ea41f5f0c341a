import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { RequestHandler } from 'express';
import { createApp } from './app';
import { errorCode } from './database/faults';
import { startLiveHub } from './live/hub';
import type { ServerParts } from './parts';
import { SetupProblem } from './settings';

const SHUTDOWN_GRACE_MS = 5_000;

const stillStarting: RequestListener = (_request, response) => {
  const { status, body } = refusal('unavailable');
  response
    .writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' })
    .end(JSON.stringify(body));
};

export async function listen(host: string, port: number): Promise<Server> {
  const http = createServer(stillStarting).listen(port, host);
  await once(http, 'listening').catch((error: unknown) => {
    throw new SetupProblem(
      `Cannot listen on ${host}:${port} (${errorCode(error)}). Set PORT to a free port.`,
    );
  });
  return http;
}

/** Serves the API and the socket on a listening server. Stopping lets requests under way finish. */
export async function serve(http: Server, parts: ServerParts, extras: RequestHandler[] = []) {
  const hub = await startLiveHub(parts, http);
  http.off('request', stillStarting).on('request', createApp(parts, extras));
  return {
    async stop() {
      const closed = once(http.close(), 'close');
      const sweep = setInterval(() => http.closeIdleConnections(), 50);
      const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await hub.stop();
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
