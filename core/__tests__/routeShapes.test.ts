import fc from 'fast-check';
import { artStyle, shapePoints } from '../src/contracts/shapes';
import { artMarks } from '../src/rules/artStyles';
import { greatCircleM, movedByM } from '../src/rules/geo';
import { boxAround, gapBetween, lineLength } from '../src/rules/polyline';
import { drawRoute, shapePath, startSketch } from '../src/rules/routeArt';
import { sharedShape, trimFor } from '../src/rules/sharedShape';

const always = (...given) => fc.assert(fc.property(...given), { seed: 4, numRuns: 150 });
const between = (min, max) =>
  fc.integer({ min: 0, max: 10_000 }).map(step => min + ((max - min) * step) / 10_000);

const HOME = { lat: 51.5, lon: -0.12 };
const origins = fc.oneof(
  fc.record({ lat: between(-85, 85), lon: between(-180, 180) }),
  fc.record({ lat: between(-85, 85), lon: fc.constantFrom(179.9995, -179.9995, 180) }),
);
const angles = between(0, 2 * Math.PI);
const moves = fc.array(fc.tuple(between(15, 80), angles, fc.nat(9)), {
  minLength: 12,
  maxLength: 300,
  size: 'max',
});

/** Wandering routes, about a tenth of whose points follow a pause. */
const routes = fc.tuple(origins, moves).map(([origin, steps]) => {
  let at = origin;
  return steps.map(([metres, heading, dice], index) => ({
    ...(at = movedByM(at, metres * Math.sin(heading), metres * Math.cos(heading))),
    ...(index > 1 && dice === 9 && { startsSegment: true }),
  }));
});

/** East and then north, with a point every 5 m. */
const corner = (origin, eastM, northM) =>
  Array.from({ length: (eastM + northM) / 5 + 1 }, (_, index) =>
    movedByM(origin, Math.min(index * 5, eastM), Math.max(0, index * 5 - eastM)),
  );

/** A cornered line's first leg over its second. */
function legRatio(line) {
  const detour = point => gapBetween(line[0], point) + gapBetween(point, line.at(-1));
  const bend = line.reduce((best, point) => (detour(point) > detour(best) ? point : best));
  return gapBetween(line[0], bend) / gapBetween(bend, line.at(-1));
}

