import fc from 'fast-check';
import { knownWalks, troubles } from '../../bench/support/phoneSensors';
import { replay } from '../../dev/replay';
import { greatCircleM, movedByM } from '../src/rules/geo';
import {
  addReading,
  distanceMeter,
  metresWalked,
  pauseMeter,
  resumeMeter,
  startMeter,
} from '../src/rules/walkDistance';

fc.configureGlobal({ seed: 7, numRuns: 40 });

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map(n => n / 1000);
const mostly = (usual, odd) =>
  fc.oneof({ arbitrary: usual, weight: 30 }, { arbitrary: odd, weight: 1 });
const nonsense = fc.constantFrom(NaN, Infinity, -1, 1e9, null);

/** A walk north-east, in which anything that a sensor or a thumb can do happens now and then. */
const anyEvents = fc
  .array(
    fc.record({
      kind: mostly(
        fc.constantFrom('fix', 'fix', 'steps', 'both'),
        fc.constantFrom('pause', 'resume', 'resume'),
      ),
      afterS: mostly(between(0, 2), between(-30, 300)),
      east: mostly(between(0, 2), between(-5000, 5000)),
      north: between(0, 2),
      accuracyM: mostly(between(0, 12), nonsense),
      newSteps: mostly(fc.nat(4), fc.integer({ min: -50, max: 900 })),
    }),
    { minLength: 100, maxLength: 300 },
  )
  .map(events => {
    let [t, steps, at] = [0, 0, { lat: 10, lon: 179.999 }];
    return events.map(({ kind, afterS, east, north, accuracyM, newSteps }) => {
      [t, steps, at] = [t + afterS * 1000, steps + newSteps, movedByM(at, east, north)];
      return {
        kind,
        t,
        fix: kind === 'steps' ? undefined : { ...at, accuracyM },
        steps: kind === 'fix' ? null : steps,
      };
    });
  });

function apply(meter, { kind, ...reading }) {
  if (kind === 'resume') return { meter: resumeMeter(meter, reading.t), points: [] };
  return kind === 'pause' ? pauseMeter(meter, reading.t) : addReading(meter, reading);
}

function history(events, keep = meter => meter) {
  let meter = startMeter(0);
  return events.map(event => {
    const after = apply(keep(meter), event);
    meter = after.meter;
    return { metres: metresWalked(meter), points: after.points };
  });
}

test('the total is a number that never falls', () => {
  fc.assert(
    fc.property(anyEvents, events => {
      const totals = history(events).map(({ metres }) => metres);
      expect(totals.every(Number.isFinite)).toBe(true);
      expect([0, ...totals]).toEqual([0, ...totals].sort((a, b) => a - b));
    }),
  );
});

test('the route opens a segment, and runs forward in time from Start', () => {
  fc.assert(
    fc.property(anyEvents, events => {
      const route = history(events).flatMap(({ points }) => points);
      fc.pre(route.length > 0);
      expect(route[0].startsSegment).toBe(true);
      expect(route.filter((point, index) => point.t <= (route[index - 1]?.t ?? -1))).toEqual([]);
    }),
  );
});

test('saving and restoring the meter after every event changes nothing', () => {
  const restored = meter => distanceMeter.parse(JSON.parse(JSON.stringify(meter)));
  fc.assert(
    fc.property(anyEvents, events => {
      expect(history(events, restored)).toEqual(history(events));
    }),
  );
});

test('a meter that is handed in is never changed', () => {
  const frozen = value =>
    value && typeof value === 'object'
      ? (Object.values(value).forEach(frozen), Object.freeze(value))
      : value;
  fc.assert(
    fc.property(anyEvents, events => {
      expect(history(events, frozen)).toEqual(history(events));
    }),
    { numRuns: 10 },
  );
});

test.each([
  ['walking', 1.4],
  ['standing', 0],
  ['flying', 250],
])('the meter stays small through ten minutes of %s at ten fixes a second', (_, mps) => {
  let meter = startMeter(0);
  let mostBytes = 0;
  for (let t = 0; t < 600_000; t += 100) {
    const fix = { ...movedByM({ lat: 40, lon: 5 }, 0, (mps * t) / 1000), accuracyM: 5 };
    meter = addReading(meter, { t, fix }).meter;
    if (t % 700 === 0) mostBytes = Math.max(mostBytes, JSON.stringify(meter).length);
  }
  expect(mostBytes).toBeLessThan(6000);
});

test.each([
  ['anywhere', between(-80, 80), between(-180, 180)],
  ['across the date line', between(-80, 80), fc.constantFrom(-180, 179.9995, 180)],
  ['near a pole', fc.constantFrom(-89.9, -85, 78, 89.9), between(-180, 180)],
])('a ring is measured and drawn truly %s', (_, lat, lon) => {
  const RADIUS_M = 80;
  const SECONDS = 360;
  fc.assert(
    fc.property(fc.record({ lat, lon }), fc.boolean(), (centre, hasPedometer) => {
      const readings = Array.from({ length: SECONDS + 1 }, (_, s) => {
        const angle = (2 * Math.PI * s) / SECONDS;
        const at = movedByM(centre, RADIUS_M * Math.sin(angle), RADIUS_M * Math.cos(angle));
        return { t: s * 1000, fix: { ...at, accuracyM: 5 }, steps: hasPedometer ? 2 * s : null };
      });
      const { metres, route } = replay([readings]);
      const offRingM = route.map(point => Math.abs(greatCircleM(centre, point) - RADIUS_M));
      expect(Math.abs(metres / (2 * Math.PI * RADIUS_M) - 1)).toBeLessThan(0.01);
      expect(route.length).toBeGreaterThan(100);
      expect(Math.max(...offRingM)).toBeLessThan(1);
    }),
    { numRuns: 10 },
  );
});

test.each(Object.entries(troubles).filter(([name]) => name !== 'No GPS'))(
  'noisy walks with late step reports are within 4%% on average: %s',
  (_, trouble) => {
    const walks = [201, 202].flatMap(seed => knownWalks(seed, trouble));
    const errors = walks.map(({ readings, trueM }) =>
      Math.abs(replay([readings]).metres / trueM - 1),
    );
    expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.04);
  },
);
