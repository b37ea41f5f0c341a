import { HOUR_MS, shiftDate } from '@amblekin/core/rules/days';
import { worldPerTest } from '../../test/support/world';
import { refreshStandings } from '../src/queries/standings';
import { homes, linesOf, pageOf, ranksOf, settle, wholeBoard } from './support/boards';

const world = worldPerTest();

async function walker(name, steps, home = homes.nowhere) {
  const person = await world.person(name);
  await settle(world, person, home);
  await person.upload(steps);
  return person;
}

const placings = async (person, period = 'today') =>
  Object.entries((await ranksOf(person))[period].scopes)
    .map(([scope, { rank, of }]) => `${scope} ${rank}/${of}`)
    .join(', ');

test('a board is known by its whole chain of names, and an absent level has none', async () => {
  const ann = await walker('Ann', 1000, homes.springfieldIllinois);
  await walker('Ben', 2000, homes.springfieldIllinois);
  await walker('Cat', 3000, homes.chatham);
  const dev = await walker('Dev', 4000, homes.ruralIllinois);
  await walker('Eve', 5000, homes.springfieldMissouri);
  const fay = await walker('Fay', 6000, homes.singapore);
  const gus = await walker('Gus', 500);

  expect(await placings(ann)).toBe(
    'friends 1/1, city 2/2, county 3/3, state 4/4, country 5/5, world 6/7',
  );
  expect(await placings(dev)).toBe('friends 1/1, county 1/1, state 1/4, country 2/5, world 3/7');
  expect(await placings(fay)).toBe('friends 1/1, city 1/1, country 1/1, world 1/7');
  expect(await placings(gus)).toBe('friends 1/1, world 7/7');
  expect(await linesOf(ann, 'city')).toEqual(['1 Ben 2000', '2 Ann 1000']);
  await dev.get('/rankings/city').expect(404);

  await settle(world, ann, homes.springfieldMissouri);
  expect(await linesOf(ann, 'city')).toEqual(['1 Eve 5000', '2 Ann 1000']);
});

test('a town that spans counties has one board', async () => {
  const ann = await walker('Ann', 1000, homes.brooklyn);
  await walker('Ben', 2000, homes.queens);
  expect(await placings(ann)).toContain('city 2/2, county 1/1');
});

test('five equal people, two to a page, each show once', async () => {
  const people = await Promise.all(
    ['Ann', 'Ben', 'Cat', 'Dev', 'Eve'].map(name => walker(name, 5000)),
  );
  await people[0].befriend(...people.slice(1));
  const ids = people.map(person => person.id).sort();
  await world.db.rows(`UPDATE step_snapshots SET updated_at = '2027-03-10T11:00:00.123456Z'`);
  await refreshStandings(world.db, ids, world.now());

  for (const scope of ['friends', 'world']) {
    const { rows, pages } = await wholeBoard(people[0], scope, { limit: 2 });
    expect(rows.map(row => [row.rank, row.userId])).toEqual(
      ids.map((id, index) => [index + 1, id]),
    );
    expect(pages).toBe(3);
  }
});

test('a cursor outlives the row that it was taken from', async () => {
  const [ann, ben, cat] = [
    await walker('Ann', 300),
    await walker('Ben', 200),
    await walker('Cat', 100),
  ];
  await ann.befriend(ben, cat);
  const { nextCursor: cursor } = await pageOf(ann, 'world', { limit: 2 });
  await ben.delete('/me').expect(200);
  for (const scope of ['friends', 'world'])
    expect(await pageOf(ann, scope, { cursor })).toMatchObject({
      rows: [{ rank: 2, displayName: 'Cat' }],
      me: { rank: 1 },
      nextCursor: null,
    });
});

