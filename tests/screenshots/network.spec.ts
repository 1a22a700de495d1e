import { createUser } from '@/tests/e2e/support/api';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import { captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

test('network', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/network');
  await findText(page, 'Alice Meunier').waitFor();
  await captureScreen(page, 'network/everyone');
  await clickButton(page, t('listings.filters.region'));
  await page
    .getByRole('checkbox', { name: /Brittany|Bretagne/ })
    .first()
    .click();
  await clickButton(page, t('common.done'));
  await page.getByRole('radio', { name: t('network.scopes.worked_with.label') }).click();
  await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  await captureScreen(page, 'network/filtered');
  await page.getByRole('searchbox', { name: t('network.searchPlaceholder') }).fill('astronaut');
  await findText(page, t('network.noMatches.title')).waitFor();
  await captureScreen(page, 'network/no-matches');
  await clickButton(page, t('common.clearSearch'));
  await findText(page, 'Luc Petit').waitFor();
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).last().waitFor();
  await captureScreen(page, 'network/offline');
});

test('network without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser());
  await captureQueryStates(page, 'network/search', /scope=everyone/, () =>
    page.getByRole('tab', { name: t('common.tabs.Network') }).click(),
  );
  await page.getByRole('radio', { name: t('network.scopes.following.label') }).click();
  await findText(page, t('network.scopes.following.emptyTitle')).waitFor();
  await captureScreen(page, 'network/following-empty');
});

for (const [name, getUser] of [
  ['followers', () => signInSeedUser('maelle')],
  ['followers-empty', createUser],
]) {
  test(`follow list: ${name}`, async ({ openApp, t }) => {
    const page = await openApp(await getUser(), '/profile');
    await clickButton(page, new RegExp(t('profiles.counts.followers', { count: 1 })));
    await captureScreen(page, `network/${name}`);
  });
}
