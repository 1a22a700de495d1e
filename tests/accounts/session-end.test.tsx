import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createExportKey } from '@/lib/offline/file-keys';
import { saveFile } from '@/lib/offline/saved-files';
import { TOKENS } from '@/tests/support/fixtures/auth';
import { buildOwnProfile } from '@/tests/support/fixtures/profiles';
import { buildMyShoot } from '@/tests/support/fixtures/shoots';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { buildPage, mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, setOnline } from '@/tests/support/render-app';
import { createTestServices } from '@/tests/support/test-services';

const FIRST_ACCOUNT_DATA = /The Last Keeper|Maëlle|maelle/;
const SECOND_ACCOUNT = { id: 'user-luc', display_name: 'Luc Petit', email: 'luc@example.org' };

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function revokeSession(services: ReturnType<typeof createTestServices>) {
  mockRefusal('post', '/auth/refresh', 401);
  act(() => services.createSocket.mock.results.at(-1)?.value.onclose({ code: 4401 }));
  await screen.findByRole('button', { name: 'Sign in' });
}

/** Caches a shoot of the first account, revokes its session, and signs in as the second. */
async function switchAccountByForce() {
  mockRoute('get', '/shoots', buildPage([buildMyShoot()]));
  const services = await renderApp('/my-shoots');
  await screen.findByText('The Last Keeper');
  await waitFor(async () => expect(await readStorage()).toContain('The Last Keeper'));

  await revokeSession(services);
  await fillField('Email', SECOND_ACCOUNT.email);
  await fillField('Password', 'long enough');

  // The second account's list never loads, so it cannot overwrite a leaked one.
  mockRefusal('get', '/shoots', 503);
  mockRoute('get', '/users/me', buildOwnProfile(SECOND_ACCOUNT));
  mockRoute('post', '/auth/login', { ...TOKENS, account_id: SECOND_ACCOUNT.id });
  // Synchronous, so that the second account's cache is restored while findByRole waits.
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('tab', { name: 'Listings' });
}

test('after a forced sign-out, the next account sees nothing of the first offline', async () => {
  await switchAccountByForce();

  setOnline(false);
  await pressControl('tab', 'My shoots');
  await pressControl('tab', 'Profile');

  expect(await screen.findByText('Luc Petit')).toBeOnTheScreen();
  // The inactive tabs are hidden, and must not hold the data either.
  expect(screen.queryAllByText(FIRST_ACCOUNT_DATA, { includeHiddenElements: true })).toEqual([]);
});

test('after a forced sign-out, storage keeps nothing of the first account', async () => {
  await switchAccountByForce();

  await waitFor(async () => expect(await readStorage()).toContain('Luc Petit'));
  expect(await readStorage()).not.toMatch(FIRST_ACCOUNT_DATA);
});

test('forced sign-out deletes downloaded files', async () => {
  const services = createTestServices();
  const file = {
    key: createExportKey(),
    path: '/file',
    fileName: 'Day 1.pdf',
    mime: 'application/pdf',
  };
  await renderApp('/settings', services);
  await screen.findByRole('heading', { name: 'Settings' });
  await act(() => saveFile(services, file));
  expect(services.fileStorage.listFiles()).toHaveLength(1);

  await revokeSession(services);

  expect(services.fileStorage.listFiles()).toEqual([]);
});

test('confirmed sign-out ends the server session', async () => {
  const onRequest = mockRoute('post', '/auth/logout');
  await renderApp('/settings');
  await pressButton('Sign out');

  // The Settings row has the same name, but only the confirmation's button has it as a label.
  await fireEventAsync.press(await screen.findByLabelText('Sign out'));

  await screen.findByRole('button', { name: 'Sign in' });
  const body = { refresh_token: TOKENS.refresh_token };
  await waitFor(() => expect(onRequest).toHaveBeenCalledWith({ body, query: {} }));
});

test('account deletion deletes the stored tokens', async () => {
  mockRoute('post', '/users/me/delete');
  const services = await renderApp('/settings');
  await pressButton('Delete account');
  await fillField('Current password', 'long enough');

  await pressButton('Delete my account');

  await screen.findByText('Account deleted');
  expect(services.tokenStorage.deleteTokens).toHaveBeenCalled();
});
