import { nativeEvent } from '../../../test/stand-ins/nativeEvent';
import { iosLocation } from '../../src/device/ios/location';
import { iosPedometer } from '../../src/device/ios/pedometer';

const position = (timestamp, accuracy = 5) => ({
  timestamp,
  coords: { latitude: 51.5, longitude: -0.125, accuracy, speed: -1, heading: -1 },
});

function fakeLocation(given = {}) {
  const phone = {
    access: 'granted',
    answer: 'granted',
    allowsPrecision: true,
    next: null,
    prompts: [],
    ...given,
  };
  const watchers = [];
  let answerPrompt;

  const library = {
    // It holds one handler, and a second request takes its place.
    requestAuthorization: level =>
      new Promise(resolve => {
        answerPrompt = resolve;
        phone.prompts.push(level);
        setImmediate(() => {
          phone.access = phone.answer;
          answerPrompt(phone.answer === 'denied' ? 'denied' : 'granted');
        });
      }),
    // By default it takes a cached fix of any age, and waits for ever.
    getCurrentPosition(onFix, onError, { maximumAge = Infinity, timeout = Infinity }) {
      if (maximumAge > 0) onFix(position(0));
      else if (phone.access === 'denied') onError({ code: 1 });
      else if (phone.next) onFix(phone.next);
      else if (timeout < Infinity) onError({ code: 3 });
    },
    watchPosition: (onFix, onError, options) => watchers.push({ onFix, onError, options }) - 1,
    clearWatch: id => delete watchers[id],
  };
  const native = {
    access: async () => phone.access,
    async requestPrecision(purpose) {
      phone.prompts.push(purpose);
      if (phone.allowsPrecision) phone.access = 'granted';
    },
  };
  return { phone, watchers, location: iosLocation(library, native) };
}

describe('location', () => {
  test.each([
    [{ access: 'unasked' }, 'granted', ['whenInUse']],
    [{ access: 'unasked', answer: 'denied' }, 'denied', ['whenInUse']],
    [{ access: 'unasked', answer: 'approximate' }, 'granted', ['whenInUse', 'route']],
    [{ access: 'approximate', allowsPrecision: false }, 'approximate', ['route']],
    [{ access: 'denied' }, 'denied', []],
  ])('asking with %j gives %s', async (given, outcome, prompts) => {
    const { phone, location } = fakeLocation(given);
    expect(await location.access()).toBe(given.access);
    expect(await location.requestAccess('route')).toBe(outcome);
    expect(phone.prompts).toEqual(prompts);
  });

  test('two requests at once are both answered', async () => {
    const { location } = fakeLocation({ access: 'unasked' });
    expect(await Promise.all(['route', 'homeArea'].map(location.requestAccess))).toEqual([
      'granted',
      'granted',
    ]);
  });

  test('the current fix is a fresh one, or none', async () => {
    const fix = await fakeLocation({ next: position(1000.4) }).location.currentFix();
    expect(fix).toEqual({ lat: 51.5, lon: -0.125, accuracyM: 5, t: 1000 });
    expect(await fakeLocation().location.currentFix()).toBeNull();
    expect(await fakeLocation({ access: 'denied' }).location.currentFix()).toBeNull();
  });

  test('a watch asks for every fix, outlasts an error and stops when told', () => {
    const { watchers, location } = fakeLocation();
    const accuracies = [];
    const stop = location.watch(fix => accuracies.push(fix.accuracyM));
    expect(watchers[0].options).toMatchObject({ accuracy: { ios: 'best' }, distanceFilter: 0 });
    watchers.forEach(watcher => watcher.onError({ code: 2 }));
    watchers.forEach(watcher => watcher.onFix(position(1, -1)));
    stop();
    watchers.forEach(watcher => watcher.onFix(position(2)));
    expect(accuracies).toEqual([-1]);
  });
});

describe('the pedometer', () => {
  test.each(['granted', 'denied'])('is asked for by a first query, which ends %s', async answer => {
    let access = 'unasked';
    const pedometer = iosPedometer({
      access: async () => access,
      stepsBetween: () =>
        (access = answer) === 'granted' ? Promise.resolve(0) : Promise.reject({ code: '105' }),
    });
    expect(await pedometer.access()).toBe('unasked');
    expect(await pedometer.requestAccess()).toBe(answer);
  });

  test('a count still on its way from before a pause is not taken for the new stretch', () => {
    const native = { onSteps: nativeEvent(), startUpdates: jest.fn(), stopUpdates: jest.fn() };
    const pedometer = iosPedometer(native);
    const onSteps = jest.fn();
    pedometer.watch(1000, onSteps)();
    pedometer.watch(9000, onSteps);
    native.onSteps.emit({ fromMs: 1000, steps: 800 });
    native.onSteps.emit({ fromMs: 9000, steps: 12 });
    expect(onSteps.mock.calls).toEqual([[12]]);
    expect(native.startUpdates.mock.calls).toEqual([[1000], [9000]]);
    expect(native.stopUpdates).toHaveBeenCalledTimes(1);
  });
});
