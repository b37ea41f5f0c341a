import fc from 'fast-check';
import { greatCircleM } from '../src/rules/geo';
import {
  finishDate,
  journeyLengthM,
  measuredStops,
  positionOn,
  repeatedStopIn,
} from '../src/rules/journey';
import { frameFor, placeInFrame, pointAt, stretchOf } from '../src/rules/journeyMap';
import { colourIndexOf, palette } from '../src/rules/palette';
import { coloursFor, weekSquares } from '../src/rules/weekLayout';

const degrees = limit =>
  fc.oneof(
    fc.constantFrom(-limit, 0, limit),
    fc.integer({ min: -limit * 100, max: limit * 100 }).map(hundredths => hundredths / 100),
  );
const town = fc.record({ name: fc.constant('Town'), lat: degrees(90), lon: degrees(180) });
const journeys = fc
  .array(town, { minLength: 2, maxLength: 6 })
  .filter(towns => !repeatedStopIn(towns))
  .map(measuredStops);

/** Checks a rule at some distance along any journey, poles, antipodes and the date line included. */
const anywhere = check =>
  fc.assert(
    fc.property(journeys, fc.nat(1000), (stops, thousandths) => {
      check(stops, Math.round((journeyLengthM(stops) * thousandths) / 1000));
    }),
    { seed: 8, numRuns: 200 },
  );

test('the town reached is the last at or before the distance, and only the end is 100%', () =>
  anywhere((stops, atM) => {
    const { reached, next, percent } = positionOn(stops, atM);
    expect(reached.cumulativeM).toBeLessThanOrEqual(atM);
    expect(next?.cumulativeM ?? Infinity).toBeGreaterThan(atM);
    expect(percent === 100).toBe(atM === journeyLengthM(stops));
    expect(Math.abs(percent - (100 * atM) / journeyLengthM(stops))).toBeLessThanOrEqual(1);
  }));

test('a leg to the exactly opposite point is half way round the world', () => {
  for (let lat = 0; lat <= 90; lat++) {
    const stops = measuredStops([
      { name: 'Here', lat, lon: 0 },
      { name: 'There', lat: -lat, lon: 180 },
    ]);
    expect(journeyLengthM(stops)).toBe(20_015_114);
  }
});

test('the position on the map is as far from each town as the figures say', () =>
  anywhere((stops, atM) => {
    const { reached, next = reached } = positionOn(stops, atM);
    for (const stop of [reached, next]) {
      const expectedM = Math.abs(atM - stop.cumulativeM);
      expect(Math.abs(greatCircleM(stop, pointAt(stops, atM)) - expectedM)).toBeLessThan(2);
    }
  }));

test('no drawn line crosses the date line, and every frame is one that a map accepts', () =>
  anywhere((stops, atM) => {
    const leaps = stretchOf(stops, 0, atM).flatMap(piece =>
      piece.slice(1).map((point, index) => Math.abs(point.lon - piece[index].lon)),
    );
    expect(Math.max(0, ...leaps)).toBeLessThanOrEqual(180);

    const frame = frameFor(stops, 358, 180, atM);
    expect(frame.latSpan > 0 && frame.latSpan < 180 && frame.lonSpan <= 360).toBe(true);
    const { x, y } = placeInFrame(frame, pointAt(stops, atM));
    expect(x > 0 && x < 358 && y > 0 && y < 180).toBe(true);
  }));

test('a leg over the date line is drawn and framed the short way', () => {
  const stops = measuredStops([179.5, -179.5].map(lon => ({ name: 'Island', lat: 0, lon })));
  const pieces = stretchOf(stops, 0, journeyLengthM(stops));
  expect(pieces.map(piece => piece.map(point => point.lon))).toEqual([
    [179.5, 180],
    [-180, -179.5],
  ]);
  const { centre, lonSpan } = frameFor(stops, 358, 180);
  expect(Math.abs(centre.lon)).toBeCloseTo(180);
  expect(lonSpan).toBeLessThan(2);
});

test('a finish is estimated only for a group that is getting somewhere', () => {
  expect(finishDate(25_000, 10_000, '2027-12-30')).toBe('2028-01-02');
  expect(finishDate(25_000, 0, '2027-12-30')).toBeNull();
  expect(finishDate(40_000_000, 1, '2027-12-30')).toBeNull();
});

test('1 to 100 shapes each get a square of their own inside the picture, and fill it', () => {
  for (let count = 1; count <= 100; count++) {
    const squares = weekSquares(count, 920, 1090);
    const [{ side }] = squares;
    const touching = one =>
      squares.filter(
        other => Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y)) < side,
      );
    const isInside = ({ x, y }) => x >= 0 && y >= 0 && x + side <= 920 && y + side <= 1090;
    expect(squares.filter(one => isInside(one) && touching(one).length === 1)).toHaveLength(count);
    expect((count * side * side) / (920 * 1090)).toBeGreaterThan(0.35);
  }
});

test('up to 100 people each get a colour of their own, their usual one where it is free', () => {
  const people = fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(people, ids => {
      const colours = coloursFor([...ids, ...ids]);
      expect(new Set(colours.values()).size).toBe(ids.length);
      expect(colours.get(ids[0])).toBe(palette.peopleOnDark[colourIndexOf(ids[0])]);
    }),
    { seed: 9 },
  );
});
