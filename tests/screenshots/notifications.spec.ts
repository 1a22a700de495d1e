import { createUser } from '@/tests/e2e/support/api';
import { findText } from '@/tests/e2e/support/interactions';
import { captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

for (const [name, path, textKey] of [
  ['list', '/notifications', 'notifications.markAllRead'],
  ['prefs', '/settings/notifications', 'notifications.prefs.mail.title'],
  ['match-prefs', '/settings/matching', 'matching.active'],
]) {
  test(name, async ({ openApp, t }) => {
    const page = await openApp(await signInSeedUser('maelle'), path);
    await findText(page, t(textKey)).waitFor();
    await captureScreen(page, `notifications/${name}`);
  });
}

test('empty list', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/notifications');
  await findText(page, t('notifications.emptyTitle')).waitFor();
  await captureScreen(page, 'notifications/list-empty');
});
