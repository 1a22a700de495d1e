import { formatRelativeDate } from '@/tests/e2e/support/api';
import { clickButton } from '@/tests/e2e/support/interactions';
import {
  buildCapturePath,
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
