import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { DeviceError, rethrowAs } from './deviceError';

const SERVICE = 'vn.goctom.app.session';

export const tokenStore = {
  /** An unreadable keychain, as after a keystore reset, counts as signed out. */
  getToken: async () => {
    const credentials = await getGenericPassword({ service: SERVICE }).catch(() => false);
    return credentials ? credentials.password : null;
  },

  setToken: async (token) => {
    const result = await setGenericPassword('token', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }).catch(rethrowAs('storage_failed'));
    if (!result) throw new DeviceError('storage_failed', 'The keychain did not store the token');
  },

  deleteToken: async () => {
    await resetGenericPassword({ service: SERVICE }).catch(rethrowAs('storage_failed'));
  },
};
