import fc from 'fast-check';
import { devPlaces } from '../../dev/server/places';
import { openPlaces } from '../src/places';

const { homeAreasAt, findTowns } = devPlaces;
const SEEDED = { seed: 7, numRuns: 200 };

const namesOf = area => area && [area.city, area.county, area.state, area.countryCode];
const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });

describe('home areas', () => {
  test.each([
    ['a borough', 40.759, -73.83, 'New York City', 'Queens County', 'New York', 'US'],
    ['a far neighbourhood', 32.845, -117.274, 'San Diego', 'San Diego County', 'California', 'US'],
    ['a town beside a city', 41.888, -87.79, 'Oak Park', 'Cook County', 'Illinois', 'US'],
    ['a town listed twice', 33.42, -111.94, 'Tempe', 'Maricopa County', 'Arizona', 'US'],
    ['across a state line', 39.083, -84.51, 'Covington', 'Kenton County', 'Kentucky', 'US'],
    ['a city with no county', 52.45, 13.57, 'Berlin', null, expect.stringMatching(/Berlin/), 'DE'],
    ['a desert', 38.7, -116.2, null, 'Nye County', 'Nevada', 'US'],
    ['an ice sheet', -80, 100, null, null, null, 'AQ'],
  ])('%s', (_kind, lat, lon, ...names) => {
    expect(namesOf(homeAreasAt({ lat, lon })[0])).toEqual(names);
  });

  test.each([
    ['a district of a municipality', 52.14, 21.05, 'Warsaw', 'Poland'],
    ['a capital smaller than its suburb', 45.438, 12.335, 'Venice', 'Italy'],
    ['a suburb with its own council', -37.866, 144.98, 'Melbourne', 'Australia'],
    ['a territory', 18.45, -66.07, 'San Juan', 'Puerto Rico'],
    ['an island region', 28.11, -15.42, 'Las Palmas de Gran Canaria', 'Spain'],
    ['where the sources disagree', 44.95, 34.1, 'Simferopol', 'Ukraine'],
  ])('%s', (_kind, lat, lon, city, country) => {
    expect(homeAreasAt({ lat, lon })[0]).toMatchObject({ city, country });
  });

  test.each([
    ['the open ocean', -40, -120],
    ['a country’s own waters', 44, -125],
    ['the Tyrrhenian Sea', 40, 12],
    ['the North Pole', 90, 0],
  ])('%s is nobody’s home', (_where, lat, lon) => {
    expect(homeAreasAt({ lat, lon })).toEqual([]);
  });

  test.each([
    [66, 105, 'RU'],
    [21, 13, 'NE'],
    [-23, 126, 'AU'],
    [-6, -66, 'BR'],
    [63, -105, 'CA'],
    [73, -40, 'GL'],
  ])('the wilderness at %d, %d is in %s, with no town', (lat, lon, countryCode) => {
    expect(homeAreasAt({ lat, lon })[0]).toMatchObject({ city: null, countryCode });
  });

  test('land on the date line is found from both sides', () => {
    for (const lon of [179.999, 180, -180, -179.999])
      expect(homeAreasAt({ lat: 67.5, lon })[0].countryCode).toBe('RU');
  });

  test('a border town is offered the town across the border', () => {
    const areas = homeAreasAt({ lat: 48.573, lon: 7.81 });
    expect(areas[0]).toMatchObject({ city: 'Kehl', countryCode: 'DE' });
    expect(areas).toContainEqual(
      expect.objectContaining({ city: 'Strasbourg', countryCode: 'FR' }),
    );
  });

  test('any point has at most five choices, all different', () => {
    const inEurope = fc.record({
      lat: fc.integer({ min: 38_000, max: 56_000 }).map(n => n / 1000),
      lon: fc.integer({ min: -5_000, max: 30_000 }).map(n => n / 1000),
    });
    const anywhere = fc.record({ lat: degrees(90), lon: degrees(180) });
    fc.assert(
      fc.property(fc.oneof(inEurope, anywhere), point => {
        const areas = homeAreasAt(point).map(area => JSON.stringify(area));
        expect(areas.length).toBeLessThanOrEqual(5);
        expect([...new Set(areas)]).toEqual(areas);
      }),
      SEEDED,
    );
  });

  test('namesakes within one county are told apart', () => {
    const namesakes = findTowns('Stone, Kent').filter(town => town.name === 'Stone');
    const areas = namesakes.map(town => homeAreasAt(town)[0]);
    expect(areas.length).toBeGreaterThan(1);
    expect(new Set(areas.map(area => namesOf(area).join())).size).toBe(1);
    expect(new Set(areas.map(area => area.cityCounty)).size).toBe(areas.length);
  });
});

