import { expect, type Page } from '@playwright/test';

import { API_URL } from '@/playwright.config';
import { createShoot, createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { createPosition } from '@/tests/e2e/support/positions';

/** Alerts a new user to a listing, opens Listings only, then restarts the app offline. */
async function restartOffline(openApp): Promise<{ page: Page; shootTitle: string }> {
  const owner = await createUser();
  const user = await createUser({ display_name: 'Luc Petit', trades: ['grip'], region: 'FR-BRE' });
  const shoot = await createShoot(owner);
  await createPosition(owner, shoot, { trade: 'grip' });
  const page = await openApp(user);
  await page.waitForFunction(() =>
    ['"catalog"', '"own-profile"', '"listings"', '"notifications","list"'].every((queryKey) =>
      Object.keys(localStorage).some((key) => key.includes(queryKey)),
    ),
  );
  // setOffline would also block the bundle, which a phone has installed.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket('**/ws', (socket) => socket.close());
  await page.reload();
  await findText(page, 'Offline').waitFor();
  return { page, shootTitle: shoot.title };
}

test('offline cold start shows the cached listings', async ({ openApp }) => {
  const { page, shootTitle } = await restartOffline(openApp);

  await expect(findText(page, shootTitle)).toBeVisible();
});

test('offline cold start shows the profile, although it was never opened', async ({ openApp }) => {
  const { page } = await restartOffline(openApp);

  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('heading', { name: 'Luc Petit' })).toBeVisible();
});

test('offline cold start shows the notifications, although they were never opened', async ({
  openApp,
}) => {
  const { page, shootTitle } = await restartOffline(openApp);

  await clickButton(page, /^Notifications/);

  await expect(findText(page, new RegExp(`^${shootTitle} · Brest`))).toBeVisible();
});
