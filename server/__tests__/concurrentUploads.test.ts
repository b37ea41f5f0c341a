import { MINUTE_MS } from '@amblekin/core/rules/days';
import { caller } from '../../test/support/person';
import { worldPerTest } from '../../test/support/world';
import { homes, pageOf, ranksOf, settle, wholeBoard } from './support/boards';

// A failed batch is retried one upload at a time, which would hide a deadlock from the replies.
const rollbacks = [];
const noteRollbacks = ({ db }) => ({
  db: {
    ...db,
    transaction: work =>
      db.transaction(work).catch(error => {
        rollbacks.push(error.message);
        throw error;
      }),
  },
});
const world = worldPerTest({ adjust: noteRollbacks });

const READINGS = 8;
const stepsOf = (person, reading) => 1 + (((person + 1) * 7919 * (reading + 3)) % 20_011);

test('uploads and moves that race on two instances leave exact ranks, and every read is whole', async () => {
  const instances = [world, await world.addInstance()];
  const people = await world.people(...Array.from({ length: 16 }, (_, n) => `Walker ${n}`));
  const startMs = world.now().getTime() - READINGS * MINUTE_MS;
  const homeOf = n => (n % 2 ? homes.chicago : homes.chatham);

  const upload = (n, reading) =>
    caller(instances[(n + reading) % 2].url, people[n].token)
      .put('/steps', {
        timeZone: 'Europe/London',
        readAt: new Date(startMs + reading * MINUTE_MS).toISOString(),
        days: [{ date: people[n].today(), steps: stepsOf(n, reading) }],
      })
      .expect(200);

  async function moveAndRead(n, home) {
    await settle(world, people[n], home);
    const { rows, me } = await pageOf(people[n], 'world');
    expect(rows.map(row => row.rank)).toEqual(rows.map((_, index) => index + 1));
    expect(me).toEqual(rows.find(row => row.userId === people[n].id) ?? null);
  }

  await Promise.all(
    people.map(async (_, n) => {
      await Promise.all([
        moveAndRead(n, homes.queens),
        ...[1, 0, 4, 3].map(reading => upload(n, reading)),
      ]);
      await Promise.all([
        moveAndRead(n, homeOf(n)),
        ...[7, 2, 6, 5].map(reading => upload(n, reading)),
      ]);
    }),
  );

  expect(rollbacks).toEqual([]);
  const sorted = people
    .map((person, n) => ({ n, userId: person.id, steps: stepsOf(n, READINGS - 1) }))
    .sort((a, b) => b.steps - a.steps);
  expect((await wholeBoard(people[0], 'world', { limit: 5 })).rows).toMatchObject(
    sorted.map(({ userId, steps }, index) => ({ rank: index + 1, userId, steps })),
  );
  for (const one of sorted) {
    const town = sorted.filter(other => homeOf(other.n) === homeOf(one.n));
    expect((await ranksOf(people[one.n])).sevenDay.scopes).toMatchObject({
      city: { rank: town.indexOf(one) + 1, of: 8 },
      state: { rank: sorted.indexOf(one) + 1, of: 16 },
    });
  }
});
