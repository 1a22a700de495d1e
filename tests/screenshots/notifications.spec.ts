import { API_URL } from '@/playwright.config';
import { callApi, createShoot, createUser } from '@/tests/e2e/support/api';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { createApplication, createPosition } from '@/tests/e2e/support/positions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  signInSeedUser,
  test,
  UNMATCHED_TRADE,
} from '@/tests/screenshots/support';

test('notifications', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/notifications');
  await page.getByRole('button', { name: t('notifications.markAllRead') }).waitFor();
  await captureScreen(page, 'notifications/list');
  await page.context().setOffline(true);
  await clickButton(page, t('notifications.markAllRead'));
  await findText(page, t('common.errors.offline')).waitFor();
  await captureScreen(page, 'notifications/list-offline');
});

test('notifications without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), 'about:blank');
  await captureQueryStates(page, 'notifications/list', `${API_URL}/notifications`, async () => {
    await page.goto('/notifications');
    await page.getByRole('heading', { name: t('notifications.title') }).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('notifications.emptyTitle')).waitFor();
  await captureScreen(page, 'notifications/list-empty');
});

test('notification with the longest values', async ({ openApp, t }) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const shoot = await createShoot(owner, { title: buildLongText(80) });
  const position = await createPosition(owner, shoot, {
    title: buildLongText(80),
    trade: UNMATCHED_TRADE,
  });
  const application = await createApplication(applicant, position);
  await callApi(owner, 'POST', `/applications/${application.id}/accept`);
  const page = await openApp(applicant, '/notifications');
  await findText(page, t('notifications.today')).waitFor();
  await captureScreen(page, 'notifications/list-longest');
});

test('notification preferences', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/settings/notifications');
  await findText(page, t('notifications.prefs.mail.title')).waitFor();
  await captureScreen(page, 'notifications/prefs');
});
