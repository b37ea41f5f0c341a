import { tangentPlaneM, type GeoPoint } from './geo';
import { boxAround, fitToUnitSquare, gapBetween, type LinePoint } from './polyline';

/** A point of a drawing, within 0-1. */
export type ShapePoint = LinePoint;

export type Route = (GeoPoint & Pick<LinePoint, 'startsSegment'>)[];

export const ART_MIN_POINTS = 10;
// A phone lying still wanders by less than this.
const ART_MIN_EXTENT_M = 10;
// More than a phone's screen can tell apart.
const DRAWING_MAX_POINTS = 600;

function flattened(origin: GeoPoint, point: GeoPoint): LinePoint {
  const { east, north } = tangentPlaneM(origin, point);
  return { x: east, y: -north };
}

/** A route as one unbroken line in metres: each segment is moved to where the last one ended. */
export function joinedLineM(route: Route): LinePoint[] {
  const line: LinePoint[] = [];
  let anchor: { origin: GeoPoint; at: LinePoint } | undefined;
  for (const point of route) {
    if (!anchor || point.startsSegment)
      anchor = { origin: point, at: line.at(-1) ?? { x: 0, y: 0 } };
    const { x, y } = flattened(anchor.origin, point);
    line.push({ x: anchor.at.x + x, y: anchor.at.y + y });
  }
  return line;
}

export const makesArt = (route: Route) =>
  route.length >= ART_MIN_POINTS && boxAround(joinedLineM(route)).side >= ART_MIN_EXTENT_M;

/**
 * A north-up drawing of a growing route. It spreads its points as the route lengthens, so adding
 * to it and drawing it cost the same however long the walk has been.
 */
export function startSketch(maxPoints: number) {
  let origin: GeoPoint | undefined;
  let kept: LinePoint[] = [];
  // The newest point, while it is too near the last kept one to be kept itself.
  let tip: LinePoint | undefined;
  let spacingM = 1;

  function place(given: LinePoint) {
    const point: LinePoint = tip?.startsSegment ? { ...given, startsSegment: true } : given;
    const last = kept.at(-1);
    tip = last && gapBetween(last, point) < spacingM ? point : undefined;
    if (!tip) kept.push(point);
  }
  const line = () => (tip ? [...kept, tip] : kept);

  const inMetres = (route: Route) =>
    route.map(({ startsSegment, ...position }) => ({
      ...flattened((origin ??= position), position),
      ...(startsSegment && { startsSegment }),
    }));

  return {
    add(route: Route) {
      inMetres(route).forEach(place);
      const crowded = kept.length >= maxPoints ? line() : [];
      while (kept.length >= maxPoints) {
        [kept, tip, spacingM] = [[], undefined, spacingM * 1.3];
        crowded.forEach(place);
      }
    },
    /** `tail` is drawn on the end, without being kept. */
    drawing: (tail: Route = []): ShapePoint[] => fitToUnitSquare(line().concat(inMetres(tail))),
  };
}

/** A whole route as a north-up drawing in true proportions. */
export function drawRoute(route: Route, maxPoints = DRAWING_MAX_POINTS): ShapePoint[] {
  const sketch = startSketch(maxPoints);
  sketch.add(route);
  return sketch.drawing();
}

/** SVG path data for 0-1 points on a square canvas. */
export function shapePath(points: ShapePoint[], size: number): string {
  return points
    .map(
      ({ x, y, startsSegment }, index) =>
        `${index && !startsSegment ? 'L' : 'M'}${(x * size).toFixed(1)} ${(y * size).toFixed(1)}`,
    )
    .join('');
}
