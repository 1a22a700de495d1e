import { API_URL } from '@/playwright.config';
import { createUser } from '@/tests/e2e/support/api';
import { findText } from '@/tests/e2e/support/interactions';
import { causeRenderError } from '@/tests/e2e/support/render-error';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import { captureScreen, test } from '@/tests/screenshots/support';

test('first start without a response', async ({ openApp }) => {
  const page = await openApp(await createUser(), 'about:blank');
  await captureQueryStates(page, 'app/start', `${API_URL}/users/me`, async () => {
    await page.goto('/');
    await page.getByRole('progressbar').waitFor();
  });
});

test('screen that was never loaded, offline', async ({ openApp, t }) => {
  const page = await openApp(await createUser());
  const networkTab = page.getByRole('tab', { name: t('common.tabs.Network') });
  await networkTab.waitFor();
  await page.context().setOffline(true);
  await networkTab.click();
  await findText(page, t('common.offline.emptyTitle')).last().waitFor();
  await captureScreen(page, 'app/offline-uncached');
});

test('denied permissions', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/profile');
  await page.evaluate(() => localStorage.setItem('deny-permissions', 'true'));
  await findText(page, t('profiles.prompts.gallery.title')).click();
  await findText(page, t('common.photoAccess.title')).waitFor();
  await captureScreen(page, 'app/photos-denied');

  await page.goto('/settings/notifications');
  await findText(page, t('notifications.prefs.permissionDenied')).waitFor();
  await captureScreen(page, 'app/notifications-denied');
});

test('render error', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), 'about:blank');
  await causeRenderError(page);
  await findText(page, t('common.crash.title')).waitFor();
  await captureScreen(page, 'app/crash');
});
