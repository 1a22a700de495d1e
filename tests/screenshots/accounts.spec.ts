import { createUser } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { buildLongText, captureScreen, test } from '@/tests/screenshots/support';

test('account forms', async ({ openApp, t }) => {
  const page = await openApp(await createUser({ phone: '0639981234' }), '/settings');
  for (const [name, titleKey] of [
    ['email-change', 'auth.email'],
    ['phone-change', 'accounts.phoneChange.title'],
    ['password-change', 'auth.password'],
  ]) {
    await clickButton(page, new RegExp(`^${t(titleKey)}`));
    await captureScreen(page, `accounts/${name}`);
    await clickButton(page, t('common.close'));
  }
  await clickButton(page, new RegExp(`^${t('accounts.deletion.title')}`));
  await captureScreen(page, 'accounts/deletion');
  await fillField(page, t('accounts.currentPassword'), 'wrong password');
  await clickButton(page, t('accounts.deletion.submit'));
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'accounts/deletion-error');
});

test('email verification', async ({ openApp, t }) => {
  const user = await createUser({ display_name: buildLongText(60) });
  const page = await openApp(user, '/settings');
  await findText(page, t('accounts.verification.reason')).waitFor();
  await captureScreen(page, 'accounts/verification-notice');
  await clickButton(page, t('accounts.verification.start'));
  await findText(page, t('accounts.verification.sent', user)).waitFor();
  await fillField(page, t('accounts.code.label'), '482913');
  await page.getByRole('button', { name: t('accounts.code.resend') }).hover();
  await captureScreen(page, 'accounts/verification-sheet');
});

test('password reset', async ({ openApp, t }) => {
  const page = await openApp(null);
  await fillField(page, t('auth.email'), 'camille@example.org');
  await clickButton(page, t('auth.forgotPassword'));
  await captureScreen(page, 'accounts/reset-email');
  await clickButton(page, t('accounts.reset.sendCode'));
  await fillField(page, t('accounts.code.label'), '482913');
  await fillField(page, t('accounts.newPassword'), 'a new password');
  await captureScreen(page, 'accounts/reset-code');
  await clickButton(page, t('accounts.reset.submit'));
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'accounts/reset-error');
});
