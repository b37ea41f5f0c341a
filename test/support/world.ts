import { createDatabase, dropDatabase, throwawayUrl } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/devServer';
import { caller, signIn } from './person';

/** A Wednesday. */
export const MIDDAY = '2027-03-10T12:00:00.000Z';

/** The real server on a database of its own, with the clock at a fixed midday and no rate limits. */
export async function startWorld({ now = MIDDAY, adjust = undefined, extras = undefined } = {}) {
  const databaseUrl = throwawayUrl('test');
  await createDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
  const running = new Set();

  async function addInstance() {
    const instance = await startDevServer({
      databaseUrl,
      extras,
      adjust: (...given) => ({ rateScale: Infinity, ...adjust?.(...given) }),
    });
    running.add(instance);
    return { ...instance, stop: () => running.delete(instance) && instance.stop() };
  }

  const server = await addInstance();
  const nobody = caller(server.url);
  const setClock = to => nobody.put('/dev/clock', { now: new Date(to).toISOString() }).expect(200);
  await setClock(now);

  return {
    ...server,
    databaseUrl,
    db: server.parts.db,
    nobody,
    addInstance,
    now: () => server.parts.clock.now(),
    /** Both run every job that is then due. */
    setClock,
    advance: ms => setClock(server.parts.clock.now().getTime() + ms),
    person: (name, options?) => signIn(server, name, options),
    people: (...names) => Promise.all(names.map(name => signIn(server, name))),
    async stop() {
      await Promise.all([...running].map(instance => instance.stop()));
      await dropDatabase(databaseUrl);
    },
  };
}

/** For Jest: a new world for each test, behind one object. */
export function worldPerTest(options?) {
  const world = {} as Awaited<ReturnType<typeof startWorld>>;
  beforeEach(async () => void Object.assign(world, await startWorld(options)));
  afterEach(() => world.stop());
  return world;
}
