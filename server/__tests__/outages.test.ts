import { forkInstance } from '../../dev/server/forkInstance';
import { startDevServer } from '../../dev/server/devServer';
import { cuttableLink } from '../../test/stand-ins/cuttableLink';
import { caller } from '../../test/support/person';
import { openTestSocket } from '../../test/support/testSocket';
import { until } from '../../test/support/until';
import { worldPerTest } from '../../test/support/world';
import { createLog } from '../src/log';

const world = worldPerTest();
const MOST_UPLOADS_EACH = 20_000;

/** Eight people upload rising totals until they are stopped. */
async function startUploading(url) {
  const people = await world.people(...Array.from({ length: 8 }, (_, index) => `Walker ${index}`));
  const statuses = [];
  const acknowledged = new Map();
  let going = true;
  const loops = people.map(async person => {
    for (let steps = 1; going && steps < MOST_UPLOADS_EACH; steps++) {
      const upload = {
        timeZone: 'UTC',
        readAt: new Date(Date.parse('2027-03-10') + steps).toISOString(),
        days: [{ date: '2027-03-10', steps }],
      };
      const { status } = await caller(url, person.token)
        .put('/steps', upload)
        .catch(() => ({ status: 'no answer' }));
      statuses.push(status);
      if (status === 200) acknowledged.set(person.id, steps);
    }
  });

  return {
    people,
    statuses,
    async sees(status) {
      const from = statuses.length;
      await until(() => statuses.slice(from).filter(one => one === status).length >= 40);
    },
    async expectNoneLost() {
      for (const [userId, steps] of [...acknowledged]) {
        expect(
          (await world.db.one('SELECT steps FROM step_snapshots WHERE user_id = $1', [userId]))
            .steps,
        ).toBeGreaterThanOrEqual(steps);
      }
    },
    async stop() {
      going = false;
      await Promise.all(loops);
    },
  };
}

test('while PostgreSQL is away callers get 503, nothing acknowledged is lost, and all recovers', async () => {
  const link = await cuttableLink(world.databaseUrl);
  const server = await startDevServer({
    databaseUrl: link.url,
    adjust: () => ({ rateScale: Infinity, log: createLog('error') }),
  });
  const load = await startUploading(server.url);
  try {
    await load.sees(200);
    link.cut();
    await load.sees(503);
    await load.expectNoneLost();
    const socket = await openTestSocket(server.url);
    socket.send({ type: 'hello', token: load.people[0].token });
    expect(await socket.closed).toBe(1013);

    await link.mend();
    await load.sees(200);
    // A socket that opens before the listener is back is closed, and a phone then opens another.
    await until(async () => {
      const again = await load.people[0].socket(server);
      return Promise.race([
        again.closed.then(() => false),
        new Promise(resolve => again.ws.once('message', resolve)),
      ]);
    });
    expect(new Set(load.statuses)).toEqual(new Set([200, 503]));
  } finally {
    await load.stop();
    await server.stop();
    link.cut();
  }
});

test('a server killed under load loses nothing acknowledged, and leaves the ranks whole', async () => {
  const doomed = await forkInstance(world.databaseUrl);
  const load = await startUploading(doomed.url);
  await load.sees(200).finally(doomed.kill);
  await load.stop();
  await load.expectNoneLost();
  const placings = await Promise.all(
    load.people.map(async person => (await person.get('/rankings')).body.today.scopes.world),
  );
  expect(placings.map(({ rank, of }) => `${rank}/${of}`).sort()).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map(rank => `${rank}/8`),
  );
});
