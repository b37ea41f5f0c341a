import { DAY_MS } from '@amblekin/core/rules/days';
import { everyTable } from '../../test/support/everyRoute';
import { makeGroup } from '../../test/support/groups';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();
const points = Array.from({ length: 12 }, (_, index) => ({ x: index / 11, y: (index % 2) / 2 }));

/** Gives one person a row in every table that can refer to a person. */
async function personWithEverything() {
  const [ben, cy, di] = await world.people('Ben', 'Cy', 'Di');
  const zed = await world.person('Zenobia Quill', { shareRouteShape: true, findableByEmail: true });
  await zed.befriend(ben);
  const [owned, alone, removedFrom, invitedTo] = [
    await makeGroup(zed, [ben]),
    await makeGroup(zed),
    await makeGroup(cy, [zed]),
    await makeGroup(ben),
  ];
  const walkId = crypto.randomUUID();
  await zed.put(`/shapes/${walkId}`, { date: zed.today(), points }).expect(200);
  const link = (await zed.post(`/shapes/${walkId}/link`).expect(200)).body.url.slice(
    world.url.length,
  );
  await world.advance(6 * DAY_MS);

  const requests = [
    cy.delete(`${removedFrom.path}/members/${zed.id}`),
    ben.post(`${invitedTo.path}/invites`, { userId: zed.id }),
    zed.put('/me/home', { lat: 45.523, lon: -122.676 }),
    zed.post('/friends/requests', { userId: cy.id }),
    zed.post('/invites'),
    zed.put(`/blocks/${di.id}`),
    di.put(`/blocks/${zed.id}`),
    zed.post('/reports', { targetUserId: di.id, reason: 'spam', note: 'Mine' }),
    di.post('/reports', { targetUserId: zed.id, reason: 'abuse', note: 'Zenobia Quill was rude' }),
    zed.post('/feedback', { kind: 'idea', text: 'From Zenobia Quill' }),
  ];
  for (const request of requests) await request.expect(200);
  await Promise.all([zed.upload(16_000, 12_000), ben.upload(100)]);
  const [walk, bens] = [await zed.startWalk(), await ben.socket()];
  await bens.join(walk.sessionId);
  return { zed, ben, bens, walk, owned, alone, link };
}

test('deletion hides a person at once, and the job leaves no trace of them in any table', async () => {
  const { zed, ben, bens, walk, owned, alone, link } = await personWithEverything();
  const traces = new RegExp(
    [zed.id, 'zenobia', zed.subject, zed.user.walksKey, alone.id].join('|'),
    'i',
  );
  const tablesWithTraces = async () =>
    Object.entries(await everyTable(world.db)).flatMap(([name, text]) =>
      traces.test(text) ? name : [],
    );
  const referring = await world.db.rows(
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass`,
  );
  expect(await tablesWithTraces()).toEqual(
    expect.arrayContaining(referring.map(table => table.name)),
  );

  await zed.delete('/me').expect(200);
  expect(await walk.closed).toBe(4401);
  await bens.next('participants', frame => frame.participants.length === 1);
  await world.nobody.get(link).expect(404);
  for (const path of [
    '/friends',
    '/rankings/world',
    '/groups',
    '/notices',
    '/live-sessions',
    owned.path,
    `${owned.path}/members`,
    `${owned.path}/week-in-lines`,
    `/walk-partners?sessionIds=${walk.sessionId}`,
  ]) {
    expect(`${path} ${(await ben.get(path).expect(200)).text}`).not.toMatch(traces);
  }
  expect((await owned.seenBy(ben)).group).toMatchObject({ ownerId: ben.id, progressM: 0 });

  await world.runJobs();
  expect(await tablesWithTraces()).toEqual([]);
});

test('an export has every kind of record, and nothing that others did in private', async () => {
  const { zed } = await personWithEverything();
  const { body, text } = await zed.get('/me/export').expect(200);
  expect(body.user).toMatchObject({ displayName: 'Zenobia Quill', homeCity: 'Portland' });
  expect(Object.keys(body.records).filter(subject => !body.records[subject].length)).toEqual([]);
  expect(body.records).toMatchObject({
    days: [{ steps: 16_000 }],
    blocks: [{ name: 'Di' }],
    reports: [{ note: 'Mine' }],
  });
  expect(text).not.toContain('was rude');
});
