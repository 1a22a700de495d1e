import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { fillField, pressButton } from '@/tests/support/interactions';
import { mockRefusal } from '@/tests/support/mock-server';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiBaseUrl: 'http://localhost' } } }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test('production entry starts with the device adapters and reaches the configured API', async () => {
  mockRefusal('post', '/auth/login', 401, { message: 'Wrong email or password.' });
  jest.requireActual('@/index');
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
  await renderAsync(<RootComponent />);

  await fillField('Email', 'maelle@example.com');
  await fillField('Password', 'wrong password');
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
});
