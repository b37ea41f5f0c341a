import { fileURLToPath } from 'node:url';
import { config as loadDotenv } from 'dotenv';
import { createRemoteJWKSet } from 'jose';
import { migrate } from './database/migrate';
import { openDatabase } from './database/pool';
import { APPLE_ORIGIN, createAppleGateway } from './gateways/apple';
import { openAppleTokens } from './gateways/appleTokens';
import { startJobTicker } from './jobs/ticker';
import { createLog } from './log';
import type { ServerParts } from './parts';
import { openPlaces } from './places';
import { runUntilStopped } from './runUntilStopped';
import { listen, serve } from './server';
import { readSettings } from './settings';

await runUntilStopped(async () => {
  loadDotenv({ quiet: true });
  const settings = readSettings(process.env);
  const places = openPlaces(fileURLToPath(new URL('../dist/places.bin', import.meta.url)));
  await migrate(settings.DATABASE_URL, fileURLToPath(new URL('../migrations', import.meta.url)));

  const log = createLog('info');
  const parts: ServerParts = {
    settings,
    log,
    places,
    db: openDatabase(settings.DATABASE_URL, log),
    clock: { now: () => new Date() },
    apple: createAppleGateway({
      keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
      bundleId: settings.APPLE_BUNDLE_ID,
    }),
    appleTokens: await openAppleTokens(settings, APPLE_ORIGIN),
    rateScale: 1,
  };
  const server = await serve(await listen(settings.HOST, settings.PORT), parts);
  const ticker = await startJobTicker(parts);
  log.info({ host: settings.HOST, port: settings.PORT }, 'listening');

  return async () => {
    await Promise.all([server.stop(), ticker.stop()]);
    await parts.db.close();
  };
});
