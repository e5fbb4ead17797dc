import Config from 'react-native-config';

import { readSettings } from '../../../src/device/settings';

jest.mock('react-native-config', () => ({}));

test('removes trailing slashes from the addresses', () => {
  Object.assign(Config, { API_URL: 'https://api.test/', PUBLIC_URL: 'https://goctom.test' });

  expect(readSettings()).toEqual({ apiUrl: 'https://api.test', publicUrl: 'https://goctom.test' });
});

test.each([undefined, 'goctom.test'])('names the setting whose value is %s', (value) => {
  Object.assign(Config, { API_URL: 'https://api.test', PUBLIC_URL: value });

  expect(readSettings).toThrow('PUBLIC_URL in .env must be an http(s) URL');
});
