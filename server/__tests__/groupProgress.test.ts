import { DAY_MS, shiftDate } from '@amblekin/core/rules/days';
import fc from 'fast-check';
import { journeyAtKm, makeGroup, noticeTitles } from '../../test/support/groups';
import { caller } from '../../test/support/person';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();
const day = (date, distanceM, steps = 1000) => ({ date, steps, distanceM });

test('12 km along stops at 0, 10 and 25 km is the second town and 48%', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben]);
  await ada.upload(9000, 7000);
  await ben.upload(6500, 5000);

  const view = await group.seenBy(ben);
  expect(view.group).toMatchObject({
    ownerId: ada.id,
    progressM: 12_000,
    percent: 48,
    currentTown: 'Brookfield',
    state: 'active',
    membership: { role: 'member', visible: true, weekInLines: true, contributedM: 5000 },
  });
  expect(view.group.journey.stops.map(stop => stop.cumulativeM)).toEqual([0, 10_000, 25_000]);
  expect(view.rows).toMatchObject([
    { rank: 1, displayName: 'Ada', steps: 9000, distanceM: 7000, updatedAt: expect.any(String) },
    { rank: 2, displayName: 'Ben', steps: 6500, distanceM: 5000 },
  ]);
  expect(view).toMatchObject({ dailyM: 12_000, estimatedFinish: '2027-03-12' });
});

test('a joiner brings their days since the group was created, by its own calendar', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  // Midday on the 10th in London is already the 11th in Auckland.
  const group = await makeGroup(ada, [], { timeZone: 'Pacific/Auckland' });
  await world.advance(2 * DAY_MS);
  await ben.upload([day('2027-03-10', 4000), day('2027-03-11', 2000), day('2027-03-12', 300)]);
  expect((await group.join(ben)).body.group.progressM).toBe(2300);
  expect(await group.seenBy(ada, 'sevenDay')).toMatchObject({
    rows: [{ distanceM: 6300 }],
    unranked: [{ displayName: 'Ada' }],
    dailyM: 2100,
  });
});

test('hiding, a lowered total and leaving take distance away, and no town is announced twice', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben]);
  const expectAt = async (progressM, currentTown) =>
    expect((await group.seenBy(ada)).group).toMatchObject({ progressM, currentTown });
  await ada.upload(5000, 4000);
  await ben.upload(9000, 6000);
  await expectAt(10_000, 'Brookfield');

  await group.set(ben, { visible: false }).expect(200);
  await ben.upload(9900, 7000);
  await expectAt(4000, 'Ashby');
  await group.set(ben, { visible: true }).expect(200);
  await expectAt(11_000, 'Brookfield');
  await ben.upload(8000, 5999);
  await expectAt(9999, 'Ashby');
  await ben.upload(9900, 7000);
  await group.leave(ben).expect(200);
  await expectAt(4000, 'Ashby');
  expect(await noticeTitles(ada)).toEqual(['Sunday Strollers reached Brookfield']);
});

test('towns passed in one upload share one notice', async () => {
  const ada = await world.person('Ada');
  await makeGroup(ada, [], { journey: journeyAtKm(0, 1, 2, 3, 40) });
  await ada.upload(5000, 3500);
  expect(await noticeTitles(ada)).toEqual([
    'Sunday Strollers reached Brookfield, Carrow and Dunmere',
  ]);
});

test('completion is final, and the next journey counts from the following day', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben]);
  const next = { journey: { ...journeyAtKm(0, 50), title: 'Further' } };
  await ben.upload(30_000, 24_999);
  expect((await group.seenBy(ada)).group).toMatchObject({ percent: 99, state: 'active' });
  await ada.post(`${group.path}/journeys`, next).expect(409);

  await ben.upload(31_000, 26_000);
  await ben.upload(100, 50);
  await ada.upload(4000, 3000);
  expect(await group.seenBy(ben)).toMatchObject({
    group: { progressM: 26_000, percent: 100, state: 'completed', currentTown: 'Carrow' },
    estimatedFinish: null,
  });
  expect(await noticeTitles(ada)).toContain('Sunday Strollers completed its journey');

  await ben.post(`${group.path}/journeys`, next).expect(403);
  await ada.post(`${group.path}/journeys`, next).expect(200);
  await world.advance(DAY_MS);
  await ada.upload([day('2027-03-10', 9000), day('2027-03-11', 5000)]);
  expect(await group.seenBy(ben)).toMatchObject({
    group: { progressM: 5000, percent: 10, state: 'active', countsFrom: '2027-03-11' },
    earlierJourneys: [{ title: 'The North Road', lengthM: 25_000 }],
  });
});

