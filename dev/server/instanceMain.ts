// One more server on a prepared database, without the dev page. `forkInstance` starts it.
import { startDevServer } from './devServer';
import { reportToParent } from './forkInstance';

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL ?? '',
  port: Number(process.env.PORT),
  adjust: () => ({ rateScale: Infinity }),
});
reportToParent(server.url);
