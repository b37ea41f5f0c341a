import type { AddressBook } from './contacts';
import type { HealthStore } from './health';
import type { Locator } from './location';
import type { JourneyMapView } from './map';
import type { Notifier } from './notifier';
import type { Pedometer } from './pedometer';
import type { Sharing } from './sharing';
import type { AppleSignIn } from './signIn';
import type { KeyValueStore, TokenKeychain } from './storage';
import type { AppShell, DeviceClock, Network, Region } from './system';
import type { WatchLink } from './watch';
import type { Workouts } from './workouts';

/** Everything the app asks of the phone. */
export interface Device {
  clock: DeviceClock;
  /** The clock that stamps fixes and pedometer readings. A walk is timed by it. */
  sensorClock: DeviceClock;
  region: Region;
  shell: AppShell;
  network: Network;
  storage: KeyValueStore;
  keychain: TokenKeychain;
  apple: AppleSignIn;
  health: HealthStore;
  workouts: Workouts;
  pedometer: Pedometer;
  location: Locator;
  sharing: Sharing;
  addressBook: AddressBook;
  notifier: Notifier;
  watch: WatchLink;
  MapView: JourneyMapView;
}
