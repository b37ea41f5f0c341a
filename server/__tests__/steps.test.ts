import { datesEnding, DAY_MS, HOUR_MS, MINUTE_MS, shiftDate } from '@amblekin/core/rules/days';
import { caller } from '../../test/support/person';
import { worldPerTest } from '../../test/support/world';
import { storeUploads } from '../src/queries/steps';
import { linesOf, pageOf, ranksOf } from './support/boards';

const log = { info() {}, warn() {}, error: jest.fn() };
const world = worldPerTest({ adjust: () => ({ log }) });
beforeEach(() => log.error.mockClear());

const TODAY = '2027-03-10';
const daysAgo = count => shiftDate(TODAY, -count);
const readAt = (offsetMs = 0) => new Date(world.now().getTime() + offsetMs).toISOString();
const bodyOf = (days, more = {}) => ({
  timeZone: 'Europe/London',
  readAt: readAt(),
  days,
  ...more,
});
const send = async (person, days, more?) =>
  (await person.put('/steps', bodyOf(days, more)).expect(200)).body;
const stored = async person =>
  (
    await world.db.rows(
      'SELECT date, steps, distance_m FROM step_snapshots WHERE user_id = $1 ORDER BY date',
      [person.id],
    )
  ).map(Object.values);
const updatedAt = async (person, period = 'today') =>
  (await pageOf(person, 'world', { period })).me.updatedAt;

test('an upload is answered with the ranks that Today then reads', async () => {
  const ann = await world.person('Ann');
  const alone = { friends: { rank: 1, of: 1 }, world: { rank: 1, of: 1 } };
  const reply = await ann.upload(5000);
  expect(reply.today).toEqual({ steps: 5000, flagged: false, scopes: alone });
  expect(await ranksOf(ann)).toEqual(reply);
});

test('a total replaces the one before, so phone and watch are never added up', async () => {
  const ann = await world.person('Ann');
  await ann.upload(4000);
  expect((await ann.upload(4200)).today.steps).toBe(4200);
});

test('travel does not reset the day', async () => {
  await world.setClock('2027-03-11T06:00:00Z');
  const ann = await world.person('Ann', { timeZone: 'Asia/Tokyo' });
  await ann.upload(6000);
  const ranks = await send(ann, [{ date: '2027-03-11', steps: 6500 }], {
    timeZone: 'Asia/Bangkok',
  });
  expect([ranks.today.steps, ranks.sevenDay.steps]).toEqual([6500, 6500]);
  expect((await ann.get('/me')).body.user.timeZone).toBe('Asia/Bangkok');
});

test('a walk over midnight leaves each day its own steps', async () => {
  await world.setClock('2027-03-10T23:57:00Z');
  const ann = await world.person('Ann');
  await ann.upload(700);
  const walk = await ann.startWalk();
  await world.setClock('2027-03-11T00:02:00Z');
  walk.send({ type: 'steps', steps: 1000, elapsedS: 600, date: '2027-03-11', todaySteps: 300 });
  await walk.next('friendLive', row => row.walk?.steps === 1000);
  expect(await linesOf(ann, 'friends')).toEqual(['1 Ann 300']);

  const ranks = await ann.upload(300);
  expect([ranks.today.steps, ranks.sevenDay.steps]).toEqual([300, 1000]);
  expect(await stored(ann)).toEqual([
    [TODAY, 700, 0],
    ['2027-03-11', 300, 0],
  ]);
});

test('a walk is not counted twice, and only friends see it before it is uploaded', async () => {
  const [ann, ben] = await world.people('Ann', 'Ben');
  await ann.befriend(ben);
  await ann.upload(500);
  await ben.upload(2490);
  const walk = await ann.startWalk();
  walk.send({ type: 'steps', steps: 2000, elapsedS: 1200 });
  await walk.next('friendLive', row => row.steps === 2500);
  expect(await linesOf(ben, 'friends')).toEqual(['1 Ann 2500', '2 Ben 2490']);
  expect(await linesOf(ben, 'world')).toEqual(['1 Ben 2490', '2 Ann 500']);
  expect((await ranksOf(ben)).today.scopes).toMatchObject({
    friends: { rank: 2 },
    world: { rank: 1 },
  });

  await ann.upload(2480);
  expect(await linesOf(ben, 'friends')).toEqual(['1 Ann 2500', '2 Ben 2490']);
  walk.send({ type: 'leave' });
  await walk.next('friendLive', row => row.steps === 2480);
  expect(await linesOf(ben, 'friends')).toEqual(['1 Ben 2490', '2 Ann 2480']);
});

