import { fileURLToPath } from 'node:url';
import { createServer as createVite, type ViteDevServer } from 'vite';
import { startJobTicker } from '../../server/src/jobs/ticker';
import { runUntilStopped } from '../../server/src/runUntilStopped';
import { startSampleWorld } from '../sample';
import { allowDevPage } from './allowDevPage';
import { devDatabaseUrl } from './databases';
import { startDevServer } from './devServer';
import { prepareDatabase } from './prepareDatabase';

await runUntilStopped(async () => {
  const databaseUrl = devDatabaseUrl();
  const { PORT, RATE_LIMITS, SAMPLE_DATA } = process.env;
  await prepareDatabase(databaseUrl);

  let vite: ViteDevServer | undefined;
  const server = await startDevServer({
    databaseUrl,
    port: Number(PORT || 4600),
    logPush: console.log,
    adjust: () => ({ rateScale: RATE_LIMITS === '0' ? Infinity : 1 }),
    async extras(http) {
      vite = await createVite({
        configFile: fileURLToPath(new URL('../vite.config.ts', import.meta.url)),
        server: { middlewareMode: true, hmr: { server: http } },
      });
      return [allowDevPage, vite.middlewares];
    },
  });
  const ticker = await startJobTicker(server.parts);
  const stopSamples =
    SAMPLE_DATA === '0' ? undefined : await startSampleWorld(server.url, server.parts);
  console.log(`Amblekin is running at ${server.url}`);

  return async () => {
    stopSamples?.();
    await Promise.all([vite?.close(), ticker.stop()]);
    await server.stop();
  };
});
