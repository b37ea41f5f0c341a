import { DAY_MS } from '@amblekin/core/rules/days';
import { emailHash } from '@amblekin/core/rules/emailHash';
import { caller } from '../../test/support/person';
import { startWorld, worldPerTest } from '../../test/support/world';

const world = worldPerTest();
const names = people => people.map(person => person.displayName);
const friendsOf = async person => (await person.get('/friends').expect(200)).body;
const ask = (from, to) => from.post('/friends/requests', { userId: to.id });

test('the board ranks friends, and names apart those who have not uploaded', async () => {
  const [ada, ben, cy, stranger] = await world.people('Ada', 'Ben', 'Cy', 'Stranger');
  await ada.befriend(ben, cy);
  await ada.upload([
    { date: '2027-03-09', steps: 9000 },
    { date: '2027-03-10', steps: 100 },
  ]);
  await Promise.all([ben.upload(5000), stranger.upload(7000)]);
  const today = await friendsOf(ada);
  expect([names(today.rows), names(today.unranked)]).toEqual([['Ben', 'Ada'], ['Cy']]);
  const week = (await ada.get('/friends?period=sevenDay')).body;
  expect(week.rows.map(row => [row.rank, row.steps])).toEqual([
    [1, 9100],
    [2, 5000],
  ]);
});

test('crossed requests become one friendship', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const replies = await Promise.all([ask(ada, ben), ask(ben, ada)]);
  expect(replies.map(reply => reply.body.status).sort()).toEqual(['accepted', 'pending']);
  expect(await world.db.rows('SELECT status FROM friendships')).toEqual([{ status: 'accepted' }]);
});

test('a decline is silent, and only the addressee can answer', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const { id } = (await ask(ada, ben)).body;
  const before = await friendsOf(ada);
  await ada.post(`/friends/requests/${id}/accept`).expect(404);
  await ben.post(`/friends/requests/${id}/decline`).expect(200);
  expect(await friendsOf(ada)).toEqual(before);
  expect((await ask(ada, ben)).body).toEqual({ id, status: 'pending' });
  expect((await friendsOf(ben)).incoming).toEqual([]);
});

test('a request can be cancelled and a friend removed', async () => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  await ada.befriend(cy);
  await ada.delete(`/friends/requests/${(await ask(ada, ben)).body.id}`).expect(200);
  await cy.delete(`/friends/${ada.id}`).expect(200);
  expect((await friendsOf(ben)).incoming).toEqual([]);
  expect(names((await friendsOf(ada)).unranked)).toEqual(['Ada']);
});

test('an invite sends its maker a request, however its code is typed', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const { code, url } = (await ada.post('/invites')).body;
  for (const typed of [
    code.toLowerCase(),
    [...code].join(' '),
    `${url}/`,
    `Walk with me. ${url}?utm=1`,
  ]) {
    await ben.post('/friends/requests', { code: typed }).expect(200);
  }
  expect(names((await friendsOf(ada)).incoming)).toEqual(['Ben']);
});

test('own, mistyped, revoked and expired codes each get their own refusal', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const use = async (person, code) => (await person.post('/friends/requests', { code })).body.error;
  const first = (await ada.post('/invites')).body.code;
  expect([await use(ada, first), await use(ben, 'ZZZZZZZZ')]).toEqual([
    'invite-own',
    'invite-unknown',
  ]);
  await ada.delete('/invites');
  const second = (await ada.post('/invites')).body.code;
  await world.advance(14 * DAY_MS);
  expect([await use(ben, first), await use(ben, second)]).toEqual([
    'invite-revoked',
    'invite-expired',
  ]);
});

test('guesses and contact matches are counted across instances', async () => {
  const limited = await startWorld({ adjust: () => ({ rateScale: 1 }) });
  const ada = await limited.person('Ada');
  const lines = [ada, caller((await limited.addInstance()).url, ada.token)];
  const allowed = async (count, send) =>
    (await Promise.all(Array.from({ length: count }, (_, index) => send(lines[index % 2])))).filter(
      reply => reply.status !== 429,
    ).length;
  const guesses = await allowed(30, line => line.get('/invites/ZZZZZZZZ'));
  const matches = await allowed(14, line => line.post('/friends/matches', { emailHashes: [] }));
  await limited.stop();
  expect([guesses, matches]).toEqual([20, 10]);
});

test('contacts find only those who are findable and not blocked, and no hash is kept', async () => {
  const [ada, ben, cy, di] = await world.people('Ada', 'Ben', 'Cy', 'Di');
  const emailHashes = [ada, ben, cy, di].map(person => emailHash(person.email));
  const found = async () =>
    names((await ada.post('/friends/matches', { emailHashes })).body.people);
  for (const person of [ada, ben, di]) await person.patch('/me', { findableByEmail: true });
  await di.put(`/blocks/${ada.id}`);
  expect(await found()).toEqual(['Ben']);
  await ben.patch('/me', { findableByEmail: false });
  expect(await found()).toEqual([]);
  expect(JSON.stringify(await world.db.rows('TABLE users'))).not.toMatch(
    new RegExp(['@', ...emailHashes].join('|')),
  );
});

test('a block works both ways, is not given away, and can be lifted', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  const { code } = (await ada.post('/invites')).body;
  await ada.put(`/blocks/${ben.id}`).expect(200);
  const forNobody = (await ask(ben, { id: crypto.randomUUID() }).expect(403)).body;
  await ask(ben, ada).expect(403, forNobody);
  await ask(ada, ben).expect(403, forNobody);
  await ben.get(`/invites/${code}`).expect(403, forNobody);
  expect([names((await friendsOf(ben)).unranked), (await ben.get('/blocks')).body.people]).toEqual([
    ['Ben'],
    [],
  ]);

  await ben.delete(`/blocks/${ada.id}`).expect(200);
  expect(names((await ada.get('/blocks')).body.people)).toEqual(['Ben']);
  await ada.delete(`/blocks/${ben.id}`).expect(200);
  await ask(ben, ada).expect(200);
});

test('a request that races a block never outlives it', async () => {
  const [ada, ...others] = await world.people(
    'Ada',
    ...Array.from({ length: 12 }, (_, index) => `Other ${index}`),
  );
  await Promise.all(others.flatMap(other => [ask(other, ada), ada.put(`/blocks/${other.id}`)]));
  expect(await world.db.rows('TABLE friendships')).toEqual([]);
});
