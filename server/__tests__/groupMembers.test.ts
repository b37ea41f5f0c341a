import { DAY_MS } from '@amblekin/core/rules/days';
import { journeyAtKm, makeGroup, noticeTitles } from '../../test/support/groups';
import { until } from '../../test/support/until';
import { worldPerTest } from '../../test/support/world';
import { lockAsMember } from '../src/queries/groupAccess';
import { withdrawInvites } from '../src/queries/groupInvitations';

const world = worldPerTest();
const crowd = count =>
  world.people(...Array.from({ length: count }, (_, index) => `Walker ${index}`));
const outcomes = replies => replies.map(reply => reply.body.error ?? 'joined').sort();
const errorOf = async request => (await request).body.error;
const home = async person => (await person.get('/groups').expect(200)).body;
const invite = (from, group, to) => from.post(`${group.path}/invites`, { userId: to.id });

test('of several who race for the 100th place one gets it, hidden members counted', async () => {
  const [owner, ...others] = await crowd(105);
  const group = await makeGroup(owner);
  await Promise.all(others.slice(0, 98).map(person => group.join(person).expect(200)));
  await group.set(others[0], { visible: false }).expect(200);

  const replies = await Promise.all(others.slice(98).map(group.join));
  expect(outcomes(replies)).toEqual([...Array(5).fill('group-full'), 'joined']);
  expect(replies.find(reply => reply.status === 409).body.message).toMatch(/100 members/);
  expect((await group.join(others[1]).expect(200)).body.group.memberCount).toBe(100);
  await group.leave(others[1]).expect(200);
  await group.join(others[98 + replies.findIndex(reply => reply.status === 409)]).expect(200);
});

test('of simultaneous joins and creations, only one becomes the 20th group', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await Promise.all(Array.from({ length: 19 }, () => makeGroup(ada)));
  const groups = await Promise.all([1, 2, 3].map(() => makeGroup(ben)));
  const another = { name: 'Another', isPublic: true, timeZone: 'UTC', journey: journeyAtKm(0, 9) };

  const replies = await Promise.all([
    ...groups.map(group => group.join(ada)),
    ada.post('/groups', another),
  ]);
  expect(outcomes(replies)).toEqual(['joined', ...Array(3).fill('too-many-groups')]);
  expect((await ada.post('/groups', another).expect(409)).body.message).toMatch(/20 groups/);
  expect((await home(ada)).groups).toHaveLength(20);
  expect(await world.db.rows('SELECT FROM groups WHERE member_count = 0')).toEqual([]);
});

test('the longest-standing member follows an owner who leaves or is deleted, and the last one ends the group', async () => {
  const [ada, ben, cy, dee] = await world.people('Ada', 'Ben', 'Cy', 'Dee');
  const group = await makeGroup(ada, [cy, ben, dee]);
  await group.leave(ada).expect(200);
  expect((await group.seenBy(cy)).group).toMatchObject({
    ownerId: cy.id,
    memberCount: 3,
    membership: { role: 'owner' },
  });
  await cy.delete('/me').expect(200);
  await world.advance(1000);
  expect((await group.seenBy(dee)).group).toMatchObject({ ownerId: ben.id, memberCount: 2 });

  await Promise.all([ben.delete('/me').expect(200), group.leave(dee).expect(200)]);
  expect(await world.db.rows('SELECT id FROM groups UNION SELECT id FROM journeys')).toEqual([]);
});

test('only the owner renames, removes, hands over and deletes', async () => {
  const [ada, ben, cy, dee] = await world.people('Ada', 'Ben', 'Cy', 'Dee');
  const group = await makeGroup(ada, [ben, cy]);
  const powers = person => [
    () => person.patch(group.path, { name: '  Monday   Marchers ' }),
    () => person.delete(`${group.path}/members/${cy.id}`),
    () => person.put(`${group.path}/owner`, { userId: ben.id }),
    () => person.delete(group.path),
  ];
  for (const use of powers(ben)) expect(await errorOf(use())).toBe('owner-only');
  await ada.put(`${group.path}/owner`, { userId: dee.id }).expect(404);
  await ada.delete(`${group.path}/members/${dee.id}`).expect(404);
  await ada.patch(group.path, { name: 'Open house', isPublic: true }).expect(400);

  for (const use of powers(ada).slice(0, 3)) await use().expect(200);
  expect((await group.seenBy(ada)).group).toMatchObject({
    name: 'Monday Marchers',
    isPublic: false,
    ownerId: ben.id,
    memberCount: 2,
    membership: { role: 'member' },
  });
  await ada.delete(group.path).expect(403);
  await ben.delete(group.path).expect(200);
  expect((await home(ada)).groups).toEqual([]);
  expect(await errorOf(group.join(dee))).toBe('invite-unknown');
});

