import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const collectReports = (...states) => {
  const reports = [];
  createNetwork('https://api.test').subscribe((isOnline) => reports.push(isOnline));
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return reports;
};

test('probes the health endpoint of the API instead of the default host', () => {
  createNetwork('https://api.test');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [503, true],
  [511, false],
])('a probe status of %i gives reachable = %s', async (status, expected) => {
  createNetwork('https://api.test');

  expect(await NetInfo.configure.mock.lastCall[0].reachabilityTest({ status })).toBe(expected);
});

test('reports online while the first probe is pending', () => {
  expect(collectReports({ isConnected: true, isInternetReachable: null })).toEqual([true]);
});

test('reports offline on a network that cannot reach the API', () => {
  expect(collectReports({ isConnected: true, isInternetReachable: false })).toEqual([false]);
});

test('reports only changes', () => {
  const online = { isConnected: true, isInternetReachable: true };
  const offline = { isConnected: false, isInternetReachable: false };

  expect(collectReports(online, online, offline, offline, online)).toEqual([true, false, true]);
});
