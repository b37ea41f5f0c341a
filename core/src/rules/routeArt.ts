import { offsetM, type GeoPoint } from './geo';

export interface ShapePoint {
  x: number;
  y: number;
}

export const ART_MIN_POINTS = 10;

/** Centres points in the 0-1 square, with one scale for both axes. */
export function fitToUnitSquare(points: ShapePoint[]): ShapePoint[] {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const span = Math.max(right - left, bottom - top) || 1;
  return points.map(({ x, y }) => ({
    x: 0.5 + (x - (left + right) / 2) / span,
    y: 0.5 + (y - (top + bottom) / 2) / span,
  }));
}

/** A route as a north-up drawing in true proportions. */
export function drawRoute(route: GeoPoint[]): ShapePoint[] {
  const [origin] = route;
  if (!origin) return [];
  const offsets = route.map(point => offsetM(origin, point));
  return fitToUnitSquare(offsets.map(({ east, north }) => ({ x: east, y: -north })));
}

/** SVG path data for 0-1 points on a square canvas. */
export function shapePath(points: ShapePoint[], size: number): string {
  return points
    .map(
      ({ x, y }, index) => `${index ? 'L' : 'M'}${(x * size).toFixed(1)} ${(y * size).toFixed(1)}`,
    )
    .join('');
}
