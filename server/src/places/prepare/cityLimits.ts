// What is known of where cities end, beyond what their positions and populations suggest.
import type { Listing } from './geonames';

/** Cities that fill a country, a state or counties, and whose boroughs GeoNames lists as towns. */
const WHOLE_DIVISIONS = {
  Bangkok: ['TH.40'],
  Berlin: ['DE.16'],
  Bucharest: ['RO.10'],
  Budapest: ['HU.05'],
  'Buenos Aires': ['AR.07'],
  Delhi: ['IN.07'],
  Hamburg: ['DE.04'],
  'Hong Kong': ['HK'],
  Istanbul: ['TR.34'],
  Jakarta: ['ID.04'],
  'Kuala Lumpur': ['MY.14'],
  Kyiv: ['UA.12'],
  London: ['GB.ENG.GLA'],
  'Mexico City': ['MX.09'],
  Moscow: ['RU.48'],
  'New York City': ['US.NY.005', 'US.NY.047', 'US.NY.061', 'US.NY.081', 'US.NY.085'],
  Paris: ['FR.11.75'],
  Philadelphia: ['US.PA.101'],
  Prague: ['CZ.52'],
  'Saint Petersburg': ['RU.66'],
  'San Francisco': ['US.CA.075'],
  Seoul: ['KR.11'],
  Singapore: ['SG'],
  Toronto: ['CA.08.3520'],
  Vienna: ['AT.09'],
  Washington: ['US.DC'],
};

const cityByDivision = new Map(
  Object.entries(WHOLE_DIVISIONS).flatMap(([city, codes]) => codes.map(code => [code, city])),
);

/** The name of the city that fills a place's county, state or country. */
export const cityFilling = ({ countryCode, regionCode }: Listing) =>
  cityByDivision.get(regionCode) ??
  cityByDivision.get(regionCode.slice(0, regionCode.lastIndexOf('.'))) ??
  cityByDivision.get(countryCode);

export const isOneCity = (countryCode: string) => cityByDivision.has(countryCode);

/** Which of GeoNames' four levels of division is the municipality, in countries where one is. */
const MUNICIPAL_LEVELS: Record<string, number> = {
  AT: 3,
  BE: 4,
  BR: 2,
  CA: 3,
  CH: 3,
  DE: 4,
  DK: 2,
  ES: 3,
  FI: 3,
  FR: 4,
  IT: 3,
  JP: 2,
  NL: 2,
  NO: 2,
  PL: 3,
  RO: 2,
  SE: 2,
};

export function municipalityOf({ countryCode, olderCodes }: Listing) {
  const level = MUNICIPAL_LEVELS[countryCode];
  if (!level || !olderCodes[level - 1]) return undefined;
  return [countryCode, ...olderCodes.slice(0, level)].join('.');
}
