import { HOUR_MS } from '@amblekin/core/rules/days';
import { greatCircleM, movedByM } from '@amblekin/core/rules/geo';
import { strollerWith } from '../../test/support/stroller';
import { phonePerTest } from '../../test/support/testPhone';
import { totalsOf } from '../src/services/walkProgress';

const phone = phonePerTest();
const ada = strollerWith(phone);
beforeEach(() => phone.signIn());

const recording = () => ada.recorder.state.getState();
const outing = () => phone.account.outing.getState();
const history = async () => (await phone.account.walks.archive.page()).walks;
const journalKeys = () => [...phone.state.disk.keys()].filter(key => key.includes('underWay'));
const expectAbout = (value, wanted) => expect(Math.abs(value / wanted - 1)).toBeLessThan(0.05);

describe('measuring', () => {
  test.each([
    ['at 0,0', () => ({ lat: 0, lon: 0 })],
    ['1 km off', () => movedByM(ada.here(), 1000, 0)],
  ])('one fix %s changes neither the distance nor the art', async (_, falseFix) => {
    await ada.start();
    await ada.go(360, { metres: 500, fixAt: second => (second === 100 ? falseFix() : {}) });
    const walk = await ada.finish();
    expectAbout(walk.distanceM, 500);
    expect(Math.max(...walk.route.map(point => greatCircleM(point, ada.here())))).toBeLessThan(510);
    for (const { x } of walk.thumbnail) expect(x).toBeCloseTo(0.5, 1);
  });

  test('a stale fix and then standing still make no distance and no art', async () => {
    await ada.start();
    await phone.fire('fix', {
      ...movedByM(ada.here(), 2000, 0),
      t: Date.now() - HOUR_MS,
      accuracyM: 5,
    });
    const jitter = s => movedByM(ada.here(), 3 * Math.sin(s * s), 3 * Math.cos(s * 7));
    await ada.go(300, { metres: 0, fixAt: jitter });
    expect(await ada.finish()).toMatchObject({ distanceM: 0, thumbnail: null, durationS: 300 });
  });

  test('a dozen seconds of walking already make art', async () => {
    await ada.start();
    await ada.go(12);
    expect((await ada.finish()).thumbnail).not.toBeNull();
  });

  test('a pause adds no time, steps or distance, and reaches the workout', async () => {
    const startMs = Date.now();
    await ada.start();
    await ada.go(300, { metres: 400, steps: 500 });
    await ada.recorder.pause();
    await ada.go(200, { metres: 3000, steps: 200 });
    expect(outing()).toMatchObject({ paused: true, steps: 500, elapsedS: 300 });
    await ada.recorder.resume();
    await ada.go(420, { metres: 600, steps: 700 });
    const walk = await ada.finish();

    expect(walk).toMatchObject({ steps: 1200, durationS: 720, healthSaved: true });
    expectAbout(walk.distanceM, 1000);
    expect(walk.thumbnail.filter(point => point.startsSegment)).toHaveLength(2);
    expect([...phone.state.workouts.values()]).toEqual([
      {
        walkId: walk.id,
        startMs,
        endMs: startMs + 920_000,
        pauses: [{ fromMs: startMs + 300_000, toMs: startMs + 500_000 }],
        distanceM: walk.distanceM,
        route: walk.route,
      },
    ]);
    expect(outing()).toBeNull();
    expect([phone.signals.fix.isHeard(), phone.signals.steps.isHeard()]).toEqual([false, false]);
  });

  test('the live line keeps up with the walker, and is not redrawn for a tick of the timer', async () => {
    await ada.start();
    await ada.go(60);
    for (let glance = 0; glance < 15; glance++) {
      const before = ada.recorder.drawing();
      await ada.go(4, { heading: Math.PI / 2 });
      expect(ada.recorder.drawing()).not.toEqual(before);
    }
    const drawn = ada.recorder.drawing();
    await phone.pass(3000);
    expect(ada.recorder.drawing()).toBe(drawn);
  });

  test('a clock that is set back takes nothing from the walk', async () => {
    await ada.start();
    await ada.go(100);
    jest.setSystemTime(Date.now() - HOUR_MS);
    await ada.go(100);
    const walk = await ada.finish();
    expectAbout(walk.durationS, 200);
    expectAbout(walk.distanceM, 280);
  });
});

