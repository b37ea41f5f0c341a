import haversine from 'haversine-distance';

export interface GeoPoint {
  lat: number;
  lon: number;
}

// The library uses the equatorial radius, which reads long; the mean radius is the fair one.
const MEAN_OVER_EQUATORIAL = 6_371_008.8 / 6_378_137;

export function greatCircleM(from: GeoPoint, to: GeoPoint): number {
  const named = ({ lat, lon }: GeoPoint) => ({ latitude: lat, longitude: lon });
  return haversine(named(from), named(to)) * MEAN_OVER_EQUATORIAL;
}

const DEGREE_M = (6_371_008.8 * Math.PI) / 180;
const parallelDegreeM = (lat: number) => DEGREE_M * Math.cos((lat * Math.PI) / 180);

/** Brings degrees into -180 to 180, so that differences go the short way over the date line. */
export const wrapDegrees = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** Metres east and north of an origin. True enough over the span of a walk. */
export function offsetM(origin: GeoPoint, point: GeoPoint) {
  return {
    east: wrapDegrees(point.lon - origin.lon) * parallelDegreeM(origin.lat),
    north: (point.lat - origin.lat) * DEGREE_M,
  };
}

export function movedByM(origin: GeoPoint, east: number, north: number): GeoPoint {
  return {
    lat: origin.lat + north / DEGREE_M,
    lon: wrapDegrees(origin.lon + east / parallelDegreeM(origin.lat)),
  };
}
