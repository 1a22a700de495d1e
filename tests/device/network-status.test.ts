import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkStatus } from '@/lib/device/network-status';

const onChange = jest.fn();

beforeEach(() => {
  createNetworkStatus('http://localhost').subscribe(onChange);
});

test.each([
  [true, true, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s is online: %s', (isConnected, isInternetReachable, expected) => {
  jest.mocked(addEventListener).mock.lastCall[0]({ isConnected, isInternetReachable });

  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test('probe goes to the API', () => {
  expect(jest.mocked(configure).mock.lastCall[0].reachabilityUrl).toBe('http://localhost/health');
});

test('any probe response reports online', async () => {
  await jest.mocked(configure).mock.lastCall[0].reachabilityTest({ status: 503 });

  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('return to the foreground refreshes the status', () => {
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(refresh).toHaveBeenCalled();
});
