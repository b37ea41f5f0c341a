import { dice } from '../../bench/support/outings';
import { replay } from '../../dev/replay';
import { greatCircleM, movedByM, offsetM } from '../src/rules/geo';
import { addReading, metresWalked, pauseMeter, startMeter } from '../src/rules/walkDistance';

const HOME = { lat: 48.2, lon: 16.37 };
const START_MS = Date.UTC(2026, 2, 1, 9);
const ms = s => START_MS + s * 1000;

const walk = (metres, heading = 0) => ({
  seconds: metres / 1.25,
  mps: 1.25,
  stepsPerS: 1.6,
  heading,
});
const stand = seconds => ({ seconds, mps: 0, stepsPerS: 0, heading: 0 });
const roll = (seconds, mps, stepsPerS = 0) => ({ seconds, mps, stepsPerS, heading: 0 });

/** One reading a second, each with an exact fix and the steps so far. Heading 0 is north. */
function track(...parts) {
  let [east, north, steps] = [0, 0, 0];
  const readings = [{ t: ms(0), fix: { ...HOME, accuracyM: 5 }, steps }];
  for (const { seconds, mps, stepsPerS, heading } of parts) {
    for (let s = 0; s < seconds; s++) {
      east += mps * Math.sin((heading * Math.PI) / 180);
      north += mps * Math.cos((heading * Math.PI) / 180);
      steps += stepsPerS;
      const fix = { ...movedByM(HOME, east, north), accuracyM: 5 };
      readings.push({ t: ms(readings.length), fix, steps: Math.round(steps) });
    }
  }
  return readings;
}

const during = (readings, fromS, toS, change) =>
  readings.map((reading, s) => (s >= fromS && s < toS ? change(reading) : reading));
const noSteps = reading => ({ ...reading, steps: null });
const noFix = ({ t, steps }) => ({ t, steps });
const withFix = change => reading => ({ ...reading, fix: { ...reading.fix, ...change } });
const shifted = (east, north) => reading => withFix(movedByM(reading.fix, east, north))(reading);
function jittered(readings, metres, seed) {
  const { bell } = dice(seed);
  return readings.map(reading => shifted(metres * bell(), metres * bell())(reading));
}

const measure = readings => replay([readings]);
const segmentsOf = route => route.filter(point => point.startsSegment).length;
const furthestEastM = route => Math.max(...route.map(point => Math.abs(offsetM(HOME, point).east)));
function expectAbout(metres, expected, share = 0.02) {
  expect(metres).toBeGreaterThan(expected * (1 - share));
  expect(metres).toBeLessThan(expected * (1 + share));
}

describe.each([
  ['with a pedometer', readings => readings],
  ['without a pedometer', readings => readings.map(noSteps)],
])('%s', (_, sensed) => {
  test.each([
    ['a fix at 0,0', 200, 1, withFix({ lat: 0, lon: 0 })],
    ['a fix 1 km off', 200, 1, shifted(1000, 0)],
    ['eight fixes 60 m off', 200, 8, shifted(60, 0)],
    ['a first fix at 0,0', 0, 1, withFix({ lat: 0, lon: 0 })],
    ['a first fix 100 m off', 0, 1, shifted(100, 0)],
    ['five first fixes 2 km off', 0, 5, shifted(2000, 0)],
    ['a second fix 1 km off', 1, 1, shifted(1000, 0)],
    ['a last fix 1 km off', 400, 1, shifted(1000, 0)],
    ['invalid fixes', 200, 5, reading => withFix({ accuracyM: -1 })(shifted(15, 0)(reading))],
    ['vague fixes', 200, 5, reading => withFix({ accuracyM: 65 })(shifted(15, 0)(reading))],
    ['fixes that are not numbers', 200, 5, withFix({ lat: NaN })],
  ])('500 m with %s is 500 m and one line with no spike', (_, fromS, count, fault) => {
    const { metres, route } = measure(
      sensed(during(track(walk(500)), fromS, fromS + count, fault)),
    );
    expectAbout(metres, 500);
    expect(furthestEastM(route)).toBeLessThan(1);
    expect(segmentsOf(route)).toBe(1);
  });

  test('an old fix far away, then five minutes of jitter, is 0 m and no route', () => {
    const old = { t: ms(-3600), fix: { ...movedByM(HOME, 2000, 0), accuracyM: 5 } };
    for (let seed = 0; seed < 50; seed++) {
      const standing = sensed(jittered(track(stand(300)), 3, seed));
      expect(measure([{ t: ms(0) }, old, ...standing])).toEqual({ metres: 0, route: [] });
    }
  });

  test('jitter adds little to a walk', () => {
    for (let seed = 0; seed < 10; seed++) {
      const { metres, route } = measure(sensed(jittered(track(walk(1000)), 3, seed)));
      expectAbout(metres, 1000, 0.05);
      expect(segmentsOf(route)).toBe(1);
    }
  });

  test('a pause adds nothing and starts a new segment', () => {
    const all = sensed(track(walk(400), roll(300, 10), walk(600)));
    const { metres, route } = replay([all.slice(0, 321), all.slice(620)]);
    expectAbout(metres, 1000);
    expect(segmentsOf(route)).toBe(2);
  });

  test.each([10, 30, 80])('a ride at %d m/s, with a crawl, is neither counted nor drawn', mps => {
    const ride = [roll(100, mps), roll(40, 1.2), stand(20), roll(100, mps)];
    const { metres, route } = measure(sensed(track(walk(510), ...ride, walk(500))));
    const alightedAtM = 510 + 200 * mps + 48;
    const drawnM = route.map(point => offsetM(HOME, point).north);
    expectAbout(metres, 1010, 0.04);
    expect(drawnM.filter(north => north > 530 && north < alightedAtM - 20)).toEqual([]);
    expect(segmentsOf(route)).toBe(2);
  });

  test('a run counts', () => {
    expectAbout(measure(sensed(track(walk(200), roll(200, 4, 2.8), walk(200)))).metres, 1200);
  });

  test('a dozen fixes are enough for art', () => {
    const { metres, route } = measure(sensed(track(walk(100)).slice(0, 12)));
    expectAbout(metres, 13.75, 0.1);
    expect(route.length).toBeGreaterThanOrEqual(10);
  });

  test('a corner stays sharp', () => {
    const { route } = measure(sensed(track(walk(110), walk(100, 90))));
    const corner = movedByM(HOME, 0, 110);
    expect(Math.min(...route.map(point => greatCircleM(point, corner)))).toBeLessThan(1.5);
  });

  test('a position that leaps and stays starts a new segment, and the leap is not counted', () => {
    const { metres, route } = measure(sensed(during(track(walk(1000)), 410, 801, shifted(300, 0))));
    expectAbout(metres, 1000);
    expect(segmentsOf(route)).toBe(2);
  });

  test('a fix stamped next year blocks none after it', () => {
    const readings = during(track(walk(500)), 100, 101, ({ fix }) => ({ t: ms(3e7), fix }));
    expectAbout(measure(sensed(readings)).metres, 500);
  });

  test('the total keeps up with the walker, a few metres at a time', () => {
    let meter = startMeter(START_MS);
    sensed(track(walk(300))).forEach((reading, s) => {
      meter = addReading(meter, s % 3 ? noSteps(reading) : reading).meter;
      if (s > 10) expect(Math.abs(metresWalked(meter) - s * 1.25)).toBeLessThan(4);
    });
  });
});

