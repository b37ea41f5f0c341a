import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { openDatabase } from '../../server/src/database/pool';
import { createAppleGateway } from '../../server/src/gateways/apple';
import { jobs } from '../../server/src/jobs';
import { createLog } from '../../server/src/log';
import type { ServerParts } from '../../server/src/parts';
import { route } from '../../server/src/routes/route';
import { routerFor } from '../../server/src/routes/router';
import { listen, serve } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { getDevClock, putDevClock, signDevIdentity } from '../contracts';
import { localPushGateway } from '../push/gateway';
import { startDevClock } from './clock';
import { openDevApple } from './identity';
import { devPlaces } from './places';

interface DevServerOptions {
  databaseUrl: string;
  port?: number;
  logPush?: (line: string) => void;
  /** Lets a caller hand in other parts, such as a log or a gateway of its own. */
  adjust?: (
    parts: ServerParts,
    apple: Awaited<ReturnType<typeof openDevApple>>,
  ) => Partial<ServerParts>;
  extras?: (http: Server, parts: ServerParts) => Promise<RequestHandler[]>;
}

/** The real server on a prepared database, with Apple and the clock stood in for. */
export async function startDevServer({
  databaseUrl,
  port = 0,
  logPush = () => {},
  adjust,
  extras,
}: DevServerOptions) {
  const http = await listen('127.0.0.1', port);
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SERVER_SECRET: 'this secret is for development and nothing else',
    APPLE_BUNDLE_ID: 'com.example.amblekin',
    APPLE_TEAM_ID: 'DEVTEAM000',
    CONTACT_EMAIL: 'hello@example.com',
  });
  const log = createLog('warn');
  const db = openDatabase(databaseUrl, log);
  const clock = await startDevClock(db);
  const apple = await openDevApple(db, settings.APPLE_BUNDLE_ID);
  const localPush = localPushGateway(logPush);
  const usual: ServerParts = {
    push: localPush.gateway,
    settings,
    log,
    db,
    clock,
    places: devPlaces,
    rateScale: 1,
    apple: createAppleGateway({ keys: apple.keys, bundleId: settings.APPLE_BUNDLE_ID }),
  };
  const parts = { ...usual, ...adjust?.(usual, apple) };

  async function runJobs() {
    for (const job of Object.values(jobs)) await job(parts, clock.now());
  }

  const devRoutes = routerFor({ ...parts, rateScale: Infinity }, [
    route(signDevIdentity, async ({ body, now }) => ({
      identityToken: await apple.identityToken(body, now),
    })),
    localPush.channel,
    route(getDevClock, () => Promise.resolve(clock.reading())),
    route(putDevClock, async ({ body }) => {
      await clock.set(new Date(body.now));
      await runJobs();
      return clock.reading();
    }),
  ]);
  const server = await serve(http, parts, [devRoutes, ...((await extras?.(http, parts)) ?? [])]);

  return {
    url,
    parts,
    apple,
    runJobs,
    async stop() {
      clock.stop();
      await server.stop();
      await db.close();
    },
  };
}
