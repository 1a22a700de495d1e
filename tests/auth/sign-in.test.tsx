import { fireEvent, screen } from '@testing-library/react-native';

import { TOKENS } from '@/tests/support/fixtures/auth';
import { buildShoot } from '@/tests/support/fixtures/shoots';
import { fillField, pressButton } from '@/tests/support/interactions';
import { mockRefusal, mockRoute } from '@/tests/support/mock-server';
import { renderApp, renderSignedOutApp } from '@/tests/support/render-app';

/** Resolves to the element with `expectedText`, which the response brings on screen. */
async function submitCredentials(expectedText: string, buttonLabel = 'Sign in') {
  await fillField('Email', 'maelle@example.org');
  await fillField('Password', 'long enough');
  // Synchronous, so that the account's cache is restored while findByText waits.
  fireEvent.press(screen.getByRole('button', { name: buttonLabel }));
  return screen.findByText(expectedText);
}

test('sign-in writes the tokens to secure storage', async () => {
  mockRoute('post', '/auth/login', TOKENS);
  const services = await renderSignedOutApp();

  await submitCredentials('My shoots');

  expect(services.tokenStorage.writeTokens).toHaveBeenCalledWith(JSON.stringify(TOKENS));
});

test('refused sign-in shows the field error and keeps the input', async () => {
  mockRefusal('post', '/auth/login', 401, { fields: { password: 'Wrong password.' } });
  await renderSignedOutApp();

  const fieldError = await submitCredentials('Wrong password.');

  expect(fieldError).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maelle@example.org');
});

test('link opened while signed out is followed after a restart and sign-in', async () => {
  mockRoute('post', '/auth/login', TOKENS);
  mockRoute('get', '/shoots/shoot-1', buildShoot());
  await renderSignedOutApp('/shoot/shoot-1');
  await screen.unmountAsync();
  await renderSignedOutApp();

  const shootTitle = await submitCredentials('The Last Keeper');

  expect(shootTitle).toBeOnTheScreen();
});

test('registration leads to Profile setup', async () => {
  mockRoute('post', '/auth/register', TOKENS);
  mockRefusal('get', '/users/me', 403, { code: 'profile_required' });
  await renderSignedOutApp();

  await pressButton('Create an account');
  const heading = await submitCredentials('Set up your profile', 'Create my account');

  expect(heading).toBeOnTheScreen();
});

test('registration starts with the email typed on Welcome', async () => {
  await renderSignedOutApp();
  await fillField('Email', 'maelle@example.org');

  await pressButton('Create an account');

  await screen.findByText('Join the crew.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maelle@example.org');
});

test('refused refresh returns to Welcome', async () => {
  mockRefusal('get', '/users/me', 401);
  mockRefusal('post', '/auth/refresh', 401);

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('Welcome mentions a pending invite', async () => {
  await renderSignedOutApp('/invite/token-1');

  expect(await screen.findByText(/to open your invite/)).toBeOnTheScreen();
});
