import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { endSession, useSessionStore } from '@/lib/session/session-store';
import '@/tests/support/console-filter';
import { failPendingRequests, mockServer } from '@/tests/support/mock-server';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => act(notify));
// Cache expiry timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeAll(() => mockServer.listen());

afterEach(async () => {
  jest.useRealTimers();
  cleanup();
  await act(async () => failPendingRequests());
  endSession();
  useSessionStore.setState(useSessionStore.getInitialState());
  onlineManager.setOnline(true);
  mockServer.resetHandlers();
  await AsyncStorage.clear();
});

afterAll(() => mockServer.close());
