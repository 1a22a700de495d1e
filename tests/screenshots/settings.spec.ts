import { clickButton, findText } from '@/tests/e2e/support/interactions';
import {
  captureScreen,
  signInSeedUser,
  test,
  waitForSheetControl,
} from '@/tests/screenshots/support';

test('settings', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/settings');
  await findText(page, t('settings.editProfile')).waitFor();
  await captureScreen(page, 'settings/top');
  await clickButton(page, new RegExp(`^${t('settings.language.title')}`));
  await waitForSheetControl(page.getByRole('radio').last());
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

test('clearing offline documents', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/settings');
  await clickButton(page, t('offline.clear.action'));
  await captureScreen(page, 'settings/clear-offline-documents');
});
