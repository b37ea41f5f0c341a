import { DAY_MS, MINUTE_MS, SECOND_MS } from '@amblekin/core/rules/days';
import { idOf } from '../../test/stand-ins/memoryApi';
import { phonePerTest } from '../../test/support/testPhone';
import { watchSample } from '../../test/support/watchSamples';

const phone = phonePerTest();
const { walkId, startMs } = watchSample('finishedWalk');

const onWatch = () => phone.state.watchContext.account;
const outing = () => phone.account.outing.getState();
const history = async () => (await phone.account.walks.archive.page()).walks;
const inbox = () => [...phone.state.watchInbox.keys()];

const report = (change = {}) =>
  phone.fire(
    'watchProgress',
    JSON.stringify({ ...watchSample('progress'), owner: 'Ada', state: 'recording', ...change }),
  );

async function deliver(change = {}) {
  const walk = { ...watchSample('finishedWalk'), owner: 'Ada', ...change };
  phone.state.watchInbox.set(walk.walkId, { owner: walk.owner, json: JSON.stringify(walk) });
  await phone.fire('watchWalk');
}

beforeEach(async () => {
  phone.state.healthDays['2027-03-10'] = { steps: 8412, distanceM: 6000 };
  await phone.signIn('Ada');
});

describe('what the watch is told', () => {
  test('steps, ranks and units, until signing out clears them', async () => {
    await phone.services.preferences.choose({ units: 'mi' });
    expect(onWatch()).toEqual({
      owner: 'Ada',
      units: 'mi',
      today: { date: '2027-03-10', steps: 8412 },
      ranks: [
        { scope: 'friends', rank: 2, of: 3 },
        { scope: 'world', rank: 41, of: 312 },
      ],
      rankedAtMs: Date.now(),
      phoneWalkingAtMs: null,
      importedWalkIds: [],
    });
    await phone.services.session.signOut();
    await phone.services.preferences.choose({ units: 'km' });
    await phone.pass(2 * MINUTE_MS);
    expect(onWatch()).toBeNull();
  });

  test('no count and no rank without step access', async () => {
    phone.state.healthDays = {};
    await phone.fire('front', true);
    expect(onWatch()).toMatchObject({ today: null, ranks: [] });
  });

  test('of a phone walk at once, and then by the minute and not by the step', async () => {
    const shared = jest.spyOn(phone.device.watch, 'shareContext');
    await phone.account.walks.recorder.start({ isPrivate: false });
    expect(onWatch().phoneWalkingAtMs).toBe(Date.now());
    for (let second = 1; second <= 180; second++) {
      await phone.fire('steps', second * 2);
      await phone.pass(SECOND_MS);
    }
    expect(shared.mock.calls.length).toBeLessThan(10);
    expect(Date.now() - onWatch().phoneWalkingAtMs).toBeLessThanOrEqual(MINUTE_MS);
    await phone.account.walks.recorder.finish();
    expect(onWatch().phoneWalkingAtMs).toBeNull();
  });
});

describe('a walk under way on the watch', () => {
  test('is the account’s one walk, until it finishes', async () => {
    await report({ isPrivate: true, state: 'paused' });
    const walk = { walkId, on: 'watch', isPrivate: true, paused: true, steps: 110, elapsedS: 60 };
    expect(outing()).toEqual(walk);
    await Promise.allSettled([phone.account.walks.recorder.start({ isPrivate: false })]);
    expect(outing()).toEqual(walk);
    await report({ state: 'finished' });
    await report();
    expect(outing()).toBeNull();
  });

  test('is silent after a minute, taken up again when heard, and dropped after ten', async () => {
    await report();
    await phone.pass(MINUTE_MS - SECOND_MS);
    await report();
    await phone.pass(MINUTE_MS - SECOND_MS);
    expect(outing().silent).toBeUndefined();
    await phone.pass(SECOND_MS);
    expect(outing()).toMatchObject({ walkId, silent: true });
    await report({ steps: 900 });
    expect([outing().steps, outing().silent]).toEqual([900, undefined]);
    await phone.pass(10 * MINUTE_MS - SECOND_MS);
    expect(outing()).toMatchObject({ steps: 900, silent: true });
    await phone.pass(SECOND_MS);
    expect(outing()).toBeNull();
  });

  test('ends when its file arrives, if the last message was lost', async () => {
    await report();
    await deliver();
    expect(outing()).toBeNull();
  });

  test('never displaces a walk on the phone', async () => {
    await phone.account.walks.recorder.start({ isPrivate: false });
    await report();
    await report({ state: 'finished' });
    await deliver();
    await phone.pass(2 * MINUTE_MS);
    expect(outing().on).toBe('phone');
    expect(await history()).toHaveLength(1);
  });

  test.each([{ owner: 'Ben' }, { steps: -1 }, { walkId: 7 }])(
    'is ignored with %j',
    async change => {
      await report(change);
      expect(outing()).toBeNull();
    },
  );
});

