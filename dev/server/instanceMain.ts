// One more server on a prepared database, without the dev page. `forkInstance` starts it.
import { startDevServer } from './devServer';

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL ?? '',
  port: Number(process.env.PORT),
  adjust: () => ({ rateScale: Infinity }),
});
process.on('message', () => process.send?.(process.resourceUsage().maxRSS / 1024));
process.on('disconnect', () => process.exit());
process.send?.(server.url);
