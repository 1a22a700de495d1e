import { callApi, createUser } from '@/tests/e2e/support/api';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import { buildLongText, captureScreen, test } from '@/tests/screenshots/support';

test('blocked users', async ({ openApp, t }) => {
  const user = await createUser();
  for (const name of [buildLongText(60), 'Max Durand', 'Studio Mirage']) {
    const blockedUser = await createUser({ display_name: name });
    await callApi(user, 'PUT', `/users/${blockedUser.id}/block`);
  }
  const page = await openApp(user, '/settings');
  await clickButton(page, t('moderation.blockedUsers.title'));
  await findText(page, 'Max Durand').waitFor();
  await captureScreen(page, 'moderation/blocked-users');
  await clickButton(page, t('moderation.unblock.actionFor', { name: 'Max Durand' }));
  await captureScreen(page, 'moderation/unblock');
});

test('blocked users without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/settings');
  await captureQueryStates(page, 'moderation/blocked-users', '**/users/me/blocks', () =>
    clickButton(page, t('moderation.blockedUsers.title')),
  );
  await clickButton(page, t('common.retry'));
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
