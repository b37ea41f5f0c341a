import { signal } from '../../dev/browser/handset/signal';

/** A phone in memory. Tests change `state` and fire `signals`; the app is handed `device`. */
export function fakeDevice() {
  const state = {
    timeZone: 'Europe/London',
    appleUser: 'Ada',
    inFront: true,
    /** Health and the keychain cannot be read. */
    locked: false,
    storageFull: false,
    access: { health: 'granted', motion: 'granted', location: 'granted', notifications: 'granted' },
    healthDays: {},
    stepsBetween: (_fromMs, _toMs) => 0,
    disk: new Map(),
    token: null,
    workouts: new Map(),
    banners: [],
    shared: [],
    watchContext: null,
    /** Walk id to `{ owner, json }`. */
    watchInbox: new Map(),
  };
  const signals = {
    front: signal(),
    network: signal(),
    wake: signal(),
    link: signal(),
    tap: signal(),
    steps: signal(),
    fix: signal(),
    watchProgress: signal(),
    watchWalk: signal(),
  };

  const unless =
    (trouble, work) =>
    async (...given) => {
      if (state[trouble]) throw new Error(trouble);
      return work(...given);
    };
  const permission = name => ({
    access: async () => state.access[name],
    requestAccess: async () => state.access[name],
  });
  const share = async (...given) => void state.shared.push(given);
  const clock = { now: () => Date.now() };

  const device = {
    clock,
    sensorClock: clock,
    region: { timeZone: () => state.timeZone, usesMetric: () => true },
    shell: {
      isInFront: () => state.inFront,
      onFrontChange: signals.front.listen,
      onLink: signals.link.listen,
      openUrl: share,
      openSettings: share,
    },
    network: { onChange: signals.network.listen },
    storage: {
      getItem: async key => state.disk.get(key) ?? null,
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, state.disk.get(key) ?? null])),
      getAllKeys: async () => [...state.disk.keys()],
      setItem: unless('storageFull', (key, value) => void state.disk.set(key, value)),
      setMany: unless('storageFull', entries =>
        Object.entries(entries).forEach(entry => state.disk.set(...entry)),
      ),
      removeMany: async keys => keys.forEach(key => state.disk.delete(key)),
    },
    keychain: {
      read: unless('locked', () => state.token),
      write: unless('locked', token => void (state.token = token)),
      clear: unless('locked', () => void (state.token = null)),
    },
    apple: {
      request: async () => ({
        identityToken: state.appleUser,
        nonce: 'nonce',
        authorizationCode: null,
        givenName: null,
      }),
      Button: () => null,
    },
    health: {
      wasAsked: async () => state.access.health !== 'unasked',
      requestAccess: async () => void (state.access.health = 'granted'),
      readDay: unless('locked', date => ({ steps: 0, distanceM: 0, ...state.healthDays[date] })),
      stepsBetween: unless('locked', (...span) => state.stepsBetween(...span)),
      onWake: signals.wake.listen,
    },
    workouts: {
      async save(workout) {
        const saved = state.access.health === 'granted';
        if (saved) state.workouts.set(workout.walkId, workout);
        return {
          workoutSaved: saved,
          distanceSaved: saved,
          routeSaved: saved && workout.route.length > 0,
        };
      },
      remove: async walkId => void state.workouts.delete(walkId),
    },
    pedometer: {
      ...permission('motion'),
      watch: (_fromMs, onSteps) => signals.steps.listen(onSteps),
      stepsBetween: async (...span) => state.stepsBetween(...span),
    },
    location: {
      ...permission('location'),
      watch: signals.fix.listen,
      currentFix: async () => null,
    },
    sharing: { shareLink: share, sharePicture: share, shareJson: share, copy: share },
    addressBook: { emails: async () => [] },
    notifier: {
      ...permission('notifications'),
      show: async banner => void state.banners.push(banner),
      onTap: signals.tap.listen,
      clearAll: async () => void state.banners.splice(0),
    },
    watch: {
      shareContext: json => void (state.watchContext = JSON.parse(json)),
      onProgress: signals.watchProgress.listen,
      onWalkArrived: signals.watchWalk.listen,
      waitingWalkIds: async owner =>
        [...state.watchInbox].filter(([, walk]) => walk.owner === owner).map(([id]) => id),
      readWalk: async (_owner, id) => state.watchInbox.get(id).json,
      eraseWalks: async owner =>
        state.watchInbox.forEach((walk, id) => walk.owner === owner && state.watchInbox.delete(id)),
      removeWalk: async (_owner, id) => void state.watchInbox.delete(id),
    },
    MapView: () => null,
  };
  return { state, signals, device };
}
