import { callApi, createUser } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText } from '@/tests/e2e/support/interactions';
import { buildLongText, captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

function clickRow(page, title: string) {
  return clickButton(page, new RegExp(`^${title}`));
}

test('settings', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/settings');
  await findText(page, t('settings.editProfile')).waitFor();
  await captureScreen(page, 'settings/top');
  await clickRow(page, t('settings.language.title'));
  await page.getByRole('radio').last().hover();
  await captureScreen(page, 'settings/language-sheet');
  await clickButton(page, t('common.close'));
  await findText(page, /^Crewlight \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/bottom');
  await clickButton(page, t('auth.signOut'));
  await captureScreen(page, 'settings/sign-out');
});

test('policies', async ({ openApp, t }) => {
  const page = await openApp(null);
  await clickButton(page, t('auth.register'));
  for (const policy of ['rules', 'privacy']) {
    await clickButton(page, t(`settings.${policy}.title`));
    await captureScreen(page, `settings/${policy}`);
    await clickButton(page, t('common.back'));
  }
});

test('account forms', async ({ openApp, t }) => {
  const page = await openApp(await createUser({ phone: '0639981234' }), '/settings');
  for (const [name, titleKey] of [
    ['email-change', 'auth.email'],
    ['phone-change', 'accounts.phoneChange.title'],
    ['password-change', 'auth.password'],
  ]) {
    await clickRow(page, t(titleKey));
    await captureScreen(page, `accounts/${name}`);
    await clickButton(page, t('common.close'));
  }
  await clickRow(page, t('accounts.deletion.title'));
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

test('blocked users', async ({ openApp, t }) => {
  const user = await createUser();
  for (const name of [buildLongText(60), 'Max Durand', 'Studio Mirage']) {
    const blockedUser = await createUser({ display_name: name });
    await callApi(user, 'PUT', `/users/${blockedUser.id}/block`);
  }
  const page = await openApp(user, '/settings');
  await clickRow(page, t('moderation.blockedUsers.title'));
  await findText(page, 'Max Durand').waitFor();
  await captureScreen(page, 'moderation/blocked-users');
  await clickButton(page, t('moderation.unblock.actionFor', { name: 'Max Durand' }));
  await captureScreen(page, 'moderation/unblock');
});

test('blocked users without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/settings');
  await clickRow(page, t('moderation.blockedUsers.title'));
  await findText(page, t('moderation.blockedUsers.emptyTitle')).waitFor();
  await captureScreen(page, 'moderation/blocked-users-empty');
});

test('report and block', async ({ openApp, t }) => {
  const reportedUser = await createUser({ display_name: 'Max Durand' });
  const page = await openApp(await createUser(), `/profile/${reportedUser.id}`);
  await clickButton(page, t('profiles.menu.label'));
  await clickButton(page, t('profiles.menu.report'));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'moderation/report-sheet');
  await clickButton(page, t('moderation.report.submit'));
  await findText(page, t('moderation.report.done')).waitFor();
  await clickButton(page, t('profiles.menu.label'));
  await clickButton(page, t('profiles.menu.block'));
  await captureScreen(page, 'moderation/block');
});
