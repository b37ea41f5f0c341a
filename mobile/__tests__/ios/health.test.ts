import { deviceDate } from '@amblekin/core/rules/days';
import { readFileSync } from 'node:fs';
import { nativeEvent } from '../../../test/stand-ins/nativeEvent';
import { watchSample } from '../../../test/support/watchSamples';
import { iosHealth, iosWorkouts } from '../../src/device/ios/health';

const settled = () => new Promise(setImmediate);

function fakeHealth() {
  const store = {
    locked: false,
    available: true,
    days: {},
    asked: null,
    observedAfterAsking: false,
  };

  const dayTotal = field => (options, callback) => {
    // The library's date format insists on milliseconds.
    const isReadable = /T\d\d:\d\d:\d\d\.\d{3}Z$/.test(options.date);
    const date = deviceDate(isReadable ? Date.parse(options.date) : Date.now());
    if (store.locked) return callback({ code: 'EAPPLEHEALTHKIT0', domain: 'AppleHealthKit' });
    const { typedIn = 0, ...day } = store.days[date] ?? {};
    callback(null, {
      value: (day[field] ?? 0) - (options.includeManuallyAdded === false ? typedIn : 0),
    });
  };
  // A bridgeless module starts empty, with its methods on its prototype.
  const kit = Object.create({
    getStepCount: dayTotal('steps'),
    getDistanceWalkingRunning: dayTotal('distanceM'),
    initHealthKit({ permissions }, callback) {
      if (!store.available) return callback({ message: 'HealthKit data is not available' });
      store.asked = permissions;
      callback(null, true);
    },
  });

  const wakes = new Set();
  const native = {
    onWake: nativeEvent(),
    observeSteps: () => (store.observedAfterAsking = store.asked !== null),
    startWakes: () => wakes.forEach(id => native.onWake.emit(id)),
    finishWake: id => wakes.delete(id),
  };
  return { store, wakes, health: iosHealth(kit, native) };
}

test('reads the day asked for as Health shows it, and an empty day as zero', async () => {
  const { store, health } = fakeHealth();
  store.days['2020-03-29'] = { steps: 1000.6, distanceM: 720.4, typedIn: 50 };
  expect(await health.readDay('2020-03-29')).toEqual({ steps: 1000.6, distanceM: 720.4 });
  expect(await health.readDay('2020-03-28')).toEqual({ steps: 0, distanceM: 0 });
});

test('a locked phone is unknown, not zero', async () => {
  const { store, health } = fakeHealth();
  store.locked = true;
  await expect(health.readDay('2020-03-29')).rejects.toThrow('Health did not answer');
});

test('asks only for types that the library knows, since it drops others silently', async () => {
  const { store, health } = fakeHealth();
  await health.requestAccess();
  const source = readFileSync(
    'node_modules/react-native-health/RCTAppleHealthKit/RCTAppleHealthKit+TypesAndPermissions.m',
    'utf8',
  );
  const [, readable, writable] = source.split(/^- \(/m);
  expect(store.asked.read.filter(type => !readable.includes(`@"${type}"`))).toEqual([]);
  expect(store.asked.write.filter(type => !writable.includes(`@"${type}"`))).toEqual([]);
  expect(store.asked.write).not.toContain('StepCount');
  expect(store.observedAfterAsking).toBe(true);
});

test('asking fails where there is no Health', async () => {
  const { store, health } = fakeHealth();
  store.available = false;
  await expect(health.requestAccess()).rejects.toThrow();
});

test.each(['resolve', 'reject'])(
  'the wake that launched the app is held until its work does %s',
  async outcome => {
    const { wakes, health } = fakeHealth();
    wakes.add('first');
    let work;
    health.onWake(() => new Promise((resolve, reject) => (work = { resolve, reject })));
    await settled();
    expect(wakes.size).toBe(1);
    work[outcome]();
    await settled();
    expect(wakes.size).toBe(0);
  },
);

test('a workout goes over in the form that Swift reads, and a partial save is reported', async () => {
  const receipt = { workoutSaved: true, routeSaved: false, distanceSaved: true };
  const saveWorkout = jest.fn().mockResolvedValue(receipt);
  expect(await iosWorkouts({ saveWorkout }).save(watchSample('workout'))).toEqual(receipt);
  expect(JSON.parse(saveWorkout.mock.calls[0][0])).toEqual(watchSample('workout'));
});
