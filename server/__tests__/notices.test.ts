import { until } from '../../test/support/until';
import { worldPerTest } from '../../test/support/world';
import { createLog } from '../src/log';

const push = { register: jest.fn(), send: jest.fn() };
const world = worldPerTest({ adjust: () => ({ push, log: createLog('error') }) });
beforeEach(() => jest.resetAllMocks());

const noticesOf = async (person, inApp = false) =>
  (await person.get(`/notices?inApp=${inApp}`).expect(200)).body.notices;
const kindsFor = async (...asked) => (await noticesOf(...asked)).map(notice => notice.kind);
const pushedTo = person =>
  push.send.mock.calls.filter(([id]) => id === person.id).map(([, notice]) => notice.kind);

/** A socket's frames are handled in order, so a pong means that the earlier ones are done. */
async function done(socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
  return socket;
}

test('a notice reaches the socket and the gateway once, even with two instances', async () => {
  const other = await world.addInstance();
  const [ada, ben] = await world.people('Ada', 'Ben');
  const bens = await ben.socket(other);
  await ada.post('/friends/requests', { userId: ben.id });
  await bens.next('noticesWaiting');
  await until(() => pushedTo(ben).length > 0);
  await Promise.all([world.runJobs(), other.runJobs()]);
  expect(pushedTo(ben)).toEqual(['friendRequest']);

  const [notice] = await noticesOf(ben);
  expect(notice).toMatchObject({ title: 'Ada wants to be friends', path: '/friends' });
  await ben.post('/notices/shown', { ids: [notice.id] }).expect(200);
  expect(await noticesOf(ben)).toEqual([]);
});

test('a walk gives one notice across its sessions, and none once it is over', async () => {
  const [ada, ben, cy] = await world.people('Ada', 'Ben', 'Cy');
  await ada.befriend(ben, cy);
  const [adas, bens, walkId] = [await ada.socket(), await ben.socket(), crypto.randomUUID()];
  let sessionId;
  for (let session = 0; session < 2; session++) {
    sessionId = (await ada.post('/live-sessions')).body.id;
    await adas.join(sessionId, { walkId });
  }
  await bens.join(sessionId);
  for (let cheer = 0; cheer < 3; cheer++) bens.send({ type: 'cheer', userId: ada.id });
  await Promise.all([done(adas), done(bens)]);
  expect(await noticesOf(cy)).toMatchObject([{ kind: 'friendWalking', path: `/join/${ada.id}` }]);
  expect(await kindsFor(ada)).toEqual(['someoneJoined', 'cheer']);

  adas.send({ type: 'leave' });
  await done(adas);
  expect([await kindsFor(cy), await kindsFor(ada)]).toEqual([[], []]);
});

test('quiet hours follow the recipient: walking is dropped and the rest wait for 07:00', async () => {
  await world.setClock('2027-03-10T14:00:00Z');
  const [ada, ben] = await world.people('Ada', 'Ben');
  const hana = await world.person('Hana', { timeZone: 'Asia/Tokyo' });
  await hana.befriend(ada);
  await ben.post('/friends/requests', { userId: hana.id });
  await done(await ada.startWalk());
  expect(await kindsFor(hana)).toEqual([]);
  expect(await kindsFor(hana, true)).toEqual(['friendRequest', 'friendWalking']);

  await world.setClock('2027-03-10T21:59:00Z');
  expect([await kindsFor(hana), pushedTo(hana)]).toEqual([[], []]);
  await world.setClock('2027-03-10T22:00:00Z');
  expect([await kindsFor(hana), pushedTo(hana)]).toEqual([['friendRequest'], ['friendRequest']]);
});

test('a kind that is switched off, or a sender who is blocked, gives nothing', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  const cy = await world.person('Cy', { mutedNotices: ['friendRequest'] });
  for (const { id } of [ben, cy]) await ada.post('/friends/requests', { userId: id }).expect(200);
  await ben.put(`/blocks/${ada.id}`);
  expect([await kindsFor(ben), await kindsFor(cy)]).toEqual([[], []]);
});

test('a failing gateway fails no request, and the app still collects the notice', async () => {
  const fail = () => {
    throw new Error('gateway down');
  };
  push.register.mockImplementation(fail);
  push.send.mockImplementation(fail);
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ben.put('/me/push-token', { token: 'phone-1' }).expect(200);
  await ada.post('/friends/requests', { userId: ben.id }).expect(200);
  await until(() => pushedTo(ben).length === 1);
  expect(push.register).toHaveBeenCalledWith({ userId: ben.id, device: 'phone-1' });
  expect(await kindsFor(ben)).toEqual(['friendRequest']);
});

test('a waiting notice follows its switch, and a new request on another day gives a new one', async () => {
  const [ada, ben] = await world.people('Ada', 'Ben');
  await ada.befriend(ben);
  await world.db.rows('UPDATE notices SET shown = true');
  await ben.delete(`/friends/${ada.id}`);
  await world.setClock('2027-03-17T12:00:00Z');
  await ada.post('/friends/requests', { userId: ben.id });
  expect(await kindsFor(ben)).toEqual(['friendRequest']);
  await ben.patch('/me', { mutedNotices: ['friendRequest'] });
  expect(await kindsFor(ben)).toEqual([]);
});
