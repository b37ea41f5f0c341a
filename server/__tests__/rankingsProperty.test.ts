import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDate } from '@amblekin/core/rules/days';
import fc from 'fast-check';
import { MIDDAY, startWorld } from '../../test/support/world';
import { rollOverMidnights } from '../src/jobs/midnight';
import { homes, ranksOf, settle, wholeBoard } from './support/boards';
import {
  areBlocked,
  plainBoard,
  plainPerson,
  plainStanding,
  plainUpload,
  scopesOf,
  todayOf,
} from './support/plainRanks';

const NAMES = ['Ann', 'Ben', 'Cat', 'Dev', 'Eve', 'Fay', 'Gus', 'Hal', 'Ivy', 'Jon'];
const ZONES = [
  'Europe/London',
  'America/Havana',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const PERIODS = ['today', 'sevenDay'];
// Sessions end after 60 days.
const LAST_MS = Date.parse(MIDDAY) + 59 * DAY_MS;

const someone = fc.nat(NAMES.length - 1);
const rarely = arbitrary => fc.oneof({ weight: 4, arbitrary: fc.constant(undefined) }, arbitrary);
const day = fc.record({
  daysAgo: fc.constantFrom(0, 0, 0, 0, 1, 2, 6, 7, 29, 30, -1),
  // Ties, neighbours in one bucket, the edges of nodes, and both sides of the flag.
  steps: fc.oneof(
    fc.constantFrom(0, 0, 0, 1, 16, 17, 5000, 5000, 5001, 65_536, 65_568, 100_000, 100_001),
    fc.integer({ min: 4700, max: 5300 }),
    fc.nat(110_000),
  ),
  distanceM: rarely(fc.constantFrom(0, 4000, 100_000, 100_001)),
});
const act = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: someone, ...fields }),
});
const action = fc.oneof(
  act(60, 'upload', {
    days: fc.array(day, { maxLength: 5 }),
    zone: rarely(fc.constantFrom(...ZONES)),
    readAgoMs: fc.constantFrom(0, 0, 0, HOUR_MS, -HOUR_MS),
  }),
  act(16, 'wait', { ms: fc.constantFrom(1, MINUTE_MS, 2 * HOUR_MS, 12 * HOUR_MS, DAY_MS) }),
  act(2, 'wait', { ms: fc.constantFrom(6 * DAY_MS, 29 * DAY_MS, 30 * DAY_MS) }),
  act(10, 'move', { home: fc.constantFrom(...Object.values(homes)) }),
  act(10, 'befriend', { whom: someone }),
  act(10, 'block', { whom: someone }),
  act(3, 'unblock'),
  act(5, 'travel', { zone: fc.constantFrom(...ZONES) }),
  act(5, 'setPublic', { isPublic: fc.boolean() }),
  act(1, 'leave', { how: fc.constantFrom('deleted', 'suspended', 'erased') }),
);

