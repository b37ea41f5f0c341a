import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import { iosDevice, serverUrl } from './src/device/ios';
import { httpApi } from './src/lib/httpApi';
import { socketChannel } from './src/lib/socketChannel';

// Built here, not at first render: a background wake runs this file and shows no screen.
const App = createApp({
  device: iosDevice(),
  serverUrl,
  api: httpApi(serverUrl),
  openChannel: socketChannel(serverUrl),
});

AppRegistry.registerComponent(name, () => App);
