import { randomUUID } from 'node:crypto';
import { journeyAtKm, makeGroup } from '../../test/support/groups';
import { worldPerTest } from '../../test/support/world';
import { allRoutes } from '../src/routes';

const world = worldPerTest();
const names = people => people.map(person => person.displayName);
const membersFor = async (person, group) => (await person.get(`${group.path}/members`)).body;

/** Tries every route that names a group, with a body that each would accept from its owner. */
async function tryEverything(person, groupId, userId) {
  const body = { name: 'Mine now', userId, visible: true, journey: journeyAtKm(0, 5) };
  const answers = {};
  for (const { method, path } of allRoutes(world.parts).map(route => route.endpoint)) {
    if (!path.startsWith('/groups/:id')) continue;
    const url = path.replace(':id', groupId).replace(':userId', userId);
    const reply = await person[method](url, method === 'get' ? undefined : body);
    answers[`${method} ${path}`] = { status: reply.status, ...reply.body };
    if (reply.body.group?.membership) await person.delete(`/groups/${groupId}/members/me`);
  }
  return answers;
}
const allowedIn = answers => Object.keys(answers).filter(route => answers[route].status === 200);

test('to an outsider, every route answers for a private group as for one that does not exist', async () => {
  const [ada, ben, eve] = await world.people('Ada', 'Ben', 'Eve');
  await ada.befriend(eve);
  const group = await makeGroup(ada, [ben]);
  const before = await group.seenBy(ada);

  const answers = await tryEverything(eve, group.id, ben.id);
  expect(Object.keys(answers).length).toBeGreaterThan(12);
  expect(answers).toEqual(await tryEverything(eve, randomUUID(), ben.id));
  expect(allowedIn(answers)).toEqual(['delete /groups/:id/invites/me']);
  await group.leave(eve).expect(404);
  await eve.post('/reports', { groupId: group.id, reason: 'spam' }).expect(404);
  expect((await eve.get('/public-groups?q=sunday')).body.groups).toEqual([]);
  expect(await group.seenBy(ada)).toEqual(before);
});

test('an outsider sees a public group’s name, size and journey, and may join or report it', async () => {
  const [ada, eve] = await world.people('Ada', 'Eve');
  const group = await makeGroup(ada, [], { isPublic: true });
  await ada.upload(5000, 4000);
  const answers = await tryEverything(eve, group.id, ada.id);
  expect(allowedIn(answers).sort()).toEqual([
    'delete /groups/:id/invites/me',
    'get /groups/:id',
    'post /groups/:id/members',
  ]);
  expect(await group.seenBy(eve)).toEqual({
    isMember: false,
    rows: [],
    group: {
      id: group.id,
      name: 'Sunday Strollers',
      isPublic: true,
      memberCount: 1,
      journey: expect.any(Object),
    },
  });
  await eve.post('/reports', { groupId: group.id, reason: 'spam' }).expect(200);
});

test('a member who hides is gone from the group at once, over HTTP and the socket', async () => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  const group = await makeGroup(ada, [ben, cy]);
  await ben.upload(3000, 2000);
  const watching = await cy.socket();
  const walk = await ben.startWalk();
  walk.send({ type: 'steps', steps: 50, elapsedS: 30 });
  await watching.next('friendLive', frame => frame.steps === 3050);
  expect((await group.seenBy(cy)).rows).toMatchObject([
    { steps: 3050, liveSessionId: walk.sessionId },
  ]);

  watching.frames.length = 0;
  await group.set(ben, { visible: false }).expect(200);
  await watching.next('changed');
  walk.send({ type: 'steps', steps: 90, elapsedS: 60 });
  await ben.upload(7777, 5000);
  await walk.next('friendLive', frame => frame.steps === 7777);
  watching.send({ type: 'join', sessionId: walk.sessionId });
  expect((await watching.next('refused')).error).toBe('walk-unavailable');
  expect(watching.ofType('friendLive').filter(frame => frame.steps > 3050)).toEqual([]);

  const seen = [
    await group.seenBy(cy),
    await membersFor(cy, group),
    (await cy.get('/live-sessions')).body,
  ];
  expect(JSON.stringify(seen)).not.toContain(ben.id);
  expect(seen[0].group.progressM).toBe(0);
  expect((await membersFor(ada, group)).members[1]).toMatchObject({
    userId: ben.id,
    visible: false,
  });
  expect(names((await group.seenBy(ben)).unranked)).toEqual(['Ada', 'Cy']);

  await group.set(ben, { visible: true }).expect(200);
  expect((await watching.join(walk.sessionId)).participants).toHaveLength(2);
});

test('inviting a hidden member looks like inviting anyone else', async () => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  await cy.befriend(ben);
  const group = await makeGroup(ada, [ben, cy]);
  await group.set(ben, { visible: false }).expect(200);
  await cy.post(`${group.path}/invites`, { userId: ben.id }).expect(200);
  expect((await membersFor(cy, group)).friends).toMatchObject([{ userId: ben.id, invited: true }]);
  expect((await ben.get('/groups')).body.invitations).toEqual([]);

  await ada.delete(`${group.path}/members/${ben.id}`).expect(200);
  await group.join(ben).expect(403);
});

test('a public group shows nobody’s walk, and nobody can hide in it', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const group = await makeGroup(ada, [ben], { isPublic: true });
  const watching = await ada.socket();
  await ben.upload(3000, 2000);
  const walk = await ben.startWalk();
  walk.send({ type: 'steps', steps: 50, elapsedS: 30 });
  await walk.next('friendLive', frame => frame.steps === 3050);

  expect(await group.seenBy(ada)).toMatchObject({
    followsLive: false,
    rows: [{ steps: 3000, liveSessionId: null, walk: null }],
  });
  watching.send({ type: 'join', sessionId: walk.sessionId });
  await watching.next('refused');
  expect(watching.ofType('friendLive')).toEqual([]);
  await group.set(ben, { visible: false }).expect(400);
});

test('a block inside a group hides both people, keeps its progress, and leaves the owner the name', async () => {
  const [ada, ben, cy, dee] = await world.people('Ada', 'Ben', 'Cy', 'Dee');
  const group = await makeGroup(ada, [ben, cy]);
  await Promise.all([ada.upload(3000, 3000), ben.upload(2000, 2000), cy.upload(1000, 1000)]);
  await ben.put(`/blocks/${ada.id}`).expect(200);

  const views = await Promise.all([ada, ben, cy].map(person => group.seenBy(person)));
  expect(views.map(view => view.rows.map(row => `${row.rank} ${row.displayName}`))).toEqual([
    ['1 Ada', '2 Cy'],
    ['1 Ben', '2 Cy'],
    ['1 Ada', '2 Ben', '3 Cy'],
  ]);
  expect(views.map(view => view.group.progressM)).toEqual([6000, 6000, 6000]);
  expect(names((await membersFor(ben, group)).members)).toEqual(['Ben', 'Cy']);
  expect(names((await membersFor(ada, group)).members)).toEqual(['Ada', 'Ben', 'Cy']);

  await dee.put(`/blocks/${ada.id}`).expect(200);
  const refused = await ada.post(`${group.path}/invites`, { userId: dee.id }).expect(403);
  expect(refused.body.message).not.toMatch(/block/i);
  await group.join(dee).expect(403);
});
