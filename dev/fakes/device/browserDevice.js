import { readPosition } from '../../../src/device/position';
import { camera } from './browserCamera';
import BrowserDatePicker from './browserDatePicker';
import { gallery, photoFiles } from './browserPhotos';
import { sharing } from './browserSharing';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocalStorageMap } from './localStorageMap';

const keychain = createLocalStorageMap('keychain');

const tokenStore = {
  getToken: async () => keychain.get('token'),
  setToken: async (token) => keychain.set('token', token),
  deleteToken: async () => keychain.delete('token'),
};

const network = {
  subscribe: (listener) => {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const getPosition = () => readPosition(navigator.geolocation);

const location = {
  getPermission: async () => {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  // A browser asks for the permission only when a position is read.
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      (error) => (error.code === 'location_denied' ? 'denied' : 'granted'),
    ),
  openSettings: async () => console.info('Allow location in the site settings of the browser.'),
  getPosition,
};

/** Creates the device of the browser preview. End-to-end tests drive it with pageControls.js. */
export const createBrowserDevice = ({ apiUrl, publicUrl = apiUrl }) => ({
  settings: { apiUrl, publicUrl },
  storage: createKeyValueStorage(createLocalStorageMap('storage')),
  tokenStore,
  locale: { getLanguage: () => new Intl.Locale(navigator.language).language },
  network,
  location,
  camera,
  gallery,
  photoFiles,
  DatePicker: BrowserDatePicker,
  sharing,
});