describe('never losing a walk', () => {
  test('a killed walk comes back paused, however often it is ignored, and can go on', async () => {
    await ada.start();
    await ada.go(900, { metres: 1200 });
    for (let launch = 0; launch < 2; launch++) {
      ada.goSuspended(3600, 900);
      await phone.launch();
      expect(recording()).toMatchObject({ mishap: 'interrupted', walk: { state: 'paused' } });
      expect(900 - outing().elapsedS).toBeLessThan(5);
      expect(outing().elapsedS).toBeLessThanOrEqual(900);
      expectAbout(totalsOf(recording().walk).distanceM, 1200);
    }
    await ada.recorder.resume();
    await ada.go(150, { metres: 200 });
    const walk = await ada.finish();
    expectAbout(walk.distanceM, 1400);
    expectAbout(walk.steps, 1400 / 0.75);
    expectAbout(greatCircleM(walk.route[0], walk.route.at(-1)), 1400);
    expect(journalKeys()).toEqual([]);
  });

  test('a walk killed while suspended can take back the time since, with its steps', async () => {
    phone.state.access.location = 'denied';
    await ada.start();
    await ada.go(10, { steps: 20 });
    await phone.fire('front', false);
    ada.goSuspended(1200, 2000);
    await phone.launch();
    await Promise.all([ada.recorder.resumeUnbroken(), ada.recorder.resumeUnbroken()]);
    expect(outing()).toMatchObject({ paused: false, elapsedS: 1210 });
    const walk = await ada.finish();
    expect(walk).toMatchObject({ durationS: 1210, steps: 2020 });
    expectAbout(walk.distanceM, 1480);
    expect(phone.state.workouts.get(walk.id).pauses).toEqual([]);
  });

  test('a damaged record is rebuilt from its route, as a private walk', async () => {
    await ada.start();
    await ada.go(400);
    await ada.recorder.pause();
    await ada.go(200);
    await ada.recorder.resume();
    await ada.go(500);
    phone.state.disk.set('walks/Ada/underWay', '{"format":1,"id');
    await phone.launch();
    expect(recording()).toMatchObject({ mishap: 'rebuilt', walk: { state: 'paused' } });
    const walk = await ada.finish();
    expect(walk.isPrivate).toBe(true);
    expectAbout(walk.durationS, 900);
    expectAbout(walk.distanceM, 1260);
    expectAbout(walk.steps, 1680);
    expect(journalKeys()).toEqual([]);
  });

  test('a damaged record with no route is owned up to until it is dismissed', async () => {
    phone.state.disk.set('walks/Ada/underWay', '');
    await phone.launch();
    await phone.launch();
    expect(recording()).toMatchObject({ mishap: 'lost', walk: null });
    await ada.recorder.discard();
    expect([recording().mishap, journalKeys()]).toEqual([null, []]);
  });

  test.each(['fails', 'never ends'])(
    'whichever write of Finish %s, one walk is kept',
    async how => {
      for (let spoiled = 0; spoiled < 5; spoiled++) {
        await ada.start();
        await ada.go(30);
        await ada.recorder.pause();
        await phone.pass();
        let writes = 0;
        for (const name of ['setItem', 'setMany', 'removeMany']) {
          const write = phone.device.storage[name];
          phone.device.storage[name] = (...given) => {
            if (writes++ < spoiled) return write(...given);
            return how === 'fails' ? Promise.reject(new Error('No disk')) : new Promise(() => {});
          };
        }
        ada.recorder.finish().catch(() => {});
        await phone.pass();
        await phone.launch();
        await ada.recorder.finish();
        const kept = Array(spoiled + 1).fill({ durationS: 30, healthSaved: true });
        expect(await history()).toMatchObject(kept);
        expect([phone.state.workouts.size, journalKeys()]).toEqual([kept.length, []]);
      }
    },
  );

  test('a deleted walk does not come back from a record that could not be cleared', async () => {
    jest.spyOn(phone.device.storage, 'removeMany').mockRejectedValueOnce(new Error('No disk'));
    await phone.account.walks.remove(await ada.walk());
    expect(journalKeys()).not.toEqual([]);
    await phone.launch();
    expect([outing(), journalKeys(), await history()]).toEqual([null, [], []]);
  });

  test('a failed save is shown, and made up for once there is room, even while paused', async () => {
    await ada.start();
    phone.state.storageFull = true;
    await ada.go(400);
    await ada.recorder.pause();
    await phone.pass();
    const routePoints = ada.recorder.route().length;
    expect(recording().unsaved).toBe(true);
    phone.state.storageFull = false;
    await phone.pass(4000);
    expect(recording().unsaved).toBe(false);
    await phone.launch();
    expect(ada.recorder.route()).toHaveLength(routePoints);
  });

  test('a walk that cannot be stored at Finish waits for another try', async () => {
    await ada.start();
    await ada.go(60);
    phone.state.storageFull = true;
    await expect(ada.finish()).rejects.toThrow('Free some space');
    expect(outing()).toMatchObject({ paused: true, elapsedS: 60 });
    expect(phone.state.workouts.size).toBe(0);
    phone.state.storageFull = false;
    await phone.pass(60_000);
    expect(await ada.finish()).toMatchObject({ durationS: 60, healthSaved: true });
  });

  test('a kill in the middle of Finish leaves one walk, with its workout', async () => {
    await ada.start();
    await ada.go(60);
    phone.device.workouts.save = () => new Promise(() => {});
    void ada.recorder.finish();
    await phone.pass();
    await phone.launch();
    expect(outing()).toBeNull();
    expect(await history()).toMatchObject([{ durationS: 60, healthSaved: true }]);
  });

  test('repeated taps make one walk and one workout', async () => {
    const save = jest.spyOn(phone.device.workouts, 'save');
    await Promise.all([ada.start(), ada.start()]);
    await ada.go(30);
    await Promise.all([ada.recorder.finish(), ada.recorder.resume(), ada.recorder.finish()]);
    expect(await history()).toHaveLength(1);
    expect(save).toHaveBeenCalledTimes(1);
    expect(outing()).toBeNull();
  });

  test('a damaged page of the route costs only its own points', async () => {
    await ada.start();
    await ada.go(900);
    await ada.recorder.pause();
    await phone.pass();
    const routePoints = ada.recorder.route().length;
    phone.state.disk.set('walks/Ada/underWay/0', '[[51.5,');
    await phone.launch();
    expect(ada.recorder.route()).toHaveLength(routePoints - 100);
  });

  test('signing out pauses the walk, which only its walker gets back', async () => {
    await ada.start();
    await ada.go(61, { steps: 100 });
    await phone.services.session.signOut();
    expect(phone.signals.fix.isHeard()).toBe(false);
    await phone.signIn('Ben');
    expect(outing()).toBeNull();
    await phone.signIn('Ada');
    expect(outing()).toMatchObject({ paused: true, elapsedS: 61, steps: 100 });
  });

  test('a walk can start, under a given id, while the watch is out of reach', async () => {
    const onWatch = { walkId: 'wrist', on: 'watch', steps: 9, elapsedS: 5, silent: true };
    phone.account.outing.setState(onWatch);
    await ada.recorder.start({ isPrivate: false, id: 'pocket' });
    expect([outing().walkId, outing().silent]).toEqual(['pocket', undefined]);
  });

  test('a discarded walk leaves nothing behind', async () => {
    await ada.start();
    await ada.go(200);
    await ada.recorder.discard();
    await phone.pass(10_000);
    expect([outing(), journalKeys(), await history()]).toEqual([null, [], []]);
    expect(phone.state.workouts.size).toBe(0);
  });
});

