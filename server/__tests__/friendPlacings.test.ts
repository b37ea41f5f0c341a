import { HOUR_MS, MINUTE_MS, shiftDate } from '@amblekin/core/rules/days';
import fc from 'fast-check';
import { until } from '../../test/support/until';
import { MIDDAY, worldPerTest } from '../../test/support/world';
import { ranksOf } from './support/boards';

let nowMs = Date.parse(MIDDAY);
const world = worldPerTest({ adjust: () => ({ clock: { now: () => new Date(nowMs) } }) });

const event = fc.record({
  kind: fc.constantFrom('walk', 'walk', 'walk', 'walk', 'upload', 'upload', 'timing'),
  who: fc.nat(3),
  steps: fc.constantFrom(0, 1000, 2000, 3000),
  daysAgo: fc.constantFrom(0, 0, 0, 1),
  afterMs: fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(0, 1, MINUTE_MS, 3 * MINUTE_MS) },
    fc.constant(20 * HOUR_MS),
  ),
});

test('the friends rank on Today is the one on the Friends tab, whoever is out walking', async () => {
  const people = await world.people('Ann', 'Ben', 'Cat', 'Dev');
  const [ann, ...friends] = people;
  await ann.befriend(...friends);

  for (const { kind, who, steps, daysAgo, afterMs } of fc.sample(fc.noBias(event), {
    seed: 7,
    numRuns: 60,
  })) {
    const person = people[who];
    nowMs += afterMs;
    if (kind === 'upload') await person.upload(steps);
    if (kind === 'timing') await person.patch('/me', { liveStepTiming: steps > 0 }).expect(200);
    if (kind === 'walk') {
      const walk = await person.startWalk();
      const date = shiftDate(person.today(), -daysAgo);
      walk.send({ type: 'steps', steps: 10, elapsedS: 5, date, todaySteps: steps });
      await until(async () =>
        Boolean(
          await world.db.maybe(
            'SELECT 1 FROM live_participants WHERE (user_id, today_date, today_steps) = ($1, $2, $3) AND left_at IS NULL',
            [person.id, date, steps],
          ),
        ),
      );
    }

    const ranks = await ranksOf(ann);
    for (const period of ['today', 'sevenDay']) {
      const { rows } = (await ann.get(`/friends?period=${period}`)).body;
      const rank = rows.find(row => row.userId === ann.id)?.rank ?? null;
      expect(ranks[period].scopes.friends).toEqual({ rank, of: rows.length });
    }
  }
});
