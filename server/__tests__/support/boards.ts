import { refreshStandings } from '../../src/queries/standings';

const inAmerica = (city, county, state, cityCounty = county) => ({
  city,
  cityCounty,
  county,
  state,
  country: 'United States',
  countryCode: 'US',
});

export const homes = {
  springfieldIllinois: inAmerica('Springfield', 'Sangamon County', 'Illinois'),
  chatham: inAmerica('Chatham', 'Sangamon County', 'Illinois'),
  chicago: inAmerica('Chicago', 'Cook County', 'Illinois'),
  springfieldMissouri: inAmerica('Springfield', 'Greene County', 'Missouri'),
  ruralIllinois: inAmerica(null, 'Greene County', 'Illinois', null),
  brooklyn: inAmerica('New York', 'Kings County', 'New York', null),
  queens: inAmerica('New York', 'Queens County', 'New York', null),
  singapore: { city: 'Singapore', country: 'Singapore', countryCode: 'SG' },
  nowhere: {},
};

export const settle = (world, person, home) =>
  world.db.transaction(async tx => {
    await tx.rows(
      `UPDATE users SET (home_city, home_city_county, home_county, home_state, home_country, home_country_code)
         = ($2, $3, $4, $5, $6, $7) WHERE id = $1`,
      [
        person.id,
        home.city,
        home.cityCounty,
        home.county,
        home.state,
        home.country,
        home.countryCode,
      ],
    );
    await refreshStandings(tx, [person.id], world.now());
  });

export const ranksOf = async person => (await person.get('/rankings').expect(200)).body;

export const pageOf = async (person, scope, query = {}) =>
  (await person.get(`/rankings/${scope}?${new URLSearchParams(query)}`).expect(200)).body;

/** Follows the cursors to the end of a board. */
export async function wholeBoard(person, scope, query = {}) {
  const pages = [await pageOf(person, scope, query)];
  while (pages.at(-1).nextCursor)
    pages.push(await pageOf(person, scope, { ...query, cursor: pages.at(-1).nextCursor }));
  return { rows: pages.flatMap(page => page.rows), me: pages.at(-1).me, pages: pages.length };
}

/** A board as "1 Ann 5000" lines. */
export const linesOf = async (person, scope, period = 'today') =>
  (await wholeBoard(person, scope, { period })).rows.map(
    row => `${row.rank} ${row.displayName} ${row.steps}`,
  );
