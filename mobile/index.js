import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name } from './app.json';
import { iosDependencies } from './src/config/iosDependencies';

// Built here, not at first render: a background wake runs this file and shows no screen.
const App = createApp(iosDependencies());

AppRegistry.registerComponent(name, () => App);
