import { greatCircleM, type GeoPoint } from '@amblekin/core/rules/geo';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { PlaceIndex, Region } from './indexFile';
import { textAt } from './packedTexts';

export interface Place extends GeoPoint {
  name: string;
  population: number;
  region: Region;
  townId: number;
  /** Its county, and a neighbour too if the county has a larger town of that name. */
  whereabouts: string | null;
}

export interface NearbyPlace extends Place {
  km: number;
}

/** Reads places out of the index's columns. */
export function openGazetteer({ places, regions }: PlaceIndex) {
  const tree = KDBush.from(places.kdTree);

  function place(id: number): Place {
    const region = regions[places.region[id]!]!;
    const landmark = places.landmark.get(id);
    return {
      name: textAt(places.name, id),
      lat: places.lat[id]!,
      lon: places.lon[id]!,
      population: places.population[id]!,
      region,
      townId: places.town[id]!,
      whereabouts:
        [region.county?.name, landmark && `near ${landmark}`].filter(Boolean).join(', ') || null,
    };
  }

  /** Nearest first. */
  const near = (point: GeoPoint, count: number, withinKm: number): NearbyPlace[] =>
    around(tree, point.lon, point.lat, count, withinKm)
      .map(place)
      .map(found => Object.assign(found, { km: greatCircleM(point, found) / 1000 }));

  return { place, near };
}

export type Gazetteer = ReturnType<typeof openGazetteer>;
