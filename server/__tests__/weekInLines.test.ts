import { makeGroup, noticeTitles, shareWalks } from '../../test/support/groups';
import { worldPerTest } from '../../test/support/world';
import { groupJobs } from '../src/jobs/groups';

const world = worldPerTest();
const MONDAY = '2027-03-15T00:00:00Z';
const READY = 'Your week in lines is ready';

const pageOf = async (person, group, query = '') =>
  (await person.get(`${group.path}/week-in-lines${query}`).expect(200)).body;
const weeksOf = async (person, group) => (await pageOf(person, group)).weeks;
const drawnFor = async (person, group) => (await weeksOf(person, group))[0].shapeIds;
const idsOf = (...shapes) => shapes.flat().map(shape => shape.id);

test('Monday brings one picture of last week’s shapes, and one notice', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben]);
  await shareWalks(ada, ['2027-03-07', '2027-03-15']);
  await shareWalks(ada, ['2027-03-09'], { linkOnly: true });
  const [bens, adas] = [
    await shareWalks(ben, ['2027-03-14']),
    await shareWalks(ada, ['2027-03-08']),
  ];
  await world.setClock('2027-03-14T23:58:00Z');
  expect(await weeksOf(ada, group)).toEqual([]);

  await world.setClock(MONDAY);
  await world.advance(60_000);
  const weeks = await weeksOf(ben, group);
  expect(weeks).toMatchObject([
    {
      groupId: group.id,
      weekStart: '2027-03-08',
      shapeIds: idsOf(adas, bens),
      shapes: [{ ownerId: ada.id }, { ownerId: ben.id }],
    },
  ]);
  expect(Object.keys(weeks[0].shapes[0])).toEqual(['id', 'ownerId', 'displayName', 'points']);
  expect(weeks[0].shapes[0].points).toHaveLength(256);
  expect((await group.seenBy(ben)).latestWeek).toMatchObject({ walkCount: 2 });
  expect(await noticeTitles(ben)).toEqual([READY]);
});

test.each([
  ['Europe/London', '2027-03-28T23:00:00Z', '2027-03-22'],
  ['America/Los_Angeles', '2027-03-15T07:00:00Z', '2027-03-08'],
  ['Australia/Sydney', '2027-04-04T14:00:00Z', '2027-03-29'],
])('the Monday after clocks change in %s begins at %s', async (timeZone, midnight, weekStart) => {
  const ada = await world.person('Ada');
  const group = await makeGroup(ada, [], { timeZone });
  const starts = async () => (await weeksOf(ada, group)).map(week => week.weekStart);
  await world.setClock(Date.parse(midnight) - 120_000);
  expect(await starts()).not.toContain(weekStart);
  await world.setClock(midnight);
  expect((await starts())[0]).toBe(weekStart);
});

test('a Sunday walk in Los Angeles joins a picture already made in Sydney, for one week', async () => {
  const ada = await world.person('Ada', { timeZone: 'Australia/Sydney' });
  const ben = await world.person('Ben', { timeZone: 'America/Los_Angeles' });
  const group = await makeGroup(ada, [ben], { timeZone: 'Australia/Sydney' });
  await world.setClock('2027-03-14T22:00:00Z');
  expect(await weeksOf(ada, group)).toMatchObject([{ shapes: [], anyoneOptedIn: true }]);
  expect(ben.today()).toBe('2027-03-14');
  const sundays = await shareWalks(ben, [ben.today()]);
  expect(await drawnFor(ada, group)).toEqual(idsOf(sundays));

  await world.setClock('2027-03-21T13:00:00Z');
  await shareWalks(ben, ['2027-03-13']);
  expect(await weeksOf(ada, group)).toMatchObject([
    { weekStart: '2027-03-15', shapeIds: [] },
    { weekStart: '2027-03-08', shapeIds: idsOf(sundays) },
  ]);
});

