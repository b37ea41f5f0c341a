import { randomUUID } from 'node:crypto';
import { journeyLengthM, repeatedStopIn, USUAL_DAY_M } from '@amblekin/core/rules/journey';
import { journeyAtKm, makeGroup } from '../../test/support/groups';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();
const [ashby, brookfield] = journeyAtKm(0, 10).stops;

test('ready-made journeys run from a family’s week to a year for a hundred, and each can be chosen', async () => {
  const ada = await world.person('Ada');
  const { journeys } = (await ada.get('/journeys').expect(200)).body;
  const personDays = journeys.map(journey => journeyLengthM(journey.stops) / USUAL_DAY_M);
  expect(new Set(journeys.map(journey => journey.id)).size).toBeGreaterThanOrEqual(12);
  expect(personDays[0] / 4).toBeLessThan(7);
  expect(personDays.at(-1) / 100).toBeGreaterThan(350);

  for (const { id, title, stops } of journeys) {
    expect(repeatedStopIn(stops)).toBeUndefined();
    const group = await makeGroup(ada, [], { journey: { templateId: id } });
    expect((await group.seenBy(ada)).group.journey).toMatchObject({
      title,
      stops,
      isTemplate: true,
    });
  }
});

test('a plan is measured the short way over the date line, and may be a round trip', async () => {
  const ada = await world.person('Ada');
  const measure = async stops =>
    (await ada.post('/journeys/measure', { stops }).expect(200)).body.stops.map(
      stop => stop.cumulativeM,
    );
  const islands = [179.5, -179.5].map(lon => ({ name: 'Island', lat: 0, lon }));
  expect(await measure(islands)).toEqual([0, 111_195]);
  expect(await measure([ashby, brookfield, ashby])).toEqual([0, 10_000, 20_000]);
});

test('a bad group is refused by naming the cause, and nothing is stored', async () => {
  const ada = await world.person('Ada');
  const plan = (...stops) => ({ journey: { title: 'Ours', stops } });
  const good = { name: 'Walkers', isPublic: false, timeZone: 'UTC', ...plan(ashby, brookfield) };
  for (const [change, cause] of [
    [{ name: ' ab ' }, /name: Use at least 3/],
    [{ name: 'x'.repeat(41) }, /name: Use at most 40/],
    [{ name: 'Nul\0 group' }, /name: Remove the hidden/],
    [{ isPublic: 'yes' }, /isPublic/],
    [{ timeZone: 'Mars/Olympus' }, /time ?zone/i],
    [{ journey: {} }, /templateId, or title and stops/],
    [{ journey: { templateId: randomUUID() } }, /No ready-made journey/],
    [plan(ashby), /at least 2 towns/],
    [plan(...Array(11).fill([ashby, brookfield]).flat()), /at most 20 towns/],
    [plan(ashby, ashby, brookfield), /twice running/],
    [plan(ashby, { ...brookfield, lat: 91 }), /stops.1.lat/],
    [plan(ashby, null), /stops.1/],
  ]) {
    expect((await ada.post('/groups', { ...good, ...change }).expect(400)).body.message).toMatch(
      cause,
    );
  }
  expect(await world.db.rows('SELECT FROM groups')).toEqual([]);
  await ada.post('/groups', { ...good, name: '👣'.repeat(40) }).expect(200);
});

describe('Discover', () => {
  const search = async (person, query) =>
    (await person.get(`/public-groups?${new URLSearchParams(query)}`).expect(200)).body;

  test('forgives case, accents, spaces, punctuation and word order', async () => {
    const [ada, eve] = await world.people('Ada', 'Eve');
    const cases = {
      'Café Crawlers': ['cafe', '  CRAWL   café ', 'cafe\u0301'],
      'St. John’s Striders': ["st john's", 'johns', 'St. John’s'],
      'Łódź Straße Club': ['lodz strasse'],
      'Прогулки вместе': ['ПРОГУЛКИ'],
      東京ウォーカーズ: ['東京'],
      '100% Uphill': ['100%', 'up_hill\\'],
    };
    for (const name of Object.keys(cases)) await makeGroup(ada, [], { name, isPublic: true });
    for (const [name, queries] of Object.entries(cases)) {
      for (const q of queries)
        expect([q, (await search(eve, { q })).groups]).toMatchObject([q, [{ name }]]);
    }
    expect((await search(eve, { q: 'c%s' })).groups).toEqual([]);
    for (const query of ['q=%00', 'cursor=9_9', 'limit=0', `q=${'a'.repeat(81)}`])
      await eve.get(`/public-groups?${query}`).expect(400);
  });

  test('pages through each group once, largest first, without one’s own or a blocked owner’s', async () => {
    const [ada, ben, eve] = await world.people('Ada', 'Ben', 'Eve');
    const small = await Promise.all([1, 2, 3, 4].map(() => makeGroup(ada, [], { isPublic: true })));
    const large = await makeGroup(ada, [ben], { isPublic: true });
    await makeGroup(ada, [eve], { isPublic: true });
    await makeGroup(ben, [], { isPublic: true });
    await eve.put(`/blocks/${ben.id}`);

    const pages = [await search(eve, { limit: 2 })];
    while (pages.at(-1).nextCursor)
      pages.push(await search(eve, { limit: 2, cursor: pages.at(-1).nextCursor }));
    const [first, ...rest] = pages.flatMap(page => page.groups.map(group => group.id));
    expect([pages.length, first, rest.sort()]).toEqual([
      3,
      large.id,
      small.map(group => group.id).sort(),
    ]);
  });
});