describe('without a permission', () => {
  test('location: time and steps are rebuilt after the app was suspended', async () => {
    phone.state.access.location = 'denied';
    await ada.start();
    await ada.go(10, { steps: 20 });
    await phone.fire('front', false);
    ada.goSuspended(1200, 2000);
    await phone.fire('front', true);
    expect(outing()).toMatchObject({ paused: false, elapsedS: 1210, steps: 2020 });
    const walk = await ada.finish();
    expect(walk).toMatchObject({ steps: 2020, route: [], thumbnail: null, healthLacks: [] });
    expectAbout(walk.distanceM, 1480);
  });

  test.each([
    ['the return to the app', () => phone.fire('front', true)],
    ['the timer', () => phone.pass(1000)],
  ])('location: yesterday’s steps stay out of today when %s ends a suspension', async (_, wake) => {
    phone.state.access.location = 'denied';
    jest.setSystemTime(new Date('2027-03-10T23:53:00Z'));
    await ada.start();
    await phone.pass();
    ada.goSuspended(600, 1000);
    phone.state.healthDays = { '2027-03-10': { steps: 700 }, '2027-03-11': { steps: 300 } };
    await wake();
    expect(outing().steps).toBe(1000);
    expect(phone.account.ownSteps.state.getState().today).toBe(300);
  });

  test('motion: steps come from Health, also those that it hears of late', async () => {
    Object.assign(phone.state.access, { motion: 'denied', location: 'denied' });
    phone.device.pedometer.stepsBetween = () => Promise.reject(new Error('Not authorised'));
    await ada.start();
    await ada.go(600, { steps: 700 });
    expect(outing().steps).toBe(0);
    const walk = await ada.finish();
    expect(walk).toMatchObject({ steps: 700, stepsFromHealth: true });

    phone.state.stepsBetween = () => 1000;
    await phone.fire('wake');
    const [later] = await history();
    expect(later.steps).toBe(1000);
    expectAbout(later.distanceM, 730);
    expect([...phone.state.workouts.values()]).toMatchObject([{ distanceM: later.distanceM }]);
  });

  test('health: the walk is kept, and its workout can be saved later', async () => {
    jest.spyOn(phone.device.workouts, 'save').mockRejectedValueOnce(new Error('Not authorised'));
    const walk = await ada.walk();
    expect(walk.healthSaved).toBe(false);
    await phone.account.walks.saveWorkout(walk);
    expect(await history()).toMatchObject([{ healthSaved: true }]);
    expect(phone.state.workouts.get(walk.id).route).toEqual(walk.route);
  });

  test('health: a refused second try does not forget the workout of the first', async () => {
    const walk = await ada.walk();
    phone.state.access.health = 'denied';
    await phone.account.walks.saveWorkout(walk);
    expect(await history()).toMatchObject([{ healthSaved: true }]);
  });
});
