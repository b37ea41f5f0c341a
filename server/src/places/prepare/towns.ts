// Sorts listed places into towns, which have a board, and parts of towns, which lead to one.
import { greatCircleM } from '@amblekin/core/rules/geo';
import { cityFilling, municipalityOf } from './cityLimits';
import type { Listing } from './geonames';
import { neighboursAmong } from './neighbours';
import { onceEach, type RegionByCode } from './regions';

const CITY_MIN_POPULATION = 100_000;
// Smaller towns seldom have listed neighbourhoods.
const PARENT_MIN_POPULATION = 10_000;
const PARENT_REACH_KM = 50;
// A city of a million reaches about this far, and others by the root of their population.
const MILLION_RADIUS_KM = 12;
// A place that is known to be a neighbourhood may lie this many radii out.
const NEIGHBOURHOOD_RADII = 2.5;
// Large cities have far more listed neighbourhoods than their area alone would give them.
const NEIGHBOURHOOD_PULL = 0.85;
const DEGREE_KM = 111;
const SAME_TOWN_KM = 5;
const ECHO_KM = 8;
const ECHO_POPULATION_GAP = 0.15;
const CAPITAL_KINDS = ['PPLC', 'PPLA'];

const kmBetween = (a: Listing, b: Listing) => greatCircleM(a, b) / 1000;
const radiusKm = ({ population }: Listing) => MILLION_RADIUS_KM * Math.sqrt(population / 1e6);
const remoteness = (place: Listing, town: Listing) =>
  kmBetween(place, town) / town.population ** NEIGHBOURHOOD_PULL;
const isNeighbourhood = ({ kind }: Listing) => kind === 'PPLX';
const isCity = ({ population }: Listing) => population >= CITY_MIN_POPULATION;
const agree = (one: unknown, other: unknown) => !one || !other || one === other;

/** GeoNames gives some US localities, such as North Peoria, the population of their whole town. */
const isEcho = (place: Listing, town: Listing) =>
  place.countryCode === 'US' &&
  place.name !== town.name &&
  place.name.includes(town.name) &&
  Math.abs(place.population / town.population - 1) <= ECHO_POPULATION_GAP;

/** Returns the function that finds the larger town that a place is part of, if there is one. */
function parentFinder(listings: Listing[], regionByCode: RegionByCode) {
  const possible = listings.filter(
    town => town.population >= PARENT_MIN_POPULATION && !isNeighbourhood(town),
  );
  const stateOf = ({ regionCode }: Listing) =>
    regionByCode(regionCode).state ?? regionByCode(regionCode).country;
  const possibleIn = new Map(possible.map(town => [stateOf(town), [] as Listing[]]));
  for (const town of possible) possibleIn.get(stateOf(town))?.push(town);
  // Smallest first, so that the largest in a municipality is the one that stays.
  const cities = possible.filter(isCity).reverse();
  const cityByName = new Map(cities.map(city => [`${city.countryCode}.${city.name}`, city]));
  const cityByMunicipality = new Map(cities.map(city => [municipalityOf(city), city]));
  // A capital gives its name even where a suburb is larger, as Mestre is than Venice.
  for (const capital of possible.filter(({ kind }) => CAPITAL_KINDS.includes(kind))) {
    const municipality = municipalityOf(capital);
    if (cityByMunicipality.has(municipality)) cityByMunicipality.set(municipality, capital);
  }

  /** The towns of a place's own state within a distance. Latitude rules most of them out cheaply. */
  const within = (place: Listing, km: number) =>
    (possibleIn.get(stateOf(place)) ?? []).filter(
      town => Math.abs(town.lat - place.lat) * DEGREE_KM <= km && kmBetween(place, town) <= km,
    );

  /** The larger towns in whose reach a place lies, likeliest first. */
  const townsHolding = (place: Listing, radii: number) =>
    within(place, PARENT_REACH_KM)
      .filter(
        town =>
          town.population > place.population &&
          kmBetween(place, town) <= radii * radiusKm(town) &&
          agree(municipalityOf(place), municipalityOf(town)),
      )
      .sort((a, b) => remoteness(place, a) - remoteness(place, b));

  const inCountyOf = (place: Listing) => (town: Listing) =>
    agree(regionByCode(place.regionCode).county, regionByCode(town.regionCode).county);

  return (place: Listing) => {
    const filling = cityFilling(place);
    if (filling) {
      const city = cityByName.get(`${place.countryCode}.${filling}`);
      if (!city) throw new Error(`The place data no longer has a city named ${filling}`);
      return city;
    }
    const municipality = municipalityOf(place);
    const seat = municipality && cityByMunicipality.get(municipality);
    if (seat && kmBetween(place, seat) <= NEIGHBOURHOOD_RADII * radiusKm(seat)) return seat;

    const sharesCounty = inCountyOf(place);
    if (isNeighbourhood(place)) {
      const towns = townsHolding(place, NEIGHBOURHOOD_RADII);
      return towns.find(sharesCounty) ?? towns[0];
    }
    // A town inside a city would have been listed long ago, so a new listing there is a district.
    if (!place.kind) return townsHolding(place, 1).filter(isCity).find(sharesCounty);
    if (place.population < PARENT_MIN_POPULATION) return undefined;
    return within(place, ECHO_KM).find(town => isEcho(place, town) && sharesCounty(town));
  };
}

/**
 * `townOf` leads from each part of a town to the town. `landmarks` names a neighbour of each town
 * that has a larger namesake in its county, so that no two towns have the same chain of names.
 */
export function sortIntoTowns(largestFirst: Listing[], regionByCode: RegionByCode) {
  const parentOf = parentFinder(largestFirst, regionByCode);
  const { nearest } = neighboursAmong(largestFirst);
  const parents = new Map<Listing, Listing>();
  const landmarks = new Map<Listing, string>();
  const townsOfCounty = onceEach(() => new Map<string, Listing[]>());
  const townsByNameIn = onceEach(regionCode => {
    const { countryCode, state, county } = regionByCode(regionCode);
    return townsOfCounty([countryCode, state?.name, county?.name].join('\t'));
  });

  for (const place of largestFirst) {
    const townsByName = townsByNameIn(place.regionCode);
    const namesakes = townsByName.get(place.name) ?? [];
    const parent =
      parentOf(place) ?? namesakes.find(town => kmBetween(place, town) <= SAME_TOWN_KM);
    if (parent && parent !== place) {
      parents.set(place, parent);
      continue;
    }
    townsByName.set(place.name, [...namesakes, place]);
    if (namesakes.length === 0) continue;
    const taken = [place.name, ...namesakes.map(town => landmarks.get(town))];
    const neighbour = nearest(place, ({ name }) => !taken.includes(name));
    if (neighbour) landmarks.set(place, neighbour.name);
  }

  function townOf(place: Listing): Listing {
    const parent = parents.get(place);
    return parent ? townOf(parent) : place;
  }
  return { townOf, landmarks };
}
