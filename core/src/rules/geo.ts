import haversine from 'haversine-distance';

export interface GeoPoint {
  lat: number;
  lon: number;
}

const MEAN_RADIUS_M = 6_371_008.8;
// The library uses the equatorial radius, which reads long; the mean radius is the fair one.
const MEAN_OVER_EQUATORIAL = MEAN_RADIUS_M / 6_378_137;

export function greatCircleM(from: GeoPoint, to: GeoPoint): number {
  const named = ({ lat, lon }: GeoPoint) => ({ latitude: lat, longitude: lon });
  return haversine(named(from), named(to)) * MEAN_OVER_EQUATORIAL;
}

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const DEGREE_M = radians(1) * MEAN_RADIUS_M;
const parallelDegreeM = (lat: number) => DEGREE_M * Math.cos(radians(lat));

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

/**
 * Metres east and north on a plane that touches the globe at the origin. Unlike `offsetM` it keeps
 * a drawing's proportions beside a pole, but it folds the far side of the globe onto the near one.
 */
export function tangentPlaneM(origin: GeoPoint, point: GeoPoint) {
  const [originLat, lat] = [radians(origin.lat), radians(point.lat)];
  const turn = radians(point.lon - origin.lon);
  return {
    east: MEAN_RADIUS_M * Math.cos(lat) * Math.sin(turn),
    north:
      MEAN_RADIUS_M *
      (Math.cos(originLat) * Math.sin(lat) - Math.sin(originLat) * Math.cos(lat) * Math.cos(turn)),
  };
}