test('one odd day does not spoil an upload', async () => {
  const ann = await world.person('Ann');
  await ann.upload([
    { date: daysAgo(30), steps: 1 },
    { date: daysAgo(29), steps: 6000, distanceM: 4500 },
    { date: daysAgo(1), steps: 40 },
    { date: TODAY, steps: 10, distanceM: 7 },
    { date: TODAY, steps: 3000, distanceM: 2200 },
    { date: daysAgo(-1), steps: 2 },
  ]);
  expect(await stored(ann)).toEqual([
    [daysAgo(29), 6000, 4500],
    [daysAgo(1), 40, 0],
    [TODAY, 3000, 2200],
  ]);
});

test('an upload with no day in reach makes nobody a participant', async () => {
  const ann = await world.person('Ann');
  const nowhere = { rank: null, of: 0 };
  for (const days of [[], [{ date: daysAgo(45), steps: 900 }]])
    expect((await ann.upload(days)).sevenDay.scopes).toEqual({ friends: nowhere, world: nowhere });
});

test('every board adds up the same rounded days', async () => {
  const ann = await world.person('Ann');
  const ranks = await ann.upload(datesEnding(TODAY, 2).map(date => ({ date, steps: 1001 })));
  const [onFriendsTab] = (await ann.get('/friends?period=sevenDay')).body.rows;
  expect([ranks.sevenDay.steps, onFriendsTab.steps]).toEqual([2002, 2002]);
  for (const scope of ['friends', 'world']) {
    const { me } = await pageOf(ann, scope, { period: 'sevenDay' });
    expect(me).toMatchObject({ steps: 2002, updatedAt: onFriendsTab.updatedAt });
  }
});

test('a day that a locked or a new phone leaves out keeps its count and its time', async () => {
  const ann = await world.person('Ann');
  await ann.upload(datesEnding(TODAY, 7).map(date => ({ date, steps: 7000, distanceM: 5000 })));
  const before = await updatedAt(ann);
  await world.advance(HOUR_MS);
  expect((await ann.upload([])).today.steps).toBe(7000);
  expect(await updatedAt(ann)).toBe(before);

  expect((await ann.upload(7100)).sevenDay.steps).toBe(49_100);
  expect((await stored(ann)).at(-1)).toEqual([TODAY, 7100, 5000]);
});

test('the later reading wins even if it is lower, and one from the future counts as now', async () => {
  const ann = await world.person('Ann');
  const today = async (steps, at) =>
    (await send(ann, [{ date: TODAY, steps }], { readAt: at })).today.steps;
  expect(await today(5000, readAt(-3 * HOUR_MS))).toBe(5000);
  expect(await today(5000, readAt(-HOUR_MS))).toBe(5000);
  expect(await today(9000, readAt(-2 * HOUR_MS))).toBe(5000);
  expect(await today(9000, '2027-03-11T08:00:00+23:00')).toBe(5000);
  expect(await today(4000, readAt(300 * DAY_MS))).toBe(4000);
  await world.advance(MINUTE_MS);
  expect(await today(3000, readAt())).toBe(3000);
});

test('a tie is not lost by a repeat upload, a new distance or a new day still at zero', async () => {
  const [ann, ben] = await world.people('Ann', 'Ben');
  await ann.upload(5000);
  await world.advance(5 * MINUTE_MS);
  await ben.upload(5000);
  const before = await updatedAt(ann);

  await world.advance(5 * MINUTE_MS);
  await ann.upload(5000);
  await ann.upload(5000, 3700);
  for (const scope of ['friends', 'world'])
    expect((await linesOf(ann, scope))[0]).toBe('1 Ann 5000');

  await world.advance(DAY_MS);
  await ann.upload([
    { date: TODAY, steps: 5000 },
    { date: ann.today(), steps: 0 },
  ]);
  expect(await linesOf(ann, 'world', 'sevenDay')).toEqual(['1 Ann 5000', '2 Ben 5000']);
  expect([await updatedAt(ann), await updatedAt(ann, 'sevenDay')]).toEqual([before, before]);
});

