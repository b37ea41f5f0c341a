import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Access } from '../../../mobile/src/device/access';
import type { LocationAccess } from '../../../mobile/src/device/location';
import type { Banner } from '../../../mobile/src/device/notifier';
import type { Workout } from '../../../mobile/src/device/workouts';
import { testEmailOf } from '../../testLogins';

export const phoneName = new URLSearchParams(location.search).get('phone') ?? 'left';

/** A store that outlives the app, as the phone's own state does. */
export const keptStore = <State>(name: string, initial: State) =>
  createStore<State>()(persist(() => initial, { name: `${phoneName}/${name}` }));

export interface Hardware {
  health: Access | 'noRoutes';
  motion: Access;
  location: LocationAccess | 'noSignal';
  contacts: Access;
  notifications: Access;
  airplane: boolean;
  /** Health and the keychain cannot be read, and the app is not in front. */
  locked: boolean;
  storageFull: boolean;
  token: string | null;
  pushToken: string;
  /** Null until the phone first runs, when it gets a believable week. */
  healthDays: Record<string, { steps: number; distanceM: number }> | null;
  workouts: (Omit<Workout, 'route'> & { routePoints: number })[];
  emails: string[];
  banners: Banner[];
  shared: { kind: 'link' | 'picture' | 'file' | 'copied'; text: string }[];
}

export type Permission = 'health' | 'motion' | 'location' | 'contacts' | 'notifications';

export const hardware = keptStore<Hardware>('hardware', {
  health: 'unasked',
  motion: 'unasked',
  location: 'unasked',
  contacts: 'unasked',
  notifications: 'unasked',
  airplane: false,
  locked: false,
  storageFull: false,
  token: null,
  pushToken: crypto.randomUUID(),
  healthDays: null,
  workouts: [],
  emails: ['Ingrid', 'Wen', 'Noor', 'Aunt Bea'].map(testEmailOf),
  banners: [],
  shared: [],
});

/** Calls back when one switch is thrown. */
export const onSwitch = (name: 'airplane' | 'locked', listener: (on: boolean) => void) =>
  hardware.subscribe((now, before) => now[name] !== before[name] && listener(now[name]));

export function whenUnlocked<Value>(read: () => Value): Promise<Value> {
  return hardware.getState().locked
    ? Promise.reject(new Error('The phone is locked'))
    : Promise.resolve(read());
}
