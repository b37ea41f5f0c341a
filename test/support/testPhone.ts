import { startServices } from '../../mobile/src/services/appServices';
import { fakeDevice } from '../stand-ins/fakeDevice';
import { memoryApi } from '../stand-ins/memoryApi';

/** A socket that a test speaks for: `hear` gives the app a frame, and `sent` is what it said. */
function scriptedChannel() {
  const channel = {
    sent: [],
    handlers: null,
    hear: frame => channel.handlers.onFrame(frame),
    open(handlers) {
      channel.handlers = handlers;
      return {
        send: frame => channel.sent.push(frame),
        nudge() {},
        close: () => (channel.handlers = null),
      };
    },
  };
  return channel;
}

/** For Jest: the app's real services on a fake device and the in-memory API, under fake timers. */
export function phonePerTest() {
  const phone = {
    get account() {
      return phone.services.session.state.getState().account;
    },
    status: () => phone.services.session.state.getState().status,
    pass: (ms = 0) => jest.advanceTimersByTimeAsync(ms),

    /** Starts the app. Called again, it kills the running one first. */
    async launch(start = startServices) {
      // Clearing the timers also winds the fake clock back.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      const fresh = fakeDevice();
      Object.assign(fresh.state, phone.state);
      Object.assign(phone, fresh);
      phone.services = start({
        device: phone.device,
        api: phone.api,
        openChannel: phone.channel.open,
        serverUrl: 'https://amblekin.example',
      });
      await phone.pass();
    },

    async signIn(name = 'Ada') {
      phone.state.appleUser = name;
      await phone.services.session.signIn();
      await phone.pass();
    },

    /** Fires one of the device's signals, and lets the app deal with it. */
    async fire(name, ...values) {
      phone.signals[name].emit(...values);
      await phone.pass();
    },
  };

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
    Object.assign(phone, { state: undefined, api: memoryApi(), channel: scriptedChannel() });
    await phone.launch();
  });
  afterEach(async () => {
    // Work that is still under way would otherwise set real timers.
    await phone.pass();
    jest.clearAllTimers();
    jest.useRealTimers();
  });
  return phone;
}
