import { check, openSettings, requestMultiple, RESULTS } from 'react-native-permissions';

// The library's DENIED means that the permission can still be requested.
const STATUSES = { [RESULTS.GRANTED]: 'granted', [RESULTS.DENIED]: 'undetermined' };

/** Requests all of `permissions` in one dialog. The first one decides the status. */
export const createPermission = (permissions) => ({
  getPermission: async () => STATUSES[await check(permissions[0])] ?? 'denied',
  requestPermission: async () => {
    const results = await requestMultiple(permissions);
    return results[permissions[0]] === RESULTS.GRANTED ? 'granted' : 'denied';
  },
  openSettings: () => openSettings('application'),
});
