import fc from 'fast-check';
import { exampleRequests, nameOfRoute } from '../../dev/sample/exampleRequests';
import { everyEndpoint, everyTable, sendRaw } from '../../test/support/everyRoute';
import { worldPerTest } from '../../test/support/world';

const world = worldPerTest();

const nested = depth => `${'['.repeat(depth)}${']'.repeat(depth)}`;
const ODD_VALUES = [
  ...[null, true, [], {}, [[null]], JSON.parse(nested(300))],
  ...[-1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...[' ', 'a\u0000b', 'ab\ud800', '%_\\', `'; --`, '<script>', 'x'.repeat(3000)],
  ...[
    '2027-02-30',
    '0000-01-01',
    '2027-03-10T25:00:00Z',
    '2027-03-10T12:00:00+23:59',
    '9999-12-31T23:59:59Z',
  ],
  ...['Mars/Olympus', '+01:00', 'Etc/GMT+99'],
];

/** Copies of a value, each with one place in it replaced. Only the first of a list's items is tried. */
function* withOneReplaced(value, odd) {
  if (typeof value !== 'object' || !value) return;
  for (const key of Array.isArray(value) ? [0] : Object.keys(value)) {
    const put = inner =>
      Array.isArray(value) ? [inner, ...value.slice(1)] : { ...value, [key]: inner };
    yield put(odd);
    for (const inner of withOneReplaced(value[key], odd)) yield put(inner);
  }
}

async function stored() {
  // A refused try still counts against its limit, and notices are marked as pushed in the background.
  const { allowances, notices, ...tables } = await everyTable(world.db);
  return JSON.stringify(tables);
}

test('an odd value anywhere in any request is taken or refused by name, with no 500 and no partial write', async () => {
  const scene = await exampleRequests(world);
  const random = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 7, numRuns: 4 });
  const faults = [];
  let refusals = 0;
  for (const endpoint of everyEndpoint(world)) {
    const { as, ...example } = await scene.exampleFor(endpoint);
    const token = await as.token();
    let before = await stored();
    for (const part of ['params', 'query', 'body']) {
      for (const changed of [...ODD_VALUES, ...random].flatMap(odd => [
        ...withOneReplaced(example[part], odd),
      ])) {
        const { status, body } = await sendRaw(
          world,
          endpoint,
          { ...example, [part]: changed },
          token,
        );
        const after = endpoint.method === 'get' ? before : await stored();
        const isCleanRefusal = status < 500 && body.error && body.message && after === before;
        if (status !== 200 && !isCleanRefusal)
          faults.push(
            `${status} ${nameOfRoute(endpoint)} ${JSON.stringify(changed).slice(0, 160)}`,
          );
        refusals += Number(status !== 200);
        before = after;
      }
    }
  }
  expect(faults).toEqual([]);
  expect(refusals).toBeGreaterThan(2000);
});

test('a body that is broken, deeply nested or too large is refused on every route', async () => {
  const scene = await exampleRequests(world);
  for (const endpoint of everyEndpoint(world).filter(one => one.body)) {
    const example = await scene.exampleFor(endpoint);
    const tooLarge = `"${'x'.repeat(endpoint.maxBodyBytes ?? 64 * 1024)}"`;
    const errors = [];
    for (const body of ['{"a":', 'null', nested(20_000), tooLarge]) {
      errors.push(
        (await sendRaw(world, endpoint, { ...example, body }, await example.as.token())).body.error,
      );
    }
    expect([nameOfRoute(endpoint), ...errors]).toEqual([
      nameOfRoute(endpoint),
      'invalid',
      'invalid',
      'invalid',
      'too-large',
    ]);
  }
});

test('a refusal names the field at fault', async () => {
  const ada = await world.person('Ada');
  const upload = { timeZone: 'UTC', readAt: world.now().toISOString(), days: [] };
  const causeOf = async change =>
    (await ada.put('/steps', { ...upload, ...change }).expect(400)).body.message;
  expect(await causeOf({ days: [{ date: '2027-02-30', steps: 1 }] })).toMatch(/^days\.0\.date/);
  for (const timeZone of ['Mars/Olympus', 'Etc/GMT+99', '+01:00'])
    expect(await causeOf({ timeZone })).toBe('timeZone: Unknown time zone');
});

test('an odd value in any frame is refused, and the socket carries on', async () => {
  const ada = await world.person('Ada');
  const socket = await ada.startWalk();
  const frames = [
    { type: 'hello', token: ada.token },
    { type: 'join', sessionId: socket.sessionId, unlisted: false, walkId: ada.id },
    { type: 'steps', steps: 1, elapsedS: 1, paused: false, date: ada.today(), todaySteps: 1 },
    { type: 'cheer', userId: ada.id },
  ];
  for (const text of ['', '{', 'null', nested(2000), Buffer.from([0xff, 0])]) socket.ws.send(text);
  for (const frame of frames)
    for (const odd of ODD_VALUES)
      for (const changed of withOneReplaced(frame, odd)) socket.send(changed);
  socket.send({ type: 'ping' });
  await socket.next('pong');
  expect(socket.ofType('refused').length).toBeGreaterThan(350);
  expect(new Set(socket.ofType('refused').map(frame => frame.error))).toEqual(new Set(['invalid']));
});

test('an odd address gets a page or a refusal, and is never echoed as markup', async () => {
  for (const section of ['i', 'w', 'nowhere']) {
    for (const tail of ['%3Cscript%3Ealert(1)', '%00', '%E0%A4%A', 'x'.repeat(5000)]) {
      const { status, text } = await world.nobody.get(`/${section}/${tail}`);
      expect([400, 404]).toContain(status);
      expect(text).not.toContain('<script');
    }
  }
});
