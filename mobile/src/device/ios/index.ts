import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, NativeModules } from 'react-native';
import Contacts from 'react-native-contacts';
import Geolocation from 'react-native-geolocation-service';
import * as Keychain from 'react-native-keychain';
import { getTimeZone, usesMetricSystem } from 'react-native-localize';
import * as Maps from 'react-native-maps';
import Share from 'react-native-share';
import NativeHealth from '../../../specs/NativeAmblekinHealth';
import NativeLocation from '../../../specs/NativeAmblekinLocation';
import NativePedometer from '../../../specs/NativeAmblekinPedometer';
import NativeShell from '../../../specs/NativeAmblekinShell';
import NativeWatch from '../../../specs/NativeAmblekinWatch';
import type { Device } from '..';
import { iosAddressBook } from './contacts';
import { iosHealth, iosWorkouts, type HealthKitModule } from './health';
import { iosKeychain } from './keychain';
import { iosLocation } from './location';
import { iosMap } from './map';
import { iosNetwork } from './network';
import { iosNotifier } from './notifier';
import { iosPedometer } from './pedometer';
import { iosSharing } from './sharing';
import { iosShell } from './shell';
import { iosSignIn } from './signIn';
import { iosWatch } from './watch';

export const serverUrl = NativeShell.serverUrl();

export const iosDevice = (): Device => ({
  clock: Date,
  sensorClock: Date,
  region: { timeZone: getTimeZone, usesMetric: usesMetricSystem },
  shell: iosShell(AppState, Linking, NativeShell),
  network: iosNetwork(NetInfo),
  storage: createAsyncStorage('amblekin'),
  keychain: iosKeychain(Keychain),
  apple: iosSignIn({ appleAuth, AppleButton }),
  // react-native-health's own export is empty under the New Architecture.
  health: iosHealth(NativeModules.AppleHealthKit as HealthKitModule, NativeHealth),
  workouts: iosWorkouts(NativeHealth),
  pedometer: iosPedometer(NativePedometer),
  location: iosLocation(Geolocation, NativeLocation),
  sharing: iosSharing(Share, Clipboard),
  addressBook: iosAddressBook(Contacts),
  notifier: iosNotifier(notifee),
  watch: iosWatch(NativeWatch),
  MapView: iosMap(Maps),
});