/** Does each action both to the server and to the plain rules. */
function actionsOn(world, time, everyone) {
  return {
    async upload(person, { days, zone: timeZone = person.timeZone, readAgoMs }) {
      const today = todayOf({ timeZone }, time.ms);
      const body = {
        timeZone,
        readAt: new Date(time.ms - readAgoMs).toISOString(),
        days: days.map(({ daysAgo, ...counts }) => ({
          date: shiftDate(today, -daysAgo),
          ...counts,
        })),
      };
      const reply = await person.http.put('/steps', body).expect(200);
      plainUpload(person, body, time.ms);
      for (const period of PERIODS)
        expect(reply.body[period]).toEqual(plainStanding(everyone, person, period, time.ms));
    },
    async wait(_, { ms }) {
      time.ms = Math.min(time.ms + ms, LAST_MS);
      await rollOverMidnights(world.parts, world.now());
    },
    async move(person, { home }) {
      await settle(world, person.http, home);
      person.home = home;
    },
    async befriend(person, { whom }) {
      const other = everyone[whom];
      if (
        other === person ||
        other.isGone ||
        areBlocked(person, other) ||
        person.friends.has(other)
      )
        return;
      await person.http.befriend(other.http);
      person.friends.add(other);
      other.friends.add(person);
    },
    async block(person, { whom }) {
      const other = everyone[whom];
      if (other === person || other.isGone) return;
      await person.http.put(`/blocks/${other.userId}`).expect(200);
      person.blocked.add(other);
      person.friends.delete(other);
      other.friends.delete(person);
    },
    async unblock(person) {
      const [other] = person.blocked;
      if (person.blocked.delete(other))
        await person.http.delete(`/blocks/${other.userId}`).expect(200);
    },
    async travel(person, { zone }) {
      await person.http.patch('/me', { timeZone: zone }).expect(200);
      person.timeZone = zone;
    },
    async setPublic(person, { isPublic }) {
      await person.http.patch('/me', { publicBoards: isPublic }).expect(200);
      person.isPublic = isPublic;
    },
    async leave(person, { how }) {
      const values = [[person.userId], world.now()];
      if (how === 'deleted') await person.http.delete('/me').expect(200);
      if (how === 'erased') await world.db.rows('DELETE FROM users WHERE id = $1', [person.userId]);
      if (how === 'suspended') {
        await world.db.rows('UPDATE users SET suspended_at = $2 WHERE id = ANY ($1)', values);
        await world.db.rows('SELECT refresh_standings($1, $2)', values);
      }
      person.isGone = true;
    },
  };
}

async function expectSameView(everyone, viewer, nowMs, limit) {
  const ranks = await ranksOf(viewer.http);
  for (const period of PERIODS) {
    expect(ranks[period]).toEqual(plainStanding(everyone, viewer, period, nowMs));
    for (const scope of limit ? scopesOf(viewer) : []) {
      const rows = plainBoard(everyone, viewer, scope, period, nowMs);
      expect(await wholeBoard(viewer.http, scope, { period, limit })).toMatchObject({
        rows,
        me: rows.find(row => row.userId === viewer.userId) ?? null,
        pages: Math.max(1, Math.ceil(rows.length / limit)),
      });
    }
  }
}

const story = fc.record({
  firstHomes: fc.tuple(...NAMES.map(() => fc.constantFrom(...Object.values(homes)))),
  chapters: fc.array(
    fc.record({
      actions: fc.array(action, { minLength: 12, maxLength: 24 }),
      reader: someone,
      limit: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 8, maxLength: 10 },
  ),
});

test.each([1, 2, 3])('ranks, counts and pages equal those of a plain sort (seed %i)', seed =>
  fc.assert(
    fc.asyncProperty(fc.noBias(story), async ({ firstHomes, chapters }) => {
      // A clock that stands still between waits makes ties that only the id can break.
      const time = { ms: Date.parse(MIDDAY) };
      const world = await startWorld({
        adjust: () => ({ clock: { now: () => new Date(time.ms) } }),
      });
      try {
        const everyone = (await world.people(...NAMES)).map(http => ({
          ...plainPerson(http.id, http.name, http.user.timeZone),
          http,
        }));
        const perform = actionsOn(world, time, everyone);
        for (const [index, home] of firstHomes.entries())
          await perform.move(everyone[index], { home });

        for (const { actions, reader, limit } of chapters) {
          for (const { kind, who, ...details } of actions)
            if (!everyone[who].isGone) await perform[kind](everyone[who], details);
          for (const viewer of everyone.filter(person => !person.isGone))
            await expectSameView(
              everyone,
              viewer,
              time.ms,
              viewer === everyone[reader] ? limit : 0,
            );
        }

        await world.db.rows('DELETE FROM users');
        expect(await world.db.rows('SELECT * FROM board_counts')).toEqual([]);
      } finally {
        await world.stop();
      }
    }),
    { seed, numRuns: 1, endOnFailure: true },
  ),
);