describe('a shared shape', () => {
  test('is 256 bare points that fill 0-1', () =>
    always(routes, angles, between(0, 250), (route, angle, trimM) => {
      const shape = sharedShape(route, { angle, trimM });
      expect(shapePoints.parse(shape)).toHaveLength(256);
      expect(boxAround(shape).side).toBeCloseTo(1, 3);
    }));

  test('keeps its proportions at any latitude and angle, and over the date line', () =>
    always(origins, angles, fc.integer({ min: 40, max: 120 }), (origin, angle, fifths) => {
      const shape = sharedShape(corner(origin, fifths * 5, 400), { angle, trimM: 0 });
      expect(legRatio(shape) / (fifths / 80)).toBeCloseTo(1, 1);
      expect(gapBetween(shape[0], shape.at(-1)) / lineLength(shape)).toBeCloseTo(
        Math.hypot(fifths, 80) / (fifths + 80),
        2,
      );
    }));

  test('of a walk round the South Pole is a circle', () => {
    const route = Array.from({ length: 361 }, (_, step) => ({ lat: -89.999, lon: step - 180 }));
    for (const point of sharedShape(route, { angle: 1, trimM: 0 }))
      expect(gapBetween(point, { x: 0.5, y: 0.5 })).toBeCloseTo(0.5, 2);
  });

  test('is turned by its angle', () =>
    always(angles, angle => {
      const shape = sharedShape(corner(HOME, 500, 0), { angle, trimM: 0 });
      const turned = Math.atan2(shape.at(-1).y - shape[0].y, shape.at(-1).x - shape[0].x);
      expect(Math.cos(turned - angle)).toBeCloseTo(1, 4);
    }));

  test('does not show where the walker dawdled', () => {
    const steady = corner(HOME, 300, 300);
    const hurried = steady.filter((_, index) => index <= 60 || index % 10 === 0);
    const [one, other] = [steady, hurried].map(route => sharedShape(route, { angle: 2, trimM: 0 }));
    one.forEach((point, index) => expect(gapBetween(point, other[index])).toBeLessThan(0.001));
  });

  test('does not show how far the walker rode during a pause', () => {
    const resumedAt = place => [
      ...corner(HOME, 300, 0),
      { ...place, startsSegment: true },
      ...corner(place, 0, 150),
    ];
    for (const place of [movedByM(HOME, 3000, 900), { lat: -33.9, lon: 151.2 }])
      expect(legRatio(sharedShape(resumedAt(place), { angle: 0, trimM: 0 }))).toBeCloseTo(2, 1);
  });

  test('of a 3 km walk from home lacks 150 to 250 m at each end', () => {
    expect([trimFor(0), trimFor(1)]).toEqual([150, 250]);
    always(angles, between(0, 1).map(trimFor), (angle, trimM) => {
      const shape = sharedShape(corner(HOME, 500, 2500), { angle, trimM });
      expect(legRatio(shape)).toBeCloseTo((500 - trimM) / (2500 - trimM), 2);
    });
  });

  test('of a short walk loses a fifth at each end', () => {
    const shape = sharedShape(corner(HOME, 150, 350), { angle: 0, trimM: 250 });
    expect(legRatio(shape)).toBeCloseTo(50 / 250, 2);
  });

  test('needs ten points', () => {
    always(routes, fc.nat(9), (route, count) => {
      expect(sharedShape(route.slice(0, count), { angle: 0, trimM: 0 })).toBeNull();
    });
    expect(sharedShape(corner(HOME, 45, 0), { angle: 0, trimM: 200 })).toHaveLength(256);
  });

  test('does not come of standing still, even in two places', () => {
    const jitter = fc.array(fc.tuple(between(-3, 3), between(-3, 3)), {
      minLength: 10,
      maxLength: 99,
    });
    always(origins, origins, jitter, (here, there, offsets) => {
      const standing = place => [
        { ...place, startsSegment: true },
        ...offsets.map(offset => movedByM(place, ...offset)),
      ];
      expect(sharedShape([here, there].flatMap(standing), { angle: 0, trimM: 0 })).toBeNull();
    });
  });
});

describe('private art', () => {
  test('is north up, whole and in true proportions', () =>
    always(origins, origin => {
      const drawing = drawRoute(corner(origin, 200, 400));
      expect(gapBetween(drawing[0], { x: 0.25, y: 1 })).toBeLessThan(0.002);
      expect(gapBetween(drawing.at(-1), { x: 0.75, y: 0 })).toBeLessThan(0.002);
    }));

  test('stays small as it grows, and always ends where the walker is', () =>
    always(routes, route => {
      const sketch = startSketch(20);
      for (const point of route) sketch.add([point]);
      const drawing = sketch.drawing();
      expect(drawing.length).toBeLessThanOrEqual(20);
      fc.pre(greatCircleM(route[0], route.at(-1)) > 50);
      const bearing = line => Math.atan2(line.at(-1).y - line[0].y, line.at(-1).x - line[0].x);
      expect(Math.cos(bearing(drawing) - bearing(drawRoute(route)))).toBeCloseTo(1, 3);
    }));

  test('lifts the pen over a pause, however far it is thinned', () => {
    const later = movedByM(HOME, 310, 0);
    const route = [
      ...corner(HOME, 300, 0),
      { ...later, startsSegment: true },
      ...corner(later, 0, 900),
    ];
    for (const points of [8, 600])
      expect(shapePath(drawRoute(route, points), 100).match(/M/g)).toHaveLength(2);
  });

  test('has sound paths in every style, at every moment of being drawn', () =>
    always(routes, fc.constantFrom(...artStyle.options), between(0, 1), (route, style, drawn) => {
      const drawing = drawRoute(route);
      expect(JSON.stringify(artMarks(style, drawing, drawn))).not.toMatch(/NaN|null|Infinity|--/);
      expect(artMarks(style, drawing).length).toBeGreaterThan(artMarks(style, drawing, 0).length);
    }));
});
