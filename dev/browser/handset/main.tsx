import './handset.css';
import { deviceDate, SECOND_MS } from '@amblekin/core/rules/days';
import { AppRegistry, TextInput } from 'react-native';
import { createApp } from '../../../mobile/App';
import { httpApi } from '../../../mobile/src/lib/httpApi';
import { socketChannel } from '../../../mobile/src/lib/socketChannel';
import { localPushReceiver } from '../../push/receiver';
import { sampleWeek } from '../../sample/days';
import { groundedApi, groundedChannel } from './airplane';
import { appleStandIn } from './apple';
import { clock } from './clock';
import { controls } from './controls';
import { hardware, phoneName } from './hardware';
import { health, workouts } from './health';
import { legs } from './legs';
import { OutlineMap } from './OutlineMap';
import { locator, pedometer } from './sensors';
import { sharing } from './sharing';
import { keychain, storage } from './storage';
import { addressBook, network, notifier, region, shell } from './system';
import { watchLink } from './watchLink';

// The bottom sheet asks for this by a newer name than react-native-web has.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

await clock.follow();
setInterval(() => void clock.follow(), 2 * SECOND_MS);

if (!hardware.getState().healthDays) {
  const week = sampleWeek(
    phoneName === 'left' ? 8200 : 6900,
    deviceDate(clock.now()),
    new Date(clock.now()).getHours(),
  );
  hardware.setState({
    healthDays: Object.fromEntries(week.map(({ date, ...day }) => [date, day])),
  });
}

const serverUrl = location.origin;
const api = groundedApi(httpApi(serverUrl));
const App = createApp({
  serverUrl,
  api,
  openChannel: groundedChannel(socketChannel(serverUrl)),
  device: {
    clock,
    sensorClock: legs.sensorClock,
    region,
    shell,
    network,
    storage,
    keychain,
    apple: appleStandIn(api),
    health,
    workouts,
    pedometer,
    location: locator,
    sharing,
    addressBook,
    notifier,
    watch: watchLink,
    MapView: OutlineMap,
  },
  push: localPushReceiver(api, hardware.getState().pushToken),
});

AppRegistry.registerComponent('Amblekin', () => App);
AppRegistry.runApplication('Amblekin', { rootTag: document.getElementById('app') });

window.handset = controls;
window.frameElement?.dispatchEvent(new Event('handset'));