describe('steps', () => {
  // These walkers take 0.78 m steps, so only a learned step length gives the right answer.
  const roundABlock = track(walk(400), walk(150, 90), walk(150, 180), walk(300, 90));

  test('give the distance when there is no usable fix', () => {
    const { metres, route } = measure(track(roll(500, 1.25, 2)).map(withFix({ accuracyM: 3000 })));
    expectAbout(metres, 720, 0.001);
    expect(route).toEqual([]);
  });

  test('give the distance on a treadmill, which draws nothing', () => {
    const { metres, route } = measure(jittered(track(roll(500, 0, 2)), 0.5, 1));
    expectAbout(metres, 720);
    expect(route).toEqual([]);
  });

  test('bridge an outage at the walker’s own step length', () => {
    expectAbout(measure(during(roundABlock, 320, 560, noFix)).metres, 1000, 0.01);
  });

  test.each([-2, 3, 40])('count once when they come in a lump %d s after a suspension', lateS => {
    const suspended = during(during(roundABlock, 320, 560, noFix), 320, 560 + lateS, noSteps);
    expectAbout(measure(suspended).metres, 1000);
  });

  test('count once when they come in a lump while fixes went on', () => {
    expectAbout(measure(during(roundABlock, 200, 610, noSteps)).metres, 1000);
    expectAbout(measure(during(roundABlock, 0, 800, noSteps)).metres, 1000);
  });

  test('are not needed behind a pram', () => {
    const { metres, route } = measure(track(walk(200), roll(400, 1.25), walk(200)));
    expectAbout(metres, 900);
    expect(segmentsOf(route)).toBe(1);
  });

  test('are not needed in a wheelchair', () => {
    expectAbout(measure(track(roll(500, 1))).metres, 500);
  });

  test.each([
    ['a rattling bus', roll(600, 3, 0.3)],
    ['a bicycle', roll(600, 5, 1.2)],
  ])('faked by %s count nothing', (_, ride) => {
    expectAbout(measure(track(walk(500), ride, walk(500))).metres, 1000, 0.03);
  });

  test('tell a slow trip underground from a walk', () => {
    const trip = track(walk(500), roll(900, 2), walk(500));
    const { metres, route } = measure(during(trip, 350, 1350, noFix));
    expectAbout(metres, 1000);
    expect(segmentsOf(route)).toBe(2);
  });

  test('carry the walk on when the clock is set back', () => {
    const setBack = reading => ({ ...reading, t: reading.t - 3_600_000 });
    expectAbout(measure(during(track(walk(1000)), 410, 801, setBack)).metres, 1000);
  });

  test('that fall, or are not numbers, are passed over', () => {
    for (const steps of [3, -1, NaN, Infinity]) {
      const readings = during(track(walk(500)), 100, 101, reading => ({ ...reading, steps }));
      expectAbout(measure(readings).metres, 500);
    }
  });
});

test('a paused meter takes late steps, and no fixes', () => {
  let { meter } = pauseMeter(startMeter(START_MS), ms(0));
  for (const reading of track(walk(100)).map(noSteps)) {
    const added = addReading(meter, reading);
    expect(added.points).toEqual([]);
    meter = added.meter;
  }
  expect(metresWalked(meter)).toBe(0);
  expectAbout(metresWalked(addReading(meter, { t: ms(0), steps: 100 }).meter), 72);
});
