import { createUser } from '@/tests/e2e/support/api';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

test('network', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'), '/network');
  await findText(page, 'Alice Meunier').waitFor();
  await captureScreen(page, 'network/everyone');
  await clickButton(page, t('network.region'));
  await page
    .getByRole('checkbox', { name: /Brittany|Bretagne/ })
    .first()
    .click();
  await clickButton(page, t('common.done'));
  await page.getByRole('radio', { name: t('network.scopes.worked_with.label') }).click();
  await captureScreen(page, 'network/filtered');
  await page.getByRole('searchbox', { name: t('network.searchPlaceholder') }).fill('astronaut');
  await findText(page, t('network.noMatches.title')).waitFor();
  await captureScreen(page, 'network/no-matches');
});

test('network without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser(), '/network');
  const pendingRoute = new Promise(
    (resolve) => void page.route(/scope=following/, resolve, { times: 1 }),
  );
  await page.getByRole('radio', { name: t('network.scopes.following.label') }).click();
  await captureScreen(page, 'network/loading', { isLoading: true });
  await (await pendingRoute).abort();
  await captureScreen(page, 'network/error');
  await clickButton(page, t('common.retry'));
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
