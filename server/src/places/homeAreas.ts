import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { Gazetteer, NearbyPlace } from './gazetteer';
import type { PlaceIndex, Region } from './indexFile';
import { isNearAny, labelAt } from './packedOutlines';

export interface HomeArea {
  city: string | null;
  /** Tells the town from its namesakes, and is the same all over a town that spans counties. */
  cityCounty: string | null;
  county: string | null;
  state: string | null;
  country: string;
  countryCode: string;
}

// How far away a listed place may be and still say which town, county or state a point is in.
const TOWN_REACH_KM = 30;
const COUNTY_REACH_KM = 100;
const STATE_REACH_KM = 300;
// In a wilderness, states from this far away are offered as choices.
const WIDEST_REACH_KM = 1000;
// A metropolis often has no county of its own, while its districts do.
const BORROWED_COUNTY_KM = 5;
// The coastline is coarse, and leaves out small islands and spits.
const SHORE_DEGREES = 0.5;
const OTHER_COUNTY_PENALTY = 3;
const PLACES_WEIGHED = 400;
const MAX_CHOICES = 5;
const MAX_CHOICES_PER_TOWN = 2;

const isInReach = ({ km }: NearbyPlace) => km <= TOWN_REACH_KM;

/** Distance in units of the place's own radius, which grows as the root of its population. */
const remoteness = (place: NearbyPlace) => place.km / Math.sqrt(place.population);

/** The places in a region's state that could be the town there, likeliest first. */
function likelyTowns(nearby: NearbyPlace[], { country, state, county }: Region) {
  const isElsewhere = ({ region }: NearbyPlace) =>
    county && region.county && region.county !== county;
  const score = (place: NearbyPlace) =>
    remoteness(place) * (isElsewhere(place) ? OTHER_COUNTY_PENALTY : 1);
  return nearby
    .filter(place => isInReach(place) && place.region.country === country)
    .filter(({ region }) => !region.state || !state || region.state === state)
    .sort((a, b) => score(a) - score(b));
}

/** As much of a place's region as can be trusted at its distance. */
const regionBy = ({ region, km }: NearbyPlace): Region =>
  km <= COUNTY_REACH_KM ? region : { ...region, county: null };

function regionAmong(nearby: NearbyPlace[], wholeCountry: Region): Region {
  const inCountry = nearby.filter(({ region }) => region.country === wholeCountry.country);
  const nearest = inCountry.find(
    ({ region, km }) => (region.state ?? region.county) && km <= STATE_REACH_KM,
  );
  if (!nearest) return wholeCountry;
  const withCounty = inCountry.find(
    ({ region, km }) =>
      region.county &&
      region.state === nearest.region.state &&
      km <= nearest.km + BORROWED_COUNTY_KM,
  );
  return regionBy(withCounty ?? nearest);
}

/**
 * Returns the function that lists the areas a point may be in: the likeliest, then its neighbours.
 * The list is empty at sea and where no country is.
 */
export function homeAreaFinder({ countries, usCounties, land }: PlaceIndex, gazetteer: Gazetteer) {
  function regionAt(point: GeoPoint, nearby: NearbyPlace[]) {
    const outlined = labelAt(countries, point);
    const inReach = nearby.filter(isInReach);
    const [nearest] = inReach;
    // Country outlines take in wide stretches of sea.
    if (!outlined || !(nearest || isNearAny(land, point, SHORE_DEGREES))) return null;
    // GeoNames files all the places here, inside this same outline, under another country.
    const isOverruled =
      nearest &&
      inReach.every(({ region }) => region.country !== outlined.country) &&
      labelAt(countries, nearest) === outlined;
    if (isOverruled) return nearest.region;
    const usCounty = outlined.countryCode === 'US' ? labelAt(usCounties, point) : null;
    return usCounty ?? regionAmong(nearby, outlined);
  }

  function areaOf(region: Region, place: NearbyPlace | undefined): HomeArea {
    const town = place && isInReach(place) ? gazetteer.place(place.townId) : undefined;
    return {
      city: town?.name ?? null,
      cityCounty: town?.whereabouts ?? null,
      county: region.county?.name ?? null,
      state: (town?.region ?? region).state?.name ?? null,
      country: region.country.name,
      countryCode: region.countryCode,
    };
  }

  return (point: GeoPoint): HomeArea[] => {
    const nearby = gazetteer.near(point, PLACES_WEIGHED, WIDEST_REACH_KM);
    const region = regionAt(point, nearby);
    if (!region) return [];

    const areas = [areaOf(region, likelyTowns(nearby, region)[0])];
    const inReach = nearby.filter(isInReach);
    // The very nearest place is offered even when it is a hamlet beside a city.
    const neighbours = inReach.length
      ? [...inReach.slice(0, 1), ...inReach.sort((a, b) => remoteness(a) - remoteness(b))]
      : nearby.filter(place => place.region.country === region.country);
    for (const place of neighbours) {
      if (areas.length === MAX_CHOICES) break;
      const area = areaOf(regionBy(place), place);
      const ofTown = areas.filter(
        ({ city, cityCounty, state }) =>
          city === area.city &&
          cityCounty === area.cityCounty &&
          (state === area.state || !area.state),
      );
      const addsCounty = ofTown.every(({ county }) => area.county && county !== area.county);
      if (addsCounty && ofTown.length < MAX_CHOICES_PER_TOWN) areas.push(area);
    }
    return areas;
  };
}
