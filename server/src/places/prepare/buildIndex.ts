import type { PlaceIndex } from '../indexFile';
import { packTexts } from '../packedTexts';
import type { Listing } from './geonames';
import { kdTreeOf } from './neighbours';
import { countryOutlines, landOutlines, usCountyOutlines } from './outlines';
import type { RegionByCode } from './regions';
import { searchKeys } from './searchKeys';
import { sortIntoTowns } from './towns';

// A place of unknown size is listed for having over 1,000 people, or for being a seat of government.
const ASSUMED_POPULATION = 3000;

function positionsIn<Item>(items: Item[]) {
  const positions = new Map(items.map((item, position) => [item, position]));
  return (item: Item) => positions.get(item)!;
}

export function buildIndex(listings: Listing[], regionByCode: RegionByCode): PlaceIndex {
  const { townOf, landmarks } = sortIntoTowns(listings, regionByCode);
  const placeRegions = listings.map(place => regionByCode(place.regionCode));
  const regions = [...new Set(placeRegions)];
  const idOf = positionsIn(listings);
  return {
    regions,
    places: {
      name: packTexts(listings.map(place => place.name)),
      lat: new Float32Array(listings.map(place => place.lat)),
      lon: new Float32Array(listings.map(place => place.lon)),
      population: new Uint32Array(listings.map(place => place.population || ASSUMED_POPULATION)),
      region: new Uint32Array(placeRegions.map(positionsIn(regions))),
      town: new Uint32Array(listings.map(townOf).map(idOf)),
      landmark: new Map([...landmarks].map(([place, name]) => [idOf(place), name])),
      kdTree: kdTreeOf(listings).data,
    },
    keys: searchKeys(listings),
    countries: countryOutlines(listings, regionByCode),
    usCounties: usCountyOutlines(listings, regionByCode),
    land: landOutlines(),
  };
}
