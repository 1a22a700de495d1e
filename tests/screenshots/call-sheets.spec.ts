import { callApi, formatRelativeDate } from '@/tests/e2e/support/api';
import { createCalledShoot } from '@/tests/e2e/support/calls';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { updateEntry } from '@/tests/e2e/support/schedule';
import {
  buildCapturePath,
  captureScreen,
  getSeedShootId,
  signInSeedUser,
  test,
} from '@/tests/screenshots/support';

test('call sheet PDF', async ({ openApp, t }) => {
  const path = `/shoot/${getSeedShootId('last_keeper')}?tab=schedule&date=${formatRelativeDate(1)}`;
  const page = await openApp(await signInSeedUser('maelle'), path);
  await clickButton(page, t('callSheets.action'));
  const download = page.waitForEvent('download');
  await clickButton(page, t('callSheets.share'));
  await (await download).saveAs(buildCapturePath('call-sheets/day', 'pdf'));
});

test('outdated call sheet', async ({ openApp, t }) => {
  const { owner, shoot, gafferEntry } = await createCalledShoot({ title: 'Low Tide' });
  await callApi(owner, 'POST', `/shoots/${shoot.id}/call-sheets`, { date: shoot.start_date });
  await updateEntry(owner, gafferEntry, { call_time: '05:30' });
  const page = await openApp(owner, `/shoot/${shoot.id}?tab=documents`);
  await findText(page, t('documents.revision.outdated')).waitFor();
  await captureScreen(page, 'call-sheets/outdated');

  await page.getByRole('tab', { name: t('shoots.tabs.overview') }).click();
  await findText(page, t('shoots.tasks.outdatedCallSheetHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'call-sheets/outdated-task');
});
