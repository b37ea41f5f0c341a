import { HOUR_MS } from '@amblekin/core/rules/days';
import { worldPerTest } from '../../test/support/world';
import { createLog } from '../src/log';

const SELLWOOD = { lat: 45.465, lon: -122.653 };
const MID_PACIFIC = { lat: 35, lon: -150 };

const logged = [];
const world = worldPerTest({
  adjust: () => ({ rateScale: 1, log: createLog('trace', { write: line => logged.push(line) }) }),
});

const check = async (person, point) => (await person.put('/me/home', point).expect(200)).body;
const pick = (person, { ticket }) => person.put('/me/home/choice', { ticket });
const homeCityOf = async person => (await person.get('/me')).body.user.homeCity;
const scopesOf = async person => (await person.get('/rankings').expect(200)).body.today.scopes;

async function resident(name, point, steps = 1000) {
  const person = await world.person(name);
  await person.upload(steps);
  return { ...person, ...(await check(person, point)) };
}

test('a check names the area and opens its boards at once, and clearing closes them', async () => {
  const ana = await resident('Ana', SELLWOOD);
  expect(ana.user).toMatchObject({
    homeCity: 'Portland',
    homeCounty: 'Multnomah County',
    homeState: 'Oregon',
    homeCountry: 'United States',
    homeCountryCode: 'US',
  });
  const ben = await resident('Ben', { lat: 45.59, lon: -122.753 }, 2000);
  for (const scope of ['city', 'county', 'state', 'country'])
    expect((await scopesOf(ana))[scope]).toEqual({ rank: 2, of: 2 });

  const { user } = (await ben.delete('/me/home').expect(200)).body;
  expect([user.homeCity, user.homeCounty, user.homeState, user.homeCountry]).toEqual(
    Array(4).fill(null),
  );
  expect(Object.keys(await scopesOf(ben)).sort()).toEqual(['friends', 'world']);
  expect((await scopesOf(ana)).city).toEqual({ rank: 1, of: 1 });
});

test('two Springfields have a board each', async () => {
  const illinois = await resident('Ana', { lat: 39.8, lon: -89.65 });
  const oregon = await resident('Ben', { lat: 44.047, lon: -123.02 });
  expect([illinois.user.homeCity, oregon.user.homeCity]).toEqual(['Springfield', 'Springfield']);
  expect(await scopesOf(illinois)).toMatchObject({ city: { of: 1 }, country: { of: 2 } });
});

test.each([
  ['New York City', { lat: 40.759, lon: -73.83 }, { lat: 40.58, lon: -74.15 }],
  ['Hong Kong', { lat: 22.319, lon: 114.17 }, { lat: 22.39, lon: 113.975 }],
])('%s has one board across its counties', async (city, here, there) => {
  const ana = await resident('Ana', here);
  await resident('Ben', there);
  expect(ana.user.homeCity).toBe(city);
  expect(await scopesOf(ana)).toMatchObject({ city: { of: 2 }, county: { of: 1 } });
});

test('picking a neighbour joins the board of those who were placed there', async () => {
  const ana = await resident('Ana', SELLWOOD);
  const ben = await resident('Ben', { lat: 45.446, lon: -122.639 });
  const milwaukie = ana.choices.find(choice => choice.city === 'Milwaukie');
  const { user } = (await pick(ana, milwaukie).expect(200)).body;
  expect(user).toMatchObject({ homeCity: 'Milwaukie', homeCounty: 'Clackamas County' });
  expect((await scopesOf(ben)).city.of).toBe(2);

  await pick(ana, ana.choices[0]).expect(200);
  expect(await homeCityOf(ana)).toBe('Portland');
});

test('only a fresh choice that was offered to the caller can be picked', async () => {
  const ana = await resident('Ana', SELLWOOD);
  const ben = await world.person('Ben');
  const [, neighbour] = ana.choices;
  await pick(ben, neighbour).expect(400);
  for (const ticket of ['', 'Atlantis', '\0', neighbour.ticket.slice(0, -4)])
    await pick(ana, { ticket }).expect(400);
  await ana.put('/me/home/choice', { ticket: neighbour.ticket, city: 'Atlantis' }).expect(400);

  await world.advance(2 * HOUR_MS);
  expect((await pick(ana, neighbour).expect(409)).body.message).toMatch(/Check your location/);
  expect([await homeCityOf(ana), await homeCityOf(ben)]).toEqual(['Portland', null]);
});

test('there are five checks a day; misses, picks and clearing are free', async () => {
  const ana = await resident('Ana', SELLWOOD);
  expect((await ana.put('/me/home', MID_PACIFIC).expect(404)).body.error).toBe('no-country');
  expect(await homeCityOf(ana)).toBe('Portland');
  await pick(ana, ana.choices[1]).expect(200);
  for (let more = 0; more < 4; more++) await check(ana, SELLWOOD);

  const sixth = await ana.put('/me/home', { lat: 53.8, lon: -1.549 }).expect(429);
  expect(sixth.body.message).toMatch(/five times a day/);
  expect(await homeCityOf(ana)).toBe('Portland');
  await ana.delete('/me/home').expect(200);
});

test('a bad position is refused by the name of its field', async () => {
  const ana = await world.person('Ana');
  for (const [body, cause] of [
    [{ lat: 90.5, lon: 0 }, /^lat/],
    [{ lat: 0, lon: -1e308 }, /^lon/],
    [{ lat: '45.5', lon: 0 }, /^lat/],
    [{ lat: 45.5 }, /^lon/],
    [{ ...SELLWOOD, homeCity: 'Atlantis' }, /homeCity/],
  ])
    expect((await ana.put('/me/home', body).expect(400)).body.message).toMatch(cause);
});

test('the position reaches no table, log or reply', async () => {
  const { user, choices } = await resident('Ana', { lat: 45.4651234, lon: -122.6534321 });
  const tables = await world.db.rows(
    `SELECT query_to_xml(format('TABLE %I', tablename), false, false, '')::text AS dump
     FROM pg_tables WHERE schemaname = 'public'`,
  );
  expect(JSON.stringify(tables)).toContain('Multnomah County');
  expect(logged.join()).toContain('/me/home');
  expect(JSON.stringify([tables, logged, user, choices])).not.toMatch(/45\.4651234|-122\.65/);
});

test('town search needs a session and one query of a sane length', async () => {
  const ana = await world.person('Ana');
  const { towns } = (await ana.get('/towns?q=Bend%2C+OR').expect(200)).body;
  expect(towns[0]).toEqual({
    name: 'Bend',
    state: 'Oregon',
    country: 'United States',
    countryCode: 'US',
    lat: expect.closeTo(44.06, 1),
    lon: expect.closeTo(-121.32, 1),
  });
  await ana.get('/towns?q=%00').expect(200, { towns: [] });
  for (const query of ['', 'q=a&q=b', `q=${'a'.repeat(201)}`])
    await ana.get(`/towns?${query}`).expect(400);
  await world.nobody.get('/towns?q=bend').expect(401);
});
