import { renewSession, signOut } from '@amblekin/core/contracts/auth';
import { deleteMe, getMe } from '@amblekin/core/contracts/me';
import { getNotices, markNoticesShown } from '@amblekin/core/contracts/notices';
import { putSteps } from '@amblekin/core/contracts/steps';
import { DAY_MS } from '@amblekin/core/rules/days';
import { idOf } from '../../test/stand-ins/memoryApi';
import { phonePerTest } from '../../test/support/testPhone';

const phone = phonePerTest();

test('a token left by an earlier install signs nobody in', async () => {
  await phone.signIn();
  phone.state.disk.clear();
  await phone.launch();
  expect([phone.status(), phone.state.token]).toEqual(['signedOut', null]);
});

test('a locked keychain keeps the person signed in, and requests resume once it opens', async () => {
  await phone.signIn();
  phone.state.locked = true;
  await phone.launch();
  expect([phone.status(), phone.api.sentTo(getMe).length]).toEqual(['signedIn', 1]);
  phone.state.locked = false;
  await phone.fire('front', true);
  expect(phone.api.sentTo(getMe)).toHaveLength(2);
});

test('a 401 signs out with a reason, and the queue waits for the next sign-in', async () => {
  phone.state.healthDays['2027-03-10'] = { steps: 3000 };
  phone.api.refuse(putSteps, 'signed-out');
  await phone.signIn();
  expect(phone.services.session.state.getState()).toEqual({
    status: 'signedOut',
    problem: expect.stringMatching(/sign in again/),
  });
  expect([phone.channel.handlers, phone.state.token]).toEqual([null, null]);

  phone.state.healthDays = {};
  phone.api.mend(putSteps);
  await phone.signIn();
  expect(phone.api.sentTo(putSteps).map(request => request.body.days[0].steps)).toEqual([3000]);
});

test('signing out ends the session on the server, closes the socket and leaves no timer', async () => {
  await phone.signIn();
  await phone.services.session.signOut();
  await phone.pass(5000);
  expect([phone.api.sentTo(signOut).length, phone.state.token, phone.channel.handlers]).toEqual([
    1,
    null,
    null,
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test('a token past its first week is renewed', async () => {
  const tokenEnding = days =>
    `header.${btoa(JSON.stringify({ exp: (Date.now() + days * DAY_MS) / 1000 }))}.Ada`;
  await phone.signIn();
  const [known, send, fresh] = [phone.state.token, phone.api.send, tokenEnding(60)];
  phone.api.send = (endpoint, request) => send(endpoint, request, known);
  phone.api.answer(renewSession, { token: fresh });
  phone.state.token = tokenEnding(20);
  await phone.launch();
  await phone.fire('front', true);
  expect([phone.state.token, phone.api.sentTo(renewSession).length]).toEqual([fresh, 1]);
});

test('deleting an account erases what the phone kept for it, but only once the server agrees', async () => {
  const keptForAda = () => [...phone.state.disk.keys()].filter(key => key.includes(idOf('Ada')));
  phone.state.healthDays['2027-03-10'] = { steps: 3000 };
  await phone.signIn();
  phone.api.fail(deleteMe);
  await expect(phone.services.session.deleteAccount({ eraseWalks: false })).rejects.toThrow(
    /offline/,
  );
  expect([phone.status(), keptForAda().length > 0]).toEqual(['signedIn', true]);

  phone.api.mend(deleteMe);
  await phone.services.session.deleteAccount({ eraseWalks: false });
  await phone.pass(5000);
  expect([phone.status(), keptForAda()]).toEqual(['signedOut', []]);
});

test('a notice is shown once, even when the server never hears that it was', async () => {
  const notice = {
    id: idOf('notice'),
    kind: 'friendRequest',
    title: 'Ben wants to be friends',
    body: '',
    path: '/friends',
  };
  phone.api.answer(getNotices, { notices: [notice] });
  phone.api.fail(markNoticesShown);
  await phone.signIn();
  phone.channel.hear({ type: 'noticesWaiting' });
  await phone.fire('wake');
  await phone.launch();
  expect(phone.api.sentTo(getNotices)).toHaveLength(4);
  expect(phone.state.banners.map(banner => banner.title)).toEqual([notice.title]);
});

test('a deletion whose reply is lost is completed when the session turns out to be gone', async () => {
  await phone.signIn();
  phone.state.disk.set('walks/Ada/kept', '{}');
  phone.api.fail(deleteMe);
  await phone.services.session.deleteAccount({ eraseWalks: true }).catch(() => {});
  phone.api.offline = true;
  await phone.launch();
  phone.channel.handlers.onSignedOut();
  await phone.pass();
  expect([...phone.state.disk.keys()]).toEqual([]);
});

test('a socket that closes just after a deletion is answered shows no problem', async () => {
  await phone.signIn();
  const { storage } = phone.account.device;
  const { onSignedOut } = phone.channel.handlers;
  jest.spyOn(storage, 'removeMany').mockImplementationOnce(keys => {
    onSignedOut();
    return storage.removeMany(keys);
  });
  const shown = [];
  phone.services.session.state.subscribe(state => shown.push(state));
  await phone.services.session.deleteAccount({ eraseWalks: false });
  await phone.pass();
  expect(shown).toEqual([{ status: 'signedOut' }]);
});

test('a kill just after a deletion is answered still ends in the erasure', async () => {
  await phone.signIn();
  phone.state.disk.set('walks/Ada/kept', '{}');
  jest.spyOn(phone.account.device.storage, 'removeMany').mockReturnValueOnce(new Promise(() => {}));
  void phone.services.session.deleteAccount({ eraseWalks: true });
  await phone.pass();
  phone.api.refuse(getMe, 'signed-out');
  await phone.launch();
  expect([phone.status(), ...phone.state.disk.keys()]).toEqual(['signedOut']);
});

test('a deletion that never arrived erases nothing at a later 401', async () => {
  await phone.signIn();
  phone.state.disk.set('walks/Ada/kept', '{}');
  phone.api.fail(deleteMe);
  await phone.services.session.deleteAccount({ eraseWalks: true }).catch(() => {});
  await phone.fire('network', true);
  phone.channel.handlers.onSignedOut();
  await phone.pass();
  expect([phone.status(), phone.state.disk.has('walks/Ada/kept')]).toEqual(['signedOut', true]);
});

test('after a 401 in mid-walk, the walk can be finished without signing in', async () => {
  await phone.signIn();
  await phone.account.walks.recorder.start({ isPrivate: false });
  phone.channel.handlers.onSignedOut();
  await phone.pass(60_000);
  expect(phone.services.session.state.getState()).toMatchObject({
    status: 'signedOut',
    isRecording: true,
  });
  await phone.services.session.finishWalk();
  await phone.signIn();
  expect(await phone.account.walks.exportAll()).toMatchObject([
    { state: 'finished', durationS: 60 },
  ]);
});