test('the clock change does not repeat a date', async () => {
  await world.setClock('2027-11-01T23:30:00Z');
  const ann = await world.person('Ann');
  await ann.upload(datesEnding('2027-11-01', 10).map(date => ({ date, steps: 1000 })));
  for (const scope of ['friends', 'world'])
    expect(await linesOf(ann, scope, 'sevenDay')).toEqual(['1 Ann 7000']);
});

test('friends hear of a changed total, and not of a repeat', async () => {
  const [ann, ben] = await world.people('Ann', 'Ben');
  await ann.befriend(ben);
  const socket = await ben.socket();
  await ann.upload(100);
  expect(await socket.next('friendLive')).toMatchObject({ userId: ann.id, steps: 100 });
  await ann.upload(100);
  await ben.upload(7);
  expect(await socket.next('friendLive')).toMatchObject({ userId: ben.id });
  await ann.upload(100, 80);
  expect(await socket.next('friendLive')).toMatchObject({ userId: ann.id, distanceM: 80 });
});

test('a bad upload is refused by naming its fault, and nothing of it is stored', async () => {
  const ann = await world.person('Ann');
  const good = { date: daysAgo(1), steps: 10 };
  const withDay = day => ({ days: [good, { date: TODAY, steps: 1, ...day }] });
  for (const [field, fault] of [
    ['steps', withDay({ steps: -1 })],
    ['steps', withDay({ steps: 1000.6 })],
    ['steps', withDay({ steps: 2 ** 40 })],
    ['steps', withDay({ steps: '12' })],
    ['distanceM', withDay({ distanceM: -5 })],
    ['date', withDay({ date: '2027-02-30' })],
    ['readAt', { readAt: 'yesterday' }],
    ['timeZone', { timeZone: 'Mars/Olympus_Mons' }],
    ['timeZone', { timeZone: 'Europe/\0' }],
    ['days', { days: Array(101).fill(good) }],
  ]) {
    const refused = await ann.put('/steps', bodyOf([good], fault)).expect(400);
    expect(refused.body.message).toContain(field);
  }
  expect(await stored(ann)).toEqual([]);
  await caller(world.url)
    .put('/steps', bodyOf([good]))
    .expect(401);
});

describe('in one batch', () => {
  const received = (person, day, more?) => ({
    ...bodyOf([{ date: TODAY, ...day }], more),
    userId: person.id,
    receivedAt: world.now(),
  });

  test('uploads by one person act as they would one after another', async () => {
    const ann = await world.person('Ann');
    const uploads = [
      received(ann, { steps: 100, distanceM: 70 }, { readAt: readAt(-HOUR_MS) }),
      received(ann, { steps: 300 }),
      received(ann, { steps: 200, distanceM: 140 }, { readAt: readAt(-MINUTE_MS) }),
    ];
    expect((await storeUploads(world.db, uploads, world.now())).size).toBe(0);
    expect(await stored(ann)).toEqual([[TODAY, 300, 70]]);
  });

  test('an upload that the database rejects fails alone', async () => {
    const people = await world.people('Ann', 'Ben', 'Cat');
    await world.db.rows('ALTER TABLE step_snapshots ADD CHECK (steps <> 13)');
    const uploads = people.map((person, index) => received(person, { steps: 12 + index }));
    expect([...(await storeUploads(world.db, uploads, world.now())).keys()]).toEqual([uploads[1]]);
    await people[1].put('/steps', bodyOf(uploads[1].days)).expect(500);
    expect(await linesOf(people[0], 'world')).toEqual(['1 Cat 14', '2 Ann 12']);
  });
});

test('a failure to move groups along is logged, and the upload stands', async () => {
  const ann = await world.person('Ann');
  await world.db.rows('ALTER TABLE journeys RENAME TO misplaced');
  expect((await ann.upload(5000)).today.steps).toBe(5000);
  expect(log.error).toHaveBeenCalledWith(expect.anything(), expect.stringMatching(/^groups/));
});
