import { gpx } from '@tmcw/togeojson';
import { atWalkingPace, type Track } from '../../sample/routes';

const LONGEST_HOP_S = 3600;

// A centimetre is enough, and lets both phones keep a day-long track in the browser's storage.
const rounded = (degrees: number) => Number(degrees.toFixed(7));

function segmentsOf({ geometry, properties }: ReturnType<typeof gpx>['features'][number]) {
  const times = (properties?.coordinateProperties as { times?: unknown[] } | undefined)?.times;
  if (geometry.type === 'LineString') return [paced(geometry.coordinates, times as string[])];
  if (geometry.type !== 'MultiLineString') return [];
  return geometry.coordinates.map((line, index) => paced(line, times?.[index] as string[]));
}

/** A segment keeps its own times if it has them all, in order. Its first point is at second 0. */
function paced(line: number[][], times: string[] = []): Track['points'] {
  const secondOf = (index: number) => Date.parse(times[index]?.trim() ?? '') / 1000;
  const points = line.map(([lon = 0, lat = 0], index) => ({
    lat: rounded(lat),
    lon: rounded(lon),
    s: secondOf(index) - secondOf(0),
  }));
  const isTimed =
    points.some(point => point.s > 0) &&
    points.every((point, index) => point.s >= (points[index - 1]?.s ?? 0));
  return isTimed ? points : withoutLeaps(atWalkingPace(points));
}

/** A stale fix can lie a day's walk from the rest. */
function withoutLeaps(points: Track['points']) {
  let s = 0;
  return points.map((point, index) => {
    const hopS = point.s - (points[index - 1]?.s ?? 0);
    return { ...point, s: (s += hopS > LONGEST_HOP_S ? 1 : hopS) };
  });
}

/** Reads a GPX document's tracks, or its routes if it has none. Throws a message for the page. */
export function trackFromGpx(name: string, document: Document): Track {
  if (
    document.documentElement.localName !== 'gpx' ||
    document.getElementsByTagName('parsererror').length
  ) {
    throw new Error(`${name} is not a GPX file.`);
  }
  if (document.querySelector('[lat*=","], [lon*=","]'))
    throw new Error(`${name} has decimal commas in its positions. GPX needs decimal points.`);

  const { features } = gpx(document);
  const tracks = features.filter(feature => feature.properties?._gpxType === 'trk');
  const points: Track['points'] = [];
  for (const segment of (tracks.length ? tracks : features).flatMap(segmentsOf)) {
    // Whatever lies between two segments was not walked, so it is crossed in a second.
    const fromS = (points.at(-1)?.s ?? -1) + 1;
    for (const point of segment) points.push({ ...point, s: fromS + point.s });
  }
  if (!points.length) throw new Error(`${name} has no track or route to walk.`);
  return { name, loops: false, points };
}
