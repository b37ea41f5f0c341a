import { evenlySpaced, fitToUnitSquare, lineLength } from './polyline';
import { joinedLineM, makesArt, type Route, type ShapePoint } from './routeArt';

// Always the same number, evenly spaced, so that they show neither pace nor length.
const SHAPE_POINTS = 256;
const TRIM_MIN_M = 150;
const TRIM_MAX_M = 250;
const TRIM_MAX_SHARE = 1 / 5;

/** What hides a route. Neither value ever leaves the phone. */
interface Disguise {
  /** Radians. */
  angle: number;
  /** Cut from each end. */
  trimM: number;
}

export const trimFor = (randomShare: number) =>
  TRIM_MIN_M + (TRIM_MAX_M - TRIM_MIN_M) * randomShare;

/** All that anyone else ever sees of a route. Null if the route makes no art. */
export function sharedShape(route: Route, { angle, trimM }: Disguise): ShapePoint[] | null {
  if (!makesArt(route)) return null;
  const line = joinedLineM(route);
  const cutM = Math.min(trimM, lineLength(line) * TRIM_MAX_SHARE);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  // Fitted last, since turning a fitted shape would carry its corners out of 0-1.
  return fitToUnitSquare(
    evenlySpaced(line, SHAPE_POINTS, cutM).map(({ x, y }) => ({
      x: x * cos - y * sin,
      y: x * sin + y * cos,
    })),
  );
}
