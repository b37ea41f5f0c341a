import { gpx } from '@tmcw/togeojson';
import { atWalkingPace, type Track } from '../../sample/routes';

/** Reads a GPX document's tracks, or its routes if it has none. Throws a message for the page. */
export function trackFromGpx(name: string, document: Document): Track {
  if (
    document.documentElement.localName !== 'gpx' ||
    document.getElementsByTagName('parsererror').length
  ) {
    throw new Error(`${name} is not a GPX file.`);
  }
  const { features } = gpx(document);
  const tracks = features.filter(feature => feature.properties?._gpxType === 'trk');
  const points = (tracks.length ? tracks : features).flatMap(({ geometry, properties }) => {
    const lines =
      geometry.type === 'LineString'
        ? [geometry.coordinates]
        : geometry.type === 'MultiLineString'
          ? geometry.coordinates
          : [];
    const times =
      (
        properties?.coordinateProperties as { times?: string[] | string[][] } | undefined
      )?.times?.flat() ?? [];
    return lines
      .flat()
      .map(([lon = 0, lat = 0], index) => ({ lat, lon, s: Date.parse(times[index] ?? '') / 1000 }));
  });

  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) throw new Error(`${name} has no track or route to walk.`);
  const isTimed =
    last.s > first.s && points.every((point, index) => point.s >= (points[index - 1] ?? first).s);
  return {
    name,
    loops: false,
    points: isTimed
      ? points.map(point => ({ ...point, s: point.s - first.s }))
      : atWalkingPace(points),
  };
}