test('after downtime, several instances make each missed week once', async () => {
  const ada = await world.person('Ada');
  const groups = [await makeGroup(ada), await makeGroup(ada), await makeGroup(ada)];
  await shareWalks(ada, ['2027-03-10', '2027-03-24']);
  const instances = [world, await world.addInstance(), await world.addInstance()];
  const later = new Date('2027-03-31T12:00:00Z');
  await Promise.all(instances.map(({ parts }) => groupJobs.makeWeeksInLines(parts, later)));

  for (const group of groups) {
    expect((await weeksOf(ada, group)).map(week => [week.weekStart, week.walkCount])).toEqual([
      ['2027-03-22', 1],
      ['2027-03-15', 0],
      ['2027-03-08', 1],
    ]);
  }
  expect(await noticeTitles(ada)).toEqual([READY, READY, READY]);
  expect(await pageOf(ada, groups[0], '?limit=1&before=2027-03-22')).toMatchObject({
    weeks: [{ weekStart: '2027-03-15' }],
    hasEarlier: true,
  });
  expect((await pageOf(ada, groups[0], '?limit=1&before=2027-03-15')).hasEarlier).toBe(false);
});

test('a public group starts with nobody opted in, and opting in or joining exposes no earlier week', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const open = await makeGroup(ada, [ben], { isPublic: true });
  const closed = await makeGroup(ada);
  await shareWalks(ben, ['2027-03-10']);
  await world.setClock(MONDAY);
  await open.set(ben, { weekInLines: true }).expect(200);
  await closed.join(ben).expect(200);
  expect(await weeksOf(ada, open)).toMatchObject([{ shapes: [], anyoneOptedIn: false }]);
  expect(await drawnFor(ada, closed)).toEqual([]);
  expect(await noticeTitles(ada)).toEqual([]);

  const next = await shareWalks(ben, ['2027-03-15']);
  await world.setClock('2027-03-22T00:00:00Z');
  expect(await drawnFor(ada, open)).toEqual(idsOf(next));
});

test('a picture loses a shape however it is withdrawn', async () => {
  const ways = [
    (person, walkId) => person.delete(`/shapes/${walkId}`),
    person => person.patch('/me', { shareRouteShape: false }),
    person => group.set(person, { weekInLines: false }),
    person => group.set(person, { visible: false }),
    person => group.leave(person),
    person => person.put(`/blocks/${ada.id}`),
    person => person.delete('/me'),
  ];
  const [ada, ...others] = await world.people('Ada', ...ways.map((_, index) => `Walker ${index}`));
  const group = await makeGroup(ada, others);
  const shapes = [];
  for (const person of others) shapes.push(...(await shareWalks(person, ['2027-03-10'])));
  await world.setClock(MONDAY);

  for (const [index, withdraw] of ways.entries()) {
    expect(await drawnFor(ada, group)).toEqual(idsOf(shapes.slice(index)));
    await withdraw(others[index], shapes[index].walkId).expect(200);
  }
  expect((await group.seenBy(ada)).latestWeek).toMatchObject({ shapes: [], walkCount: 0 });
});

test('the switch holds for its own group alone, and other members’ phones are told at once', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const [one, other] = [await makeGroup(ada, [ben]), await makeGroup(ada, [ben])];
  const shapes = await shareWalks(ben, ['2027-03-10', '2027-03-17']);
  await world.setClock(MONDAY);
  const socket = await ada.socket();
  await one.set(ben, { weekInLines: false }).expect(200);
  await socket.next('changed');
  expect([await drawnFor(ada, one), await drawnFor(ada, other)]).toEqual([[], [shapes[0].id]]);

  await world.setClock('2027-03-22T00:00:00Z');
  await one.set(ben, { weekInLines: true }).expect(200);
  expect((await weeksOf(ada, one)).map(week => week.shapeIds)).toEqual([[], [shapes[0].id]]);
});

test('a full picture holds 100 shapes, and nobody is crowded out', async () => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  const group = await makeGroup(ada, [ben, cy]);
  await shareWalks(ada, Array(70).fill('2027-03-08'));
  await shareWalks(ben, Array(55).fill('2027-03-09'));
  await shareWalks(cy, Array(4).fill('2027-03-10'));
  await world.setClock(MONDAY);
  const [{ shapes, walkCount }] = await weeksOf(cy, group);
  const countOf = person => shapes.filter(shape => shape.ownerId === person.id).length;
  expect([walkCount, ...[ada, ben, cy].map(countOf)]).toEqual([129, 48, 48, 4]);
});
