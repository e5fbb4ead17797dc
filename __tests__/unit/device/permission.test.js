import { check, requestMultiple } from 'react-native-permissions';

import { createPermission } from '../../../src/device/permission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const permission = createPermission(['fine', 'coarse']);

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the checked status %s to %s', async (status, expected) => {
  check.mockResolvedValueOnce(status);

  expect(await permission.getPermission()).toBe(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('maps the answer %s for the first permission to %s', async (status, expected) => {
  requestMultiple.mockResolvedValueOnce({ fine: status, coarse: 'granted' });

  expect(await permission.requestPermission()).toBe(expected);
});
