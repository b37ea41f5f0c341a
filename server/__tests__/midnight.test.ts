import { datesEnding, DAY_MS } from '@amblekin/core/rules/days';
import { ACTIVE_DAYS } from '@amblekin/core/rules/limits';
import { MIDDAY, worldPerTest } from '../../test/support/world';
import { rollOverMidnights } from '../src/jobs/midnight';
import { refreshStandings } from '../src/queries/standings';
import { linesOf, ranksOf, wholeBoard } from './support/boards';

// This clock stands still, so that the last millisecond of a day can be told from the first of the next.
let nowMs = Date.parse(MIDDAY);
beforeEach(() => void (nowMs = Date.parse(MIDDAY)));
const world = worldPerTest({ adjust: () => ({ clock: { now: () => new Date(nowMs) } }) });

function runJobAt(ms) {
  nowMs = ms;
  return rollOverMidnights(world.parts, world.now());
}

test.each([
  ['Asia/Tokyo', '2027-03-10T15:00:00Z'],
  ['Asia/Kathmandu', '2027-03-10T18:15:00Z'],
  // The clocks skip midnight, pass it twice, and go back just before it.
  ['America/Havana', '2027-03-14T05:00:00Z'],
  ['America/Havana', '2027-11-07T04:00:00Z'],
  ['America/Santiago', '2027-04-04T04:00:00Z'],
])('in %s the day turns at %s, though the phone sends nothing', async (timeZone, midnight) => {
  nowMs = Date.parse(midnight) - 2;
  const [ann, ben] = [await world.person('Ann', { timeZone }), await world.person('Ben')];
  await ann.befriend(ben);
  await ann.upload(datesEnding(ann.today(), 7).map(date => ({ date, steps: 1000 })));
  await ben.upload(500);

  await runJobAt(nowMs + 1);
  expect(await linesOf(ben, 'world')).toEqual(['1 Ann 1000', '2 Ben 500']);
  await runJobAt(nowMs + 1);
  for (const scope of ['friends', 'world']) {
    expect(await linesOf(ben, scope)).toEqual(['1 Ben 500', '2 Ann 0']);
    expect(await linesOf(ben, scope, 'sevenDay')).toEqual(['1 Ann 6000', '2 Ben 500']);
  }
});

test('nobody is ranked by their own yesterday while the job is still to come', async () => {
  const inTokyo = name => world.person(name, { timeZone: 'Asia/Tokyo' });
  const [ann, ben, cat] = [await inTokyo('Ann'), await inTokyo('Ben'), await world.person('Cat')];
  await Promise.all([ann.upload(9000), ben.upload(8000), cat.upload(500)]);
  nowMs = Date.parse('2027-03-10T15:00:01Z');
  expect((await ranksOf(ann)).today).toMatchObject({ steps: 0, scopes: { world: { rank: 3 } } });
  expect((await linesOf(ben, 'world'))[0]).toBe('1 Cat 500');
});

test('more than 30 days of silence takes someone off every board, until they upload again', async () => {
  const [ann, ben] = await world.people('Ann', 'Ben');
  await ann.befriend(ben);
  await ann.upload(5000);
  const sizes = async () =>
    Object.values((await ranksOf(ben)).sevenDay.scopes).map(placing => placing.of);

  // A repeat changes no count, and still shows that she takes part.
  await runJobAt(nowMs + 1000);
  await ann.upload(5000);
  await runJobAt(nowMs + ACTIVE_DAYS * DAY_MS);
  expect(await sizes()).toEqual([1, 1]);
  await runJobAt(nowMs + 1);
  expect(await sizes()).toEqual([0, 0]);
  expect((await ben.get('/friends')).body.unranked.map(row => row.displayName)).toContain('Ann');

  await ann.upload(0);
  expect(await sizes()).toEqual([1, 1]);
});

test('two runs at once, days late, turn over a crowd of several batches', async () => {
  const crowd = await world.db.rows(
    `WITH added AS (
       INSERT INTO users (apple_subject, display_name, time_zone, created_at, uploaded_at)
       SELECT n, 'Walker', 'Asia/Tokyo', $1, $1 FROM generate_series(1, 600) n RETURNING id, apple_subject)
     INSERT INTO step_snapshots (user_id, date, steps, distance_m, read_at, updated_at)
     SELECT id, '2027-03-10', apple_subject::integer * 150, 0, $1, $1 FROM added RETURNING user_id AS id`,
    [world.now()],
  );
  const ids = crowd.map(person => person.id).sort();
  await refreshStandings(world.db, ids, world.now());

  const lateMs = nowMs + 3 * DAY_MS;
  await Promise.all([runJobAt(lateMs), runJobAt(lateMs)]);
  const { rows } = await wholeBoard(await world.person('Ann'), 'world', { limit: 100 });
  expect(rows.map(row => [row.rank, row.userId, row.steps])).toEqual(
    ids.map((id, index) => [index + 1, id, 0]),
  );
});