describe('a finished walk', () => {
  test('delivered twice is one walk, and the phone saves no workout for it', async () => {
    await deliver();
    await phone.launch();
    await deliver();
    expect(await history()).toMatchObject([
      { id: walkId, steps: 160, durationS: 90, healthSaved: true },
    ]);
    expect(phone.state.workouts.size).toBe(0);
    expect(onWatch().importedWalkIds).toEqual([walkId]);
    expect(inbox()).toEqual([]);
  });

  test('that comes days late, with the app closed, is filed under the day it was walked', async () => {
    jest.spyOn(phone.signals.watchWalk, 'emit').mockReturnValue([]);
    await deliver();
    expect(await history()).toEqual([]);
    await phone.launch();
    expect(Date.now() - startMs).toBeGreaterThan(2 * DAY_MS);
    expect(await history()).toMatchObject([{ startedAt: startMs }]);
  });

  test('keeps the distance that the watch showed', async () => {
    await deliver({ distanceM: 137.5 });
    expect(await history()).toMatchObject([{ distanceM: 137.5 }]);
  });

  test('is measured here when the watch had no distance', async () => {
    await deliver({ distanceM: 0 });
    expect((await history())[0].distanceM).toBeGreaterThan(80);
  });

  test.each([
    [true, []],
    [false, [walkId]],
  ])('not yet imported at account deletion follows eraseWalks: %s', async (eraseWalks, left) => {
    await deliver({ version: 2 });
    await phone.services.session.deleteAccount({ eraseWalks });
    expect(inbox()).toEqual(left);
  });

  test('that was private stays private', async () => {
    await deliver({ isPrivate: true });
    expect(await history()).toMatchObject([{ isPrivate: true }]);
  });

  test('is confirmed only once it is stored', async () => {
    phone.state.storageFull = true;
    await deliver();
    expect(onWatch().importedWalkIds).toEqual([]);
    expect(inbox()).toEqual([walkId]);
    phone.state.storageFull = false;
    await phone.pass(MINUTE_MS);
    expect(onWatch().importedWalkIds).toEqual([walkId]);
    await phone.launch();
    expect(await history()).toHaveLength(1);
  });

  test('that was deleted is not brought back by a second delivery', async () => {
    await deliver();
    await phone.account.walks.remove((await history())[0]);
    await deliver();
    expect(await history()).toEqual([]);
    expect(inbox()).toEqual([]);
  });

  test('that cannot be read is kept, and holds up no other', async () => {
    await deliver({ walkId: idOf('newer'), version: 2 });
    await deliver();
    expect(inbox()).toEqual([idOf('newer')]);
    expect(onWatch().importedWalkIds).toEqual([walkId]);
  });

  test('waits out another account, and reaches its own', async () => {
    await phone.services.session.signOut();
    await deliver();
    await phone.signIn('Ben');
    expect(await history()).toEqual([]);
    expect(onWatch()).toMatchObject({ owner: 'Ben', importedWalkIds: [] });
    await phone.services.session.signOut();
    await phone.signIn('Ada');
    expect(await history()).toMatchObject([{ id: walkId }]);
  });
});