test('an implausible day counts, marked, in a private group, and not at all in a public one', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const journey = journeyAtKm(0, 900);
  const closed = await makeGroup(ada, [ben], { journey });
  const open = await makeGroup(ada, [ben], { journey, isPublic: true });
  await ben.upload(100_000, 70_000);
  await world.advance(DAY_MS);
  await ben.upload(90_000, 60_000);
  await ben.upload(100_001, 60_000);

  expect(await closed.seenBy(ada)).toMatchObject({
    group: { progressM: 130_000 },
    rows: [{ steps: 100_001, flagged: true }],
  });
  expect(await open.seenBy(ada)).toMatchObject({
    group: { progressM: 70_000 },
    rows: [],
    ownDayLeftOut: false,
  });
  const week = await open.seenBy(ben, 'sevenDay');
  expect(week).toMatchObject({
    rows: [{ steps: 100_000, distanceM: 70_000 }],
    ownDayLeftOut: true,
  });
  expect(week.rows[0]).not.toHaveProperty('date');
  expect(week.rows[0]).not.toHaveProperty('flagged');
});

test('a suspended member adds nothing, and the job catches up when they are back', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben]);
  const suspend = at =>
    world.db.rows('UPDATE users SET suspended_at = $2 WHERE id = $1', [ben.id, at]);
  await ben.upload(9000, 9000);
  await suspend(world.now());
  await ada.upload(20_000, 17_000);
  expect(await group.seenBy(ada)).toMatchObject({
    group: { progressM: 17_000 },
    rows: [{ displayName: 'Ada' }],
    unranked: [],
  });
  expect((await ada.get(`${group.path}/members`)).body.members).toHaveLength(1);

  await suspend(null);
  await world.advance(1000);
  expect((await group.seenBy(ada)).group.state).toBe('completed');
});

test('progress equals the plain sum after any mix of simultaneous changes on two instances', async () => {
  const zones = ['Europe/London', 'Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Tokyo'];
  const people = await Promise.all(
    [...zones, ...zones].map((timeZone, index) => world.person(`Walker ${index}`, { timeZone })),
  );
  const second = await world.addInstance();
  const owner = await world.person('Owner');
  const far = journeyAtKm(0, 20, 100, 4000);
  const short = journeyAtKm(0, 120);
  const groups = [
    await makeGroup(owner, people, { journey: far }),
    await makeGroup(owner, people, { journey: far, isPublic: true }),
    await makeGroup(owner, people, { journey: short }),
  ];
  await world.advance(2 * DAY_MS);

  const act = ({ kind, who, where, elsewhere, daysAgo, distanceM, visible }) => {
    const [person, group] = [people[who], groups[where]];
    const http = elsewhere ? caller(second.url, person.token) : person;
    const days = [0, daysAgo].map(ago => day(shiftDate(person.today(), -ago), distanceM + ago));
    const upload = { timeZone: person.user.timeZone, readAt: world.now().toISOString(), days };
    return {
      upload: () => http.put('/steps', upload),
      join: () => group.join(http),
      leave: () => group.leave(http),
      hide: () => group.set(http, { visible }),
      remove: () => owner.delete(`${group.path}/members/${person.id}`),
      invite: () => owner.post(`${group.path}/invites`, { userId: person.id }),
      next: () => owner.post(`${groups[2].path}/journeys`, { journey: short }),
    }[kind]();
  };
  const action = fc.record({
    kind: fc.constantFrom(
      ...'upload upload upload join join leave hide remove invite next'.split(' '),
    ),
    who: fc.nat(people.length - 1),
    where: fc.nat(groups.length - 1),
    elsewhere: fc.boolean(),
    daysAgo: fc.integer({ min: 1, max: 4 }),
    distanceM: fc.oneof(fc.nat(20_000), fc.integer({ min: 99_995, max: 100_005 })),
    visible: fc.boolean(),
  });

  const bursts = fc.array(action, { minLength: 12, maxLength: 20 });
  for (const burst of fc.sample(bursts, { seed: 6, numRuns: 30 })) {
    const replies = await Promise.all(burst.map(act));
    expect(replies.filter(reply => reply.status >= 500).map(reply => reply.req.path)).toEqual([]);
    for (const { id, seenBy } of groups) {
      const { group } = await seenBy(owner);
      const { plainM } = await world.db.one(
        `SELECT coalesce(sum(s.distance_m), 0) AS "plainM" FROM memberships m JOIN step_snapshots s USING (user_id)
         WHERE m.group_id = $1 AND m.visible AND s.date >= $2 AND NOT (s.distance_m > 100000 AND $3)`,
        [id, group.countsFrom, group.isPublic],
      );
      if (group.state === 'active') expect(group.progressM).toBe(plainM);
      else expect([id, group.progressM >= 120_000]).toEqual([groups[2].id, true]);
    }
  }
}, 90_000);
