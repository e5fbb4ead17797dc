import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';

import { createLocation } from '../../../src/device/location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn((onSuccess) =>
    onSuccess({ coords: { latitude: 8.65, longitude: 105.01, accuracy: 12 } }),
  ),
}));

test('uses the system provider and no background updates', () => {
  createLocation();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
});

test('returns the position', async () => {
  expect(await createLocation().getPosition()).toEqual({ lat: 8.65, lng: 105.01 });
});

test('sets a 20 s timeout', async () => {
  await createLocation().getPosition();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2].timeout).toBe(20_000);
});

test.each([
  [1, 'location_denied'],
  [2, 'location_unavailable'],
  [3, 'location_timeout'],
])('maps position error %i to %s', async (code, expected) => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_, onError) => onError({ code }));

  await expect(createLocation().getPosition()).rejects.toMatchObject({ code: expected });
});

test('requests fine and coarse location together on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createLocation().requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});
