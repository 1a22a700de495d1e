import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { setLanguagePreference } from '@/lib/settings/language-store';
import { CATALOG } from '@/tests/support/fixtures/catalog';
import { buildOwnProfile } from '@/tests/support/fixtures/profiles';
import { fillField, pressButton, pressControl } from '@/tests/support/interactions';
import { mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, renderSignedOutApp, setOnline } from '@/tests/support/render-app';

beforeEach(() => setLanguagePreference('device'));

async function chooseFrench() {
  await pressButton(/^Language/);
  await pressControl('radio', 'Français');
  await screen.findByRole('heading', { name: 'Réglages' });
}

test('language change refetches server text', async () => {
  const onCatalogRequest = mockRoute('get', '/catalog', CATALOG);
  await renderApp('/settings');

  await chooseFrench();

  await waitFor(() => expect(onCatalogRequest).toHaveBeenCalledTimes(2));
});

test('language chosen offline reaches the account after reconnection', async () => {
  const onRequest = mockRoute('put', '/users/me/language');
  await renderApp('/settings');
  await screen.findByRole('heading', { name: 'Settings' });
  setOnline(false);
  await chooseFrench();

  setOnline(true);

  await waitFor(() =>
    expect(onRequest).toHaveBeenCalledWith({ body: { language: 'fr' }, query: {} }),
  );
});

test('stored language applies to the first screen', async () => {
  await AsyncStorage.setItem('language', JSON.stringify({ state: { preference: 'fr' } }));

  await renderSignedOutApp();

  expect(await screen.findByRole('heading')).toHaveTextContent(/^Trouvez le job/);
});

test('email change shows the new address as unverified', async () => {
  mockRoute('put', '/users/me/email');
  await renderApp('/settings');
  await pressButton(/^Email/);
  await fillField('New email', 'new@example.org');
  await fillField('Current password', 'long enough');
  const changes = { email: 'new@example.org', is_email_verified: false };
  mockRoute('get', '/users/me', buildOwnProfile(changes));

  await pressButton('Save');

  expect(await screen.findByText('new@example.org · Not verified')).toBeOnTheScreen();
});

test('phone change sends only the phone', async () => {
  const onRequest = mockRoute('patch', '/users/me', buildOwnProfile());
  await renderApp('/settings');
  await pressButton(/^Phone/);
  await fillField('Phone number', '06 39 98 00 00');

  await pressButton('Save');

  await screen.findByText('Phone number updated');
  expect(onRequest).toHaveBeenCalledWith({ body: { phone: '06 39 98 00 00' }, query: {} });
});

test('wrong current password shows under its field and keeps the input', async () => {
  mockRefusal('put', '/users/me/password', 422, { fields: { current_password: 'Wrong.' } });
  await renderApp('/settings');
  await pressButton('Password');
  await fillField('Current password', 'forgotten');
  await fillField('New password', 'a new password');

  await pressButton('Save');

  expect(await screen.findByText('Wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('verification sheet says when no code could be sent', async () => {
  mockRoute('get', '/users/me', buildOwnProfile({ is_email_verified: false }));
  mockRefusal('post', '/users/me/email/code', 429);
  await renderApp('/settings');

  await pressButton('Verify');

  expect(await screen.findByText(/^We couldn't send a new code/)).toBeOnTheScreen();
});