test('a bad cursor, scope, period or limit is refused by name', async () => {
  const ann = await walker('Ann', 100);
  const cursors = [
    '',
    'garbage',
    '\0',
    "1_1_'; --",
    `-1_0_${ann.id}`,
    `1e3_0_${ann.id}`,
    `${2 ** 31}_0_${ann.id}`,
    `1_${'9'.repeat(17)}_${ann.id}`,
    `1_0_${ann.id}\n`,
    'x'.repeat(500),
  ];
  const faults = [
    ...cursors.map(cursor => `cursor=${encodeURIComponent(cursor)}`),
    ...['cursor=a&cursor=b', 'period=month', 'limit=0', 'limit=101', 'limit=1.5', 'limit=ten'],
  ];
  for (const scope of ['friends', 'world']) {
    for (const fault of faults) {
      const { body } = await ann.get(`/rankings/${scope}?${fault}`).expect(400);
      expect(body.message).toContain(fault.split('=')[0]);
    }
    const cursor = `0_${'9'.repeat(14)}_${ann.id}`;
    expect((await pageOf(ann, scope, { cursor })).rows).toEqual([]);
  }
  expect((await ann.get('/rankings/galaxy').expect(400)).body.message).toContain('scope');
});

test('a block hides each from the other, counts once if mutual, and changes nothing for others', async () => {
  const [ann, ben, cat] = [
    await walker('Ann', 100),
    await walker('Ben', 300),
    await walker('Cat', 200),
  ];
  for (const [blocker, blocked] of [
    [ann, ben],
    [ben, ann],
  ]) {
    await blocker.put(`/blocks/${blocked.id}`).expect(200);
    expect(await linesOf(ann, 'world')).toEqual(['1 Cat 200', '2 Ann 100']);
    expect(await linesOf(ben, 'world')).toEqual(['1 Ben 300', '2 Cat 200']);
    expect(await placings(ann)).toContain('world 2/2');
    expect(await placings(cat)).toContain('world 2/3');
  }
});

test('with Public boards off, one reads those boards and is on none', async () => {
  const [ann, ben] = [
    await walker('Ann', 900, homes.singapore),
    await walker('Ben', 300, homes.singapore),
  ];
  await ann.befriend(ben);
  await ann.patch('/me', { publicBoards: false }).expect(200);
  await ann.upload(950);
  expect(await placings(ann)).toBe('friends 1/2, city null/1, country null/1, world null/1');
  expect(await pageOf(ann, 'city')).toMatchObject({
    rows: [{ rank: 1, displayName: 'Ben' }],
    me: null,
  });

  await ann.patch('/me', { publicBoards: true }).expect(200);
  expect(await linesOf(ben, 'city')).toEqual(['1 Ann 950', '2 Ben 300']);
});

test.each([
  ['steps', 100_001, 0],
  ['distance', 9000, 100_001],
])('a day flagged for its %s counts only among friends', async (_, steps, distanceM) => {
  const [ann, ben] = [await world.person('Ann'), await walker('Ben', 5000)];
  await ann.befriend(ben);
  await ann.upload([{ date: shiftDate(ann.today(), -1), steps: 2000 }]);
  expect((await ann.upload(100_000, 100_000)).today).toMatchObject({
    flagged: false,
    scopes: { world: { rank: 1 } },
  });

  expect((await ann.upload(steps, distanceM)).today).toMatchObject({ steps, flagged: true });
  expect(await placings(ann)).toBe('friends 1/2, world null/1');
  expect(await linesOf(ben, 'world')).toEqual(['1 Ben 5000']);
  expect(await linesOf(ben, 'world', 'sevenDay')).toEqual(['1 Ben 5000', '2 Ann 2000']);
  expect((await pageOf(ben, 'friends')).rows[0]).toMatchObject({ steps, flagged: true });

  await world.advance(13 * HOUR_MS);
  expect(await linesOf(ben, 'world')).toEqual(['1 Ben 0', '2 Ann 0']);
});

test('a public row gives away neither a date nor a flag', async () => {
  const { rows, me } = await pageOf(await walker('Ann', 100), 'world');
  expect(rows).toEqual([me]);
  expect(Object.keys(me)).toEqual([
    'rank',
    'userId',
    'displayName',
    'steps',
    'updatedAt',
    'hourly',
  ]);
});
