import * as Keychain from 'react-native-keychain';

import { tokenStore } from '../../../src/device/tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ storage: 'keychain' })),
  resetGenericPassword: jest.fn(async () => true),
}));

test('returns the stored token', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce({ username: 'token', password: 'jwt' });

  expect(await tokenStore.getToken()).toBe('jwt');
});

test('returns null when the keychain is empty', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce(false);

  expect(await tokenStore.getToken()).toBeNull();
});

test('returns null when the keychain read throws', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Could not decrypt data'));

  expect(await tokenStore.getToken()).toBeNull();
});

test('stores the token for this device only', async () => {
  await tokenStore.setToken('jwt');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'jwt', {
    service: 'vn.goctom.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain reports that it stored nothing', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.setToken('jwt')).rejects.toMatchObject({ code: 'storage_failed' });
});

test('deletes the token from the service that stored it', async () => {
  await tokenStore.deleteToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'vn.goctom.app.session' });
});
