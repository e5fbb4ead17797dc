/* global PREVIEW_API_URL, PREVIEW_FONT_FAMILIES */
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserDevice } from '../fakes/device/browserDevice';

for (const family of PREVIEW_FONT_FAMILIES) {
  document.fonts.add(new FontFace(family, `url(/${family}.ttf)`));
}

const device = createBrowserDevice({ apiUrl: PREVIEW_API_URL });
const PreviewApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
