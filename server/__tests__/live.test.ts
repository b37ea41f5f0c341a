import { MINUTE_MS } from '@amblekin/core/rules/days';
import { forkInstance } from '../../dev/server/forkInstance';
import { openTestSocket } from '../../test/support/testSocket';
import { until } from '../../test/support/until';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();
let other, ada, ben, cy;

// Ada and Cy use the first instance, and Ben the other. Cy is a friend of Ada's alone.
beforeEach(async () => {
  other = await world.addInstance();
  [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  await ada.befriend(ben, cy);
});

const steps = (socket, count, elapsedS, more = {}) =>
  socket.send({ type: 'steps', steps: count, elapsedS, ...more });
const seen = socket => socket.ofType('participants').at(-1);
const endsOn = (socket, participants) =>
  until(() => expect(seen(socket).participants).toMatchObject(participants));

async function walkTogether(instance = other) {
  const [adas, bens] = [await ada.startWalk(), await ben.socket(instance)];
  await bens.join(adas.sessionId);
  return [adas, bens];
}

let lastTotal = 1000;

/** Frames keep their order, so once an upload is heard of, whatever came before it has been too. */
async function caughtUp(socket, person) {
  const total = ++lastTotal;
  await person.upload(total);
  await socket.next('friendLive', frame => frame.userId === person.id && frame.steps >= total);
}

test('friends hear a rising total that is never stored, and then the end of the walk', async () => {
  await ada.upload(500);
  const [bens, adas] = [await ben.socket(other), await ada.startWalk()];
  steps(adas, 2000, 1200);
  await bens.next(
    'friendLive',
    frame => frame.steps === 2500 && frame.sessionId === adas.sessionId,
  );
  expect((await ben.get('/friends')).body.rows).toMatchObject([
    { steps: 2500, liveSessionId: adas.sessionId },
  ]);
  expect(await world.db.rows('SELECT steps FROM step_snapshots')).toEqual([{ steps: 500 }]);
  await ada.upload(2480);
  adas.send({ type: 'leave' });
  await bens.next('friendLive', frame => frame.steps === 2480 && frame.sessionId === null);
});

test('partners on different instances see each other, and together counts from joining', async () => {
  const [adas, bens] = [await ada.startWalk(), await ben.socket(other)];
  steps(adas, 1000, 600);
  await endsOn(adas, [{ steps: 1000, togetherSteps: 0 }]);
  await bens.join(adas.sessionId);
  steps(bens, 300, 200);
  steps(bens, 350, 230, { paused: true });
  steps(adas, 1100, 660);
  for (const socket of [adas, bens]) {
    await endsOn(socket, [
      { displayName: 'Ada', steps: 1100, elapsedS: 660, togetherSteps: 100, togetherS: 60 },
      { displayName: 'Ben', steps: 350, paused: true, togetherSteps: 50 },
    ]);
  }
  adas.send({ type: 'cheer', userId: ben.id });
  expect(await bens.next('cheered')).toMatchObject({ displayName: 'Ada' });
});

test('an instance killed in mid-walk loses nothing', async () => {
  const doomed = await forkInstance(world.databaseUrl);
  const [adas, bens] = await walkTogether(doomed);
  steps(bens, 700, 400);
  await endsOn(adas, [{}, { steps: 700 }]);
  await doomed.kill();
  await bens.closed;
  steps(adas, 900, 500);
  const again = await ben.socket(other);
  await again.join(adas.sessionId);
  await endsOn(again, [{ steps: 900 }, { steps: 700 }]);
});

test('when the listener’s connection is cut, clients are made to catch up', async () => {
  const [adas, bens] = await walkTogether();
  await world.db.rows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'amblekin events'`,
  );
  expect(await Promise.all([adas.closed, bens.closed])).toEqual([1013, 1013]);
  const [adasAgain, bensAgain] = [await ada.socket(), await ben.socket(other)];
  await bensAgain.join(adas.sessionId);
  steps(adasAgain, 42, 30);
  await endsOn(bensAgain, [{ steps: 42 }, {}]);
});

test('a block during a shared walk hides the two from each other at once, and from nobody else', async () => {
  const [adas, bens] = await walkTogether();
  const cys = await cy.socket();
  await cys.join(adas.sessionId);
  await ada.put(`/blocks/${ben.id}`);
  await endsOn(adas, [{ displayName: 'Ada' }, { displayName: 'Cy' }]);
  await endsOn(bens, [{ displayName: 'Ben' }, { displayName: 'Cy' }]);
  await caughtUp(bens, ben);

  bens.frames.length = 0;
  steps(adas, 77, 40);
  await endsOn(cys, [{ steps: 77 }, { displayName: 'Ben' }, {}]);
  bens.send({ type: 'cheer', userId: ada.id });
  expect((await bens.next('refused')).error).toBe('not-allowed');
  await caughtUp(bens, ben);
  expect(JSON.stringify(bens.frames)).not.toContain(ada.id);
});

test('two who join each other at once end in the same session', async () => {
  for (let round = 0; round < 5; round++) {
    const [adas, bens] = [await ada.startWalk(), await ben.startWalk(other)];
    adas.send({ type: 'join', sessionId: bens.sessionId });
    bens.send({ type: 'join', sessionId: adas.sessionId });
    for (const socket of [adas, bens]) {
      socket.send({ type: 'ping' });
      await socket.next('pong');
      await endsOn(socket, [{}, {}]);
      expect(socket.ofType('refused')).toEqual([]);
    }
    expect(seen(adas).sessionId).toBe(seen(bens).sessionId);
  }
});

test('a session outlasts its host, and ends with its last walker', async () => {
  const [adas, bens] = await walkTogether();
  adas.send({ type: 'leave' });
  await endsOn(bens, [{ displayName: 'Ben' }]);
  expect((await ada.get('/live-sessions')).body.walkers).toMatchObject([
    { userId: ben.id, liveSessionId: adas.sessionId },
  ]);
  bens.send({ type: 'leave' });
  bens.send({ type: 'join', sessionId: adas.sessionId });
  expect((await bens.next('refused')).error).toBe('walk-unavailable');
  expect(await world.db.rows('SELECT status FROM live_sessions')).toEqual([{ status: 'ended' }]);
});

test.each([
  ['live timing off', { liveStepTiming: false }, {}],
  ['a private walk', {}, { unlisted: true }],
])(
  'with %s, partners see the walk and other friends hear nothing at all',
  async (_, profile, manner) => {
    await ada.patch('/me', profile);
    const [bens, adas, cys] = [await ben.startWalk(other), await ada.socket(), await cy.socket()];
    await caughtUp(cys, cy);
    cys.frames.length = 0;
    await adas.join(bens.sessionId, manner);
    steps(adas, 800, 500);
    await endsOn(bens, [{}, { steps: 800 }]);

    expect((await cy.get('/live-sessions')).body.walkers).toEqual([]);
    expect((await cy.get('/friends')).body.unranked).toMatchObject([{ liveSessionId: null }]);
    expect((await cy.get('/notices')).body.notices).toEqual([]);
    cys.send({ type: 'join', sessionId: bens.sessionId });
    expect((await cys.next('refused')).error).toBe('walk-unavailable');
    adas.send({ type: 'leave' });
    await endsOn(bens, [{}]);
    await caughtUp(cys, cy);
    expect(JSON.stringify(cys.frames)).not.toContain(ada.id);
  },
);

test('turning live timing off in mid-walk takes the badge away at once', async () => {
  const bens = await ben.socket(other);
  steps(await ada.startWalk(), 100, 60);
  await bens.next('friendLive', frame => frame.steps === 100);
  await ada.patch('/me', { liveStepTiming: false });
  expect(await bens.next('friendLive', frame => frame.hourly)).toMatchObject({
    sessionId: null,
    steps: 0,
  });
});

test('a stranger who knows a session’s id learns no more than from a made-up one', async () => {
  const adas = await ada.startWalk();
  const socket = await (await world.person('Stranger')).socket();
  const answers = [];
  for (const sessionId of [adas.sessionId, crypto.randomUUID()]) {
    socket.send({ type: 'join', sessionId });
    answers.push({ ...(await socket.next('refused')), sessionId: null });
  }
  expect(answers[0]).toEqual(answers[1]);
  expect(socket.frames.map(frame => frame.type)).toEqual(['ready', 'refused', 'refused']);
});

test('a walk holds 20 when more join at once', async () => {
  const crowd = await world.people(...Array.from({ length: 22 }, (_, index) => `Walker ${index}`));
  await ada.befriend(...crowd);
  const adas = await ada.startWalk();
  const sockets = await Promise.all(
    crowd.map((person, index) => person.socket(index % 2 ? other : world)),
  );
  for (const socket of sockets) socket.send({ type: 'join', sessionId: adas.sessionId });
  await until(() =>
    expect(sockets.flatMap(socket => socket.ofType('refused')).map(frame => frame.error)).toEqual(
      Array(3).fill('walk-full'),
    ),
  );
  await endsOn(adas, Array(20).fill({}));
});

test('a silent partner is marked after 30 s, dropped after 10 minutes, and may come back', async () => {
  const [adas, bens] = await walkTogether(world);
  await world.advance(31_000);
  steps(adas, 50, 31);
  await endsOn(adas, [{ lastHeardAt: null }, { lastHeardAt: expect.any(String) }]);
  await world.advance(9.6 * MINUTE_MS);
  await endsOn(adas, [{ displayName: 'Ada' }]);
  steps(bens, 900, 600);
  expect((await bens.next('refused')).error).toBe('walk-unavailable');
  expect((await bens.join(adas.sessionId)).participants).toHaveLength(2);
});

test('a bad token, or a frame before hello, closes with 4401; an oversize frame with 1009', async () => {
  const closeCodeAfter = async frame => {
    const socket = await openTestSocket(world.url);
    socket.send(frame);
    return socket.closed;
  };
  expect(await closeCodeAfter({ type: 'hello', token: 'nonsense' })).toBe(4401);
  expect(await closeCodeAfter({ type: 'leave' })).toBe(4401);
  expect(await closeCodeAfter({ type: 'hello', token: 'x'.repeat(5000) })).toBe(1009);
});

test('a dropped walker is not carried along to where their partner went', async () => {
  const [adas, bens] = await walkTogether(world);
  await world.advance(5 * MINUTE_MS);
  steps(adas, 50, 300);
  await endsOn(adas, [{ steps: 50 }, {}]);
  await world.advance(6 * MINUTE_MS);
  await adas.join((await cy.startWalk()).sessionId);
  bens.send({ type: 'join', sessionId: adas.sessionId });
  expect((await bens.next('refused')).error).toBe('walk-unavailable');
});

test('someone who left by choice and is no longer a friend cannot walk back in', async () => {
  const [adas, bens] = await walkTogether();
  bens.send({ type: 'leave' });
  await bens.next('left');
  await ada.delete(`/friends/${ben.id}`);
  bens.send({ type: 'join', sessionId: adas.sessionId });
  expect((await bens.next('refused')).error).toBe('walk-unavailable');
});

test('a private walk does not inherit the listed seat of an earlier one', async () => {
  const [bens, adas] = [await ben.startWalk(), await ada.socket()];
  await adas.join(bens.sessionId, { walkId: crypto.randomUUID() });
  await adas.join(bens.sessionId, { walkId: crypto.randomUUID(), unlisted: true });
  expect((await cy.get('/live-sessions')).body.walkers).toEqual([]);
});

test('without a total from the client, a walk over midnight starts the new day afresh', async () => {
  await world.setClock('2027-03-10T23:58:00Z');
  await ada.upload(9000);
  const adas = await ada.startWalk();
  steps(adas, 700, 400);
  await adas.next('friendLive', frame => frame.steps === 9700);
  await world.advance(3 * MINUTE_MS);
  steps(adas, 1000, 580);
  expect(await adas.next('friendLive', frame => frame.walk?.steps === 1000)).toMatchObject({
    steps: 300,
    date: '2027-03-11',
  });
});
