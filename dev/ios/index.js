import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { v4 as randomId } from 'uuid';
import { createApp } from '../../mobile/App';
import { name } from '../../mobile/app.json';
import { iosDependencies } from '../../mobile/src/config/iosDependencies';
import { localPushReceiver } from '../push/receiver';
import { askForTestLogin } from './testLogin';

const real = iosDependencies();
const apple = { ...real.device.apple, request: () => askForTestLogin(real.api) };

const App = createApp({
  ...real,
  device: { ...real.device, apple },
  push: localPushReceiver(real.api, randomId()),
});

AppRegistry.registerComponent(name, () => App);
