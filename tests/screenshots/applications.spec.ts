import { createUser } from '@/tests/e2e/support/api';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import { captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

const LIST_PATH = '/my-shoots?section=applications';

test('my applications', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), LIST_PATH);
  await findText(page, t('applications.mine.overlap', { title: 'Low Tide' })).waitFor();
  await captureScreen(page, 'applications/list');
  await clickButton(
    page,
    t('applications.withdraw.label', { position: 'Gaffer', shoot: 'Granite' }),
  );
  await captureScreen(page, 'applications/withdraw');
  await clickButton(page, t('common.cancel'));
  await page.mouse.wheel(0, 5000);
  await findText(page, t('applications.states.closed')).waitFor();
  await captureScreen(page, 'applications/list-answered');
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'applications/list-offline');
});

test('my applications without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/my-shoots');
  await captureQueryStates(page, 'applications/list', '**/applications', () =>
    page.getByRole('radio', { name: t('shoots.list.applications') }).click(),
  );
  await clickButton(page, t('common.retry'));
  await findText(page, t('applications.mine.emptyTitle')).waitFor();
  await captureScreen(page, 'applications/list-empty');
});