test.each([false, true])(
  'a removed member returns only by the owner’s own invitation (public: %s)',
  async isPublic => {
    const [ada, ben, cy, dee] = await world.people('Ada', 'Ben', 'Cy', 'Dee');
    const group = await makeGroup(ada, [ben, cy], { isPublic });
    const bensLink = (await invite(ben, group, dee)).body;
    await ada.delete(`${group.path}/members/${ben.id}`).expect(200);

    expect(await errorOf(group.join(ben))).toBe('removed-from-group');
    expect(await errorOf(ben.post(`${group.path}/members`))).toBe(
      isPublic ? 'removed-from-group' : 'not-found',
    );
    expect(await errorOf(dee.post(`${group.path}/members`, bensLink))).toBe('invite-revoked');
    expect((await home(dee)).invitations).toEqual([]);
    expect(await errorOf(invite(cy, group, ben))).toBe('owner-only');
    expect((await cy.get(`${group.path}/members`)).body.removed).toEqual([]);

    await invite(ada, group, ben).expect(200);
    expect((await ada.get(`${group.path}/members`)).body.removed).toMatchObject([
      { userId: ben.id, invited: true },
    ]);
    await ben.post(`${group.path}/members`).expect(200);
    await ada.delete(`${group.path}/members/${ben.id}`).expect(200);
    expect(await errorOf(group.join(ben))).toBe('removed-from-group');
  },
);

test('an invitation waits for a tap, and goes with its notice when declined, revoked or old', async () => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  const group = await makeGroup(ada, [ben]);
  const endings = [
    () => cy.delete(`${group.path}/invites/me`),
    () => ben.delete(`${group.path}/invites`),
    () => ada.delete(`${group.path}/invites`),
    () => world.advance(14 * DAY_MS),
    () => cy.put(`/blocks/${ben.id}`),
  ];
  for (const end of endings) {
    await Promise.all([1, 2].map(() => invite(ben, group, cy).expect(200)));
    expect(await home(cy)).toMatchObject({
      groups: [],
      invitations: [{ group: { id: group.id, memberCount: 2 }, from: { displayName: 'Ben' } }],
    });
    expect(await noticeTitles(cy)).toEqual(['Ben invited you to a group']);
    await end().expect(200);
    expect([(await home(cy)).invitations, await noticeTitles(cy)]).toEqual([[], []]);
    await cy.post(`${group.path}/members`).expect(404);
  }
});

test('a link works however it is typed, for its own group alone, until it is revoked or old', async () => {
  const [ada, ben, cy, dee] = await world.people('Ada', 'Ben', 'Cy', 'Dee');
  const [group, other] = [await makeGroup(ada), await makeGroup(ada)];
  const follow = (person, code) => person.post(`${group.path}/members`, { code });
  expect((await ben.get(`/invites/${group.code}/group`)).body).toMatchObject({
    group: { name: 'Sunday Strollers' },
    isMember: false,
  });
  await follow(ben, ` ${group.code.toLowerCase().replace(/..../, '$& - ')}`).expect(200);
  await ben.delete(`${group.path}/invites`).expect(200);
  await follow(cy, group.url).expect(200);

  expect(await errorOf(follow(dee, other.code))).toBe('invite-unknown');
  expect(await errorOf(follow(dee, (await ada.post('/invites')).body.code))).toBe('invite-unknown');
  await ada.delete(`${group.path}/invites`).expect(200);
  expect(await errorOf(group.join(dee))).toBe('invite-revoked');
  await world.advance(14 * DAY_MS);
  expect(await errorOf(other.join(dee))).toBe('invite-expired');
});

test('deleting a group amid uploads, joins and reads fails none of them with a fault', async () => {
  const [owner, ...others] = await crowd(12);
  for (let round = 1; round <= 5; round++) {
    const group = await makeGroup(owner, others.slice(0, 6));
    const requests = others.flatMap(person => [
      () => person.upload(round, round * 900),
      () => group.join(person),
      () => person.get(group.path),
      () => person.post(`${group.path}/invites`),
    ]);
    requests.splice(round * 2, 0, () => owner.delete(group.path).expect(200));
    const replies = await Promise.all(requests.map(send => send()));
    expect(replies.filter(reply => reply.status >= 500).map(reply => reply.req.path)).toEqual([]);
  }
  expect(await world.db.rows('SELECT FROM memberships')).toEqual([]);
});

test('an account can be deleted while the owner of its group is revoking its invites', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben]);
  await ben.post(`${group.path}/invites`).expect(200);
  let deletion;
  await world.db.transaction(async tx => {
    await lockAsMember(tx, group.id, ada.id);
    deletion = ben.delete('/me').then(reply => reply.status);
    await until(() =>
      tx.one(
        'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      ),
    );
    await withdrawInvites(tx, group.id);
  });
  expect(await deletion).toBe(200);
  expect((await group.seenBy(ada)).group.memberCount).toBe(1);
});
