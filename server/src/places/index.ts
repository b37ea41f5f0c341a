import { openGazetteer } from './gazetteer';
import { homeAreaFinder } from './homeAreas';
import { readIndex } from './indexFile';
import { townFinder } from './townSearch';

/** Loads the index that `prepare/main.ts` wrote. */
export function openPlaces(file: string) {
  const index = readIndex(file);
  const gazetteer = openGazetteer(index);
  return { homeAreasAt: homeAreaFinder(index, gazetteer), findTowns: townFinder(index, gazetteer) };
}

export type Places = ReturnType<typeof openPlaces>;
