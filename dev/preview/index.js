/* global PREVIEW_API_URL, PREVIEW_FONT_FAMILIES */
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserDevice } from '../fakes/device/browserDevice';

for (const family of PREVIEW_FONT_FAMILIES) {
  document.fonts.add(new FontFace(family, `url(/${family}.ttf)`));
}

// On by default on phones only. It hides inactive tabs from the keyboard and screen readers.
enableScreens();

const device = createBrowserDevice({ apiUrl: PREVIEW_API_URL });
const PreviewApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
