import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { Position } from 'geojson';
import whichPolygon from 'which-polygon';
import { packTexts, textAt, type PackedTexts } from './packedTexts';

// Outlines are cut at the date line, and some stop a little short of it.
const FARTHEST_LON = 179.9;

type Box = [west: number, south: number, east: number, north: number];

export interface Outline<Label> {
  label: Label;
  rings: Position[][];
}

/** Rings stay as JSON until a point falls in their box: as arrays they weigh five times as much. */
export interface PackedOutlines<Label> {
  entries: { id: number; box: Box; label: Label }[];
  rings: PackedTexts;
}

function boxOf([edge = []]: Position[][]): Box {
  const [lons, lats] = [edge.map(([lon = 0]) => lon), edge.map(([, lat = 0]) => lat)];
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

const toTheMetre = (position: Position) => position.map(degrees => Math.round(degrees * 1e5) / 1e5);

export const packOutlines = <Label>(outlines: Outline<Label>[]): PackedOutlines<Label> => ({
  entries: outlines.map(({ label, rings }, id) => ({ id, box: boxOf(rings), label })),
  rings: packTexts(
    outlines.map(({ rings }) => JSON.stringify(rings.map(ring => ring.map(toTheMetre)))),
  ),
});

function unpacked<Label extends object>(
  { entries, rings }: PackedOutlines<Label>,
  [west, south, east, north]: Box,
) {
  return whichPolygon<Label>({
    type: 'FeatureCollection',
    features: entries
      .filter(({ box }) => box[0] <= east && box[1] <= north && box[2] >= west && box[3] >= south)
      .map(({ id, label }) => ({
        type: 'Feature',
        properties: label,
        geometry: { type: 'Polygon', coordinates: JSON.parse(textAt(rings, id)) as Position[][] },
      })),
  });
}

export function labelAt<Label extends object>(outlines: PackedOutlines<Label>, point: GeoPoint) {
  const [lon, lat] = [Math.max(-FARTHEST_LON, Math.min(FARTHEST_LON, point.lon)), point.lat];
  return unpacked(outlines, [lon, lat, lon, lat])([lon, lat]);
}

export function isNearAny(
  outlines: PackedOutlines<object>,
  { lon, lat }: GeoPoint,
  degrees: number,
) {
  const box: Box = [lon - degrees, lat - degrees, lon + degrees, lat + degrees];
  return unpacked(outlines, box).bbox(box).length > 0;
}
