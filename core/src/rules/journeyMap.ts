import { wrapDegrees, type GeoPoint } from './geo';
import { journeyLengthM, positionOn, type Stop } from './journey';
import { fitToUnitSquare } from './polyline';

const RADIANS = Math.PI / 180;
// A map joins points with straight lines, so a long leg needs points this close to look curved.
const CURVE_STEP_M = 150_000;
const MERCATOR_LIMIT_DEGREES = 85;
// Any wider, and towns would crowd together on a map the size of a phone.
const WIDEST_VIEW_DEGREES = 110;
const NARROWEST_VIEW_DEGREES = 0.05;
const MARGIN_PT = 30;

/** The point a share of the way along the great circle between two others. */
function pointAlong(from: GeoPoint, to: GeoPoint, share: number): GeoPoint {
  const { sin, cos, atan2, hypot } = Math;
  const [start, end, turn] = [from.lat * RADIANS, to.lat * RADIANS, (to.lon - from.lon) * RADIANS];
  const east = cos(end) * sin(turn);
  const north = cos(start) * sin(end) - sin(start) * cos(end) * cos(turn);
  const up = sin(start) * sin(end) + cos(start) * cos(end) * cos(turn);
  const [bearing, arc] = [atan2(east, north), atan2(hypot(east, north), up) * share];
  const x = cos(start) * cos(arc) - sin(start) * sin(arc) * cos(bearing);
  const y = sin(arc) * sin(bearing);
  const z = sin(start) * cos(arc) + cos(start) * sin(arc) * cos(bearing);
  return {
    lat: atan2(z, hypot(x, y)) / RADIANS,
    lon: wrapDegrees(from.lon + atan2(y, x) / RADIANS),
  };
}

export function pointAt(stops: Stop[], distanceM: number): GeoPoint {
  const { reached, next } = positionOn(stops, distanceM);
  if (!next) return reached;
  const share = (distanceM - reached.cumulativeM) / (next.cumulativeM - reached.cumulativeM);
  return pointAlong(reached, next, share);
}

function pointsBetween(stops: Stop[], fromM: number, toM: number): GeoPoint[] {
  const steps = Array.from(
    { length: Math.ceil((toM - fromM) / CURVE_STEP_M) },
    (_, step) => fromM + step * CURVE_STEP_M,
  );
  const towns = stops.map(stop => stop.cumulativeM).filter(atM => atM > fromM && atM < toM);
  return [...steps, ...towns, toM].sort((a, b) => a - b).map(atM => pointAt(stops, atM));
}

/** A stretch of a journey, cut at the date line so that no map can draw it the long way round. */
export function stretchOf(stops: Stop[], fromM: number, toM: number): GeoPoint[][] {
  const pieces: GeoPoint[][] = [[]];
  for (const point of pointsBetween(stops, fromM, toM)) {
    const last = pieces.at(-1)?.at(-1);
    if (last && Math.abs(point.lon - last.lon) > 180) {
      const edge = 180 * Math.sign(last.lon);
      const share = (edge - last.lon) / (wrapDegrees(point.lon - last.lon) || 1);
      const lat = last.lat + (point.lat - last.lat) * share;
      pieces.at(-1)?.push({ lat, lon: edge });
      pieces.push([{ lat, lon: -edge }]);
    }
    pieces.at(-1)?.push(point);
  }
  return pieces.filter(piece => piece.length > 1);
}

// Mercator's north-south measure, in the same unit as degrees of longitude.
const northing = (lat: number) =>
  Math.asinh(
    Math.tan(Math.max(-MERCATOR_LIMIT_DEGREES, Math.min(MERCATOR_LIMIT_DEGREES, lat)) * RADIANS),
  ) / RADIANS;
const latitudeAt = (north: number) => Math.atan(Math.sinh(north * RADIANS)) / RADIANS;

function rangeOf(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/** A line as a map lays it out, running on past the date line. */
function flattened(line: GeoPoint[]) {
  let east = 0;
  return line.map(({ lat, lon }) => ({
    east: (east += wrapDegrees(lon - east)),
    north: northing(lat),
  }));
}

/** A journey as a bare drawing in the 0-1 square. */
export const outlineOf = (stops: Stop[]) =>
  fitToUnitSquare(flattened(stops).map(({ east, north }) => ({ x: east, y: -north })));

export interface MapFrame {
  centre: GeoPoint;
  latSpan: number;
  lonSpan: number;
  width: number;
  height: number;
}

function frameAround(points: GeoPoint[], width: number, height: number): MapFrame {
  const line = flattened(points);
  const across = rangeOf(line.map(point => point.east));
  const up = rangeOf(line.map(point => point.north));
  const degreesPerPt = Math.max(
    across.span / (width - 2 * MARGIN_PT),
    up.span / (height - 2 * MARGIN_PT),
    NARROWEST_VIEW_DEGREES / width,
  );
  const [lat, halfUp] = [latitudeAt(up.middle), (degreesPerPt * height) / 2];
  return {
    centre: { lat, lon: wrapDegrees(across.middle) },
    // Measured toward the nearer pole, so that the frame never reaches past it.
    latSpan: 2 * (latitudeAt(Math.abs(up.middle) + halfUp) - Math.abs(lat)),
    lonSpan: Math.min(360, degreesPerPt * width),
    width,
    height,
  };
}

/** What a map of this size shows: the whole journey, or the part around `atM` of one too wide for that. */
export function frameFor(stops: Stop[], width: number, height: number, atM?: number): MapFrame {
  const lengthM = journeyLengthM(stops);
  let frame = frameAround(pointsBetween(stops, 0, lengthM), width, height);
  if (atM === undefined) return frame;
  for (
    let reachM = lengthM;
    frame.lonSpan > WIDEST_VIEW_DEGREES && reachM > CURVE_STEP_M;
    reachM *= 0.8
  ) {
    const near = pointsBetween(stops, Math.max(0, atM - reachM), Math.min(lengthM, atM + reachM));
    frame = frameAround(near, width, height);
  }
  return frame;
}

/** Points from the frame's top left corner. */
export function placeInFrame({ centre, lonSpan, width, height }: MapFrame, point: GeoPoint) {
  return {
    x: width / 2 + (wrapDegrees(point.lon - centre.lon) * width) / lonSpan,
    y: height / 2 - ((northing(point.lat) - northing(centre.lat)) * width) / lonSpan,
  };
}
