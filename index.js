// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/device';

const device = createPhoneDevice();
const Root = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => Root);
