import { readFileSync } from 'node:fs';
import { clientFrame } from '@amblekin/core/contracts/live';
import { exampleRequests, nameOfRoute } from '../../dev/sample/exampleRequests';
import { everyEndpoint, everyTable, sendRaw } from '../../test/support/everyRoute';
import { openTestSocket } from '../../test/support/testSocket';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();
let scene, owner, walk;

// The owner is out walking, off the public boards, and in one private group.
beforeEach(async () => {
  scene = await exampleRequests(world);
  owner = await world.person('Philippa', { publicBoards: false });
  await owner.upload(4321);
  walk = await owner.startWalk();
});

function everyFrame(token) {
  const fields = {
    hello: { token },
    join: { sessionId: walk.sessionId },
    steps: { steps: 1, elapsedS: 1 },
    cheer: { userId: owner.id },
  };
  return clientFrame.options.map(({ shape: { type } }) =>
    clientFrame.parse({ type: type.value, ...fields[type.value] }),
  );
}

test('every route answers a valid request as its contract says, with no field beyond it', async () => {
  for (const endpoint of everyEndpoint(world)) {
    const example = await scene.exampleFor(endpoint);
    const { status, body } = await sendRaw(world, endpoint, example, await example.as.token());
    expect([nameOfRoute(endpoint), status, body]).toEqual([
      nameOfRoute(endpoint),
      200,
      endpoint.reply.safeParse(body).data,
    ]);
  }
});

test('only sign-in, Apple’s notices and the health check are open', () => {
  expect(
    everyEndpoint(world)
      .filter(endpoint => endpoint.open)
      .map(nameOfRoute),
  ).toEqual(['POST /auth/apple', 'POST /auth/apple/events', 'GET /health']);
});

test.each(['signed out', 'deleted'])(
  'someone %s gets 401 from every other route and frame, and changes nothing',
  async standing => {
    const gone = await world.person('Gone');
    await gone.befriend(owner);
    await gone.delete('/me').expect(200);
    const token = standing === 'deleted' ? gone.token : '';

    for (const endpoint of everyEndpoint(world).filter(one => !one.open)) {
      const example = await scene.exampleFor(endpoint);
      const { status } = await sendRaw(world, endpoint, example, token);
      expect([nameOfRoute(endpoint), status]).toEqual([nameOfRoute(endpoint), 401]);
    }
    const before = (await everyTable(world.db)).live_participants;
    for (const frame of everyFrame(token)) {
      const socket = await openTestSocket(world.url);
      socket.send(frame);
      expect(await socket.closed).toBe(4401);
    }
    expect((await everyTable(world.db)).live_participants).toBe(before);
  },
);

test.each(['a stranger', 'a blocked former friend'])(
  '%s who knows every id learns nothing and changes nothing of the owner’s',
  async standing => {
    const outsider = await world.person('Outsider');
    if (standing !== 'a stranger') {
      await owner.befriend(outsider);
      await owner.put(`/blocks/${outsider.id}`).expect(200);
    }
    const { params: ofShape } = await scene.exampleFor({
      method: 'delete',
      path: '/shapes/:walkId',
    });
    const socket = await outsider.socket();
    const aimed = { id: scene.groupId, userId: owner.id, sessionIds: walk.sessionId, ...ofShape };
    const aim = part =>
      part &&
      Object.fromEntries(Object.entries(part).map(([name, value]) => [name, aimed[name] ?? value]));
    const secrets = new RegExp([owner.id, scene.groupId, scene.groupCode].join('|'));

    async function ownersRows() {
      const { notices, ...tables } = await everyTable(world.db);
      return Object.values(tables)
        .join('\n')
        .split('\n')
        .filter(row => secrets.test(row) && !row.includes(outsider.id));
    }

    const endsOwnSession = ['DELETE /me', 'DELETE /auth/session'];
    const blocksLast = (a, b) =>
      Number(a.path.startsWith('/blocks/')) - Number(b.path.startsWith('/blocks/'));
    for (const endpoint of everyEndpoint(world)
      .filter(one => !endsOwnSession.includes(nameOfRoute(one)))
      .sort(blocksLast)) {
      const { params, query, body } = await scene.exampleFor(endpoint);
      const before = await ownersRows();
      const reply = await sendRaw(
        world,
        endpoint,
        { params: aim(params), query: aim(query), body: aim(body) },
        outsider.token,
      );
      expect(`${nameOfRoute(endpoint)} ${reply.text}`).not.toMatch(secrets);
      expect([nameOfRoute(endpoint), reply.status < 500, await ownersRows()]).toEqual([
        nameOfRoute(endpoint),
        true,
        before,
      ]);
      // Asking to be friends is the one thing that a stranger may do.
      if (reply.body.status === 'pending')
        await outsider.delete(`/friends/requests/${reply.body.id}`).expect(200);
    }
    expect(
      await world.db.rows('SELECT FROM memberships WHERE group_id = $1', [scene.groupId]),
    ).toHaveLength(2);

    walk.send({ type: 'steps', steps: 99, elapsedS: 60 });
    await walk.next('friendLive', frame => frame.walk?.steps === 99);
    everyFrame(outsider.token).forEach(socket.send);
    await socket.next('pong');
    expect(JSON.stringify(socket.frames)).not.toMatch(secrets);
    expect(JSON.stringify(walk.frames)).not.toContain(outsider.id);
  },
);

test('the API page lists every route', () => {
  const page = readFileSync('docs/api.md', 'utf8');
  expect(
    everyEndpoint(world)
      .map(nameOfRoute)
      .filter(name => !page.includes(`\`${name}\``)),
  ).toEqual([]);
});
