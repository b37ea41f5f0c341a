import { greatCircleM, movedByM, type GeoPoint } from '@amblekin/core/rules/geo';

/** A way to walk: each point with the second at which it is reached. */
export interface Track {
  name: string;
  points: (GeoPoint & { s: number })[];
  loops: boolean;
}

const WALKING_PACE_MPS = 1.38;

export function atWalkingPace(points: GeoPoint[]): Track['points'] {
  let s = 0;
  return points.map((point, index) => ({
    ...point,
    s: (s += greatCircleM(points[index - 1] ?? point, point) / WALKING_PACE_MPS),
  }));
}

const START = { lat: 45.5231, lon: -122.6765 };

function loopThrough(name: string, metres: [east: number, north: number][]): Track {
  const points = [...metres, ...metres.slice(0, 1)].map(([east, north]) =>
    movedByM(START, east, north),
  );
  return { name, points: atWalkingPace(points), loops: true };
}

/** A wavy ring, as round a pond. Each seed gives another. */
export function wavyLoop(name: string, radiusM: number, seed: number): Track {
  return loopThrough(
    name,
    Array.from({ length: 180 }, (_, step) => {
      const angle = (step / 180) * 2 * Math.PI;
      const reach =
        radiusM *
        (1 +
          0.22 * Math.sin((2 + (seed % 3)) * angle + seed) +
          0.1 * Math.sin((5 + (seed % 4)) * angle + 2 * seed));
      return [reach * Math.cos(angle) * 1.2, reach * Math.sin(angle)];
    }),
  );
}

export const builtInTracks: [Track, Track, ...Track[]] = [
  loopThrough('Round the blocks', [
    [0, 0],
    [-40, 30],
    [-70, -10],
    [-130, 35],
    [-260, -135],
    [-200, -180],
    [-230, -220],
    [-20, -380],
    [190, -105],
    [110, -45],
    [140, -5],
    [70, 48],
    [30, -5],
  ]),
  wavyLoop('Lakeside path', 330, 1),
  wavyLoop('Park loop', 110, 6),
];