describe('town search', () => {
  test.each([
    ['KRAKOW', 'Kraków', 'PL'],
    ['bodo', 'Bodø', 'NO'],
    ['giessen', 'Gießen', 'DE'],
    ['wroclaw', 'Wrocław', 'PL'],
    ['DİYARBAKIR', 'Diyarbakır', 'TR'],
    ['tuebingen', 'Tübingen', 'DE'],
    ['firenze', 'Florence', 'IT'],
    ['Москва', 'Moscow', 'RU'],
    ['st jean pied de port', 'Saint-Jean-Pied-de-Port', 'FR'],
    ['edinb', 'Edinburgh', 'GB'],
    ['compostela spain', 'Santiago de Compostela', 'ES'],
    ['Córdoba, España', 'Córdoba', 'ES'],
    ['york', 'York', 'GB'],
    ['paris', 'Paris', 'FR'],
  ])('"%s" finds %s first', (query, name, countryCode) => {
    expect(findTowns(query)[0]).toMatchObject({ name, countryCode });
  });

  test.each([
    ['Paris, TX', 'Paris', 'Texas'],
    ['paris,tex', 'Paris', 'Texas'],
    ['Athens, GA 30601', 'Athens', 'Georgia'],
    ['portland maine united states', 'Portland', 'Maine'],
    ['London ON', 'London', 'Ontario'],
    ['newcastle nsw', 'Newcastle', 'New South Wales'],
    ['Ft. Worth', 'Fort Worth', 'Texas'],
    ['lee’s summit', "Lee's Summit", 'Missouri'],
  ])('"%s" finds %s, %s first', (query, name, state) => {
    expect(findTowns(query)[0]).toMatchObject({ name, state });
  });

  test('case, composition, spacing and punctuation change nothing', () => {
    const gap = fc.constantFrom(' ', '  ', ', ', '-', '. ', '\u00A0', '\t', ' \u200B');
    const query = fc.constantFrom('são josé', 'winston salem nc', 'århus', 'la paz bolivia', 'new');
    fc.assert(
      fc.property(query, gap, gap, fc.constantFrom('NFC', 'NFD'), (clean, inner, outer, form) => {
        const typed = `${outer}${clean.replaceAll(' ', inner)}${outer}`
          .toUpperCase()
          .normalize(form);
        expect(findTowns(clean)).not.toEqual([]);
        expect(findTowns(typed)).toEqual(findTowns(clean));
      }),
      SEEDED,
    );
  });

  test('no two of at most ten results read alike, whatever is typed', () => {
    const repeated = fc.constantFrom('newport england', 'san jose', 'neustadt', 'midway');
    fc.assert(
      fc.property(fc.oneof(repeated, fc.string(), fc.string({ unit: 'binary' })), query => {
        const labels = findTowns(query).map(town =>
          [town.name, town.county, town.state, town.country].join(),
        );
        expect(labels.length).toBeLessThanOrEqual(10);
        expect([...new Set(labels)]).toEqual(labels);
      }),
      SEEDED,
    );
  });

  test.each(['', ' , ', '%', '🚶', 'qqzzqq'])('"%s" finds nothing', query => {
    expect(findTowns(query)).toEqual([]);
  });
});

test('a missing index says how to make one', () => {
  expect(() => openPlaces('no-such-index.bin')).toThrow(/npm run build/);
});
