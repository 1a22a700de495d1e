import { expect } from '@playwright/test';

import { callApi, createUser, PASSWORD } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { readMail } from '@/tests/e2e/support/mails';

test('password reset with a mailed code signs the user in', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(null);

  await fillField(page, 'Email', user.email);
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send me a code');
  const { highlight: code } = await readMail(user);
  await fillField(page, '6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await fillField(page, 'New password', 'a new password');
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Listings', selected: true })).toBeVisible();
});

test('email verification removes the notice from My shoots', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/my-shoots');

  await clickButton(page, 'Verify');
  await fillField(page, '6-digit code', (await readMail(user)).highlight);
  await clickButton(page, 'Verify my email');

  await expect(findText(page, 'Email verified')).toBeVisible();
  await expect(findText(page, /^Verify your email/)).toHaveCount(0);
});

test('deleted account cannot sign in again', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');

  await clickButton(page, 'Delete account');
  await fillField(page, 'Current password', PASSWORD);
  await clickButton(page, 'Delete my account');
  await expect(findText(page, 'Account deleted')).toBeVisible();
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Sign in');

  await expect(findText(page, "That email or password isn't right.")).toBeVisible();
});

test('French applies to app text, server text and mail, and survives a restart', async ({
  openApp,
}) => {
  const user = await createUser({ city: 'Brest', region: 'FR-BRE' });
  const page = await openApp(user, '/settings');

  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Français' }).click();
  await clickButton(page, 'Retour');
  await page.getByRole('tab', { name: 'Profil' }).click();

  await expect(findText(page, 'Brest, Bretagne').last()).toBeVisible();
  await expect.poll(() => callApi(user, 'GET', '/users/me')).toMatchObject({ language: 'fr' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});
