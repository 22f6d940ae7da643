import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('reachability is tested against the server', () => {
  createNetwork('https://ascent.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://ascent.test/health');
});

test.each([
  [
    { isConnected: null, isInternetReachable: null, details: null },
    { isOnline: true, isMetered: false },
  ],
  [
    { isConnected: false, isInternetReachable: false, details: null },
    { isOnline: false, isMetered: false },
  ],
  [
    { isConnected: true, isInternetReachable: false, details: {} },
    { isOnline: false, isMetered: false },
  ],
  [
    { isConnected: true, isInternetReachable: true, details: { isConnectionExpensive: true } },
    { isOnline: true, isMetered: true },
  ],
])('the NetInfo state %j becomes %j', (state, expected) => {
  const listener = jest.fn();
  createNetwork('https://ascent.test').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
