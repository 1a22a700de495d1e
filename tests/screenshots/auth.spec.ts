import { createAccount } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText, openField } from '@/tests/e2e/support/interactions';
import { captureScreen, test } from '@/tests/screenshots/support';

test('welcome and registration', async ({ openApp, t }) => {
  const page = await openApp(null);
  await fillField(page, t('auth.email'), 'maelle@example.com');
  await captureScreen(page, 'auth/welcome');
  await clickButton(page, t('auth.register'));
  await clickButton(page, t('auth.submitRegistration'));
  await captureScreen(page, 'auth/registration-errors');
  await page.goto('/invite/pending');
  await findText(page, t('auth.pendingInvite')).waitFor();
  await captureScreen(page, 'auth/welcome-invite');
});

test('profile setup', async ({ openApp, t }) => {
  const page = await openApp(await createAccount());
  await findText(page, t('profiles.setup.title')).waitFor();
  await captureScreen(page, 'auth/profile-setup');
  await openField(page, t('profiles.fields.trades'));
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'auth/trade-sheet');

  await page.getByRole('searchbox').fill('astronaut');
  await captureScreen(page, 'auth/trade-sheet-no-match');
});
