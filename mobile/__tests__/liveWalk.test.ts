import { startLiveSession } from '@amblekin/core/contracts/live';
import { idOf } from '../../test/stand-ins/memoryApi';
import { phonePerTest } from '../../test/support/testPhone';

const phone = phonePerTest();
const [FIRST, SECOND, BENS] = ['first', 'second', 'bens'].map(idOf);

beforeEach(async () => {
  const sessions = [FIRST, SECOND];
  phone.api.answer(startLiveSession, () => ({ id: sessions.shift() }));
  await phone.signIn();
});

const sent = type => phone.channel.sent.filter(frame => frame.type === type);
const joined = () => sent('join').map(frame => frame.sessionId);

async function hear(frame) {
  phone.channel.hear(frame);
  await phone.pass();
}
const connect = () => hear({ type: 'ready' });
const seat = (sessionId, ...names) =>
  hear({
    type: 'participants',
    sessionId,
    participants: names.map(name => ({ userId: idOf(name), displayName: name })),
  });

async function start(isPrivate = false) {
  await phone.account.walks.recorder.start({ isPrivate });
  await phone.pass();
}

test('a walk begun offline goes live when the signal returns, and reports every 5 s', async () => {
  await start();
  await phone.pass(60_000);
  expect(phone.channel.sent).toEqual([]);
  await connect();
  await seat(FIRST, 'Ada');
  await phone.pass(20_000);
  expect(joined()).toEqual([FIRST]);
  expect(sent('steps').map(frame => Math.round(frame.elapsedS / 5) * 5)).toEqual([
    60, 65, 70, 75, 80,
  ]);
});

test.each(['private', 'hourly'])('a walk that is %s opens no session', async manner => {
  await phone.account.profile.change({ liveStepTiming: manner !== 'hourly' });
  await connect();
  await start(manner === 'private');
  await phone.pass(20_000);
  expect([phone.channel.sent, phone.api.sentTo(startLiveSession)]).toEqual([[], []]);
});

test('after a drop the last values stay and it rejoins; if the session has ended it starts another', async () => {
  await connect();
  await start();
  await seat(FIRST, 'Ada', 'Ben');
  phone.channel.handlers.onDrop();
  expect(phone.account.liveWalk.state.getState().participants).toHaveLength(2);
  await connect();
  await hear({ type: 'refused', error: 'walk-unavailable', message: '', sessionId: FIRST });
  expect(joined()).toEqual([FIRST, FIRST, SECOND]);
});

test('a walk finished offline says leave, even after a kill, until the server confirms it', async () => {
  await connect();
  await start();
  await seat(FIRST, 'Ada');
  phone.channel.handlers.onDrop();
  await phone.account.walks.recorder.finish();
  await phone.launch();
  expect(sent('leave')).toEqual([]);
  await connect();
  await connect();
  expect(sent('leave')).toHaveLength(2);
  await hear({ type: 'left' });
  await phone.pass(20_000);
  expect(sent('leave')).toHaveLength(2);
});

test('a refused Join starts no walk', async () => {
  await connect();
  const refused = expect(phone.account.liveWalk.join(BENS, idOf('Ben'))).rejects.toThrow(
    'It is full',
  );
  await hear({ type: 'refused', error: 'walk-full', message: 'It is full', sessionId: BENS });
  await refused;
  expect(phone.account.outing.getState()).toBeNull();
});

test('Join starts a walk, which goes on as the same walk after leaving the others', async () => {
  await connect();
  const joining = phone.account.liveWalk.join(BENS, idOf('Ben'));
  await seat(BENS, 'Ben', 'Ada');
  await joining;
  phone.account.liveWalk.leaveOthers();
  await hear({ type: 'left' });
  expect([joined(), sent('leave').length]).toEqual([[BENS, FIRST], 1]);
  expect(new Set(sent('join').map(frame => frame.walkId)).size).toBe(1);
  expect(phone.account.outing.getState()).toMatchObject({ paused: false });
});
