import { openAsBlob } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from '@/playwright.config';
import { callApi, createShoot, createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { findText } from '@/tests/e2e/support/interactions';
import { createPosition } from '@/tests/e2e/support/positions';
import { buildCrewMember } from '@/tests/support/fixtures/crew';
import { buildListingSummary } from '@/tests/support/fixtures/listings';

const MAX_MOUNTED_ROW_COUNT = 40;

/** Real rows in such numbers would slow the other tests, and displace their listings. */
async function reloadWithItems(page: Page, path: string, items: object[]) {
  await page.route(`${API_URL}${path}?*`, (route) =>
    route.fulfill({ json: { items, next_cursor: null } }),
  );
  await page.reload();
}

async function scrollUntilVisible(page: Page, target: Locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await target.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}

test('1,000 listings mount a bounded number of cards', async ({ openApp }) => {
  const listings = Array.from({ length: 1000 }, (_, index) =>
    buildListingSummary({ id: `position-${index}`, title: `Position ${index}` }),
  );
  const page = await openApp(await createUser());
  await reloadWithItems(page, '/listings', listings);

  await scrollUntilVisible(page, findText(page, 'Position 999'));

  expect(await page.getByText(/^Position \d+$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('500 crew members mount a bounded number of rows', async ({ openApp }) => {
  const members = Array.from({ length: 500 }, (_, index) =>
    buildCrewMember({ id: `user-${index}`, display_name: `Member ${index}` }),
  );
  const owner = await createUser();
  const shoot = await createShoot(owner);
  const page = await openApp(owner, `/shoot/${shoot.id}?tab=crew`);
  await reloadWithItems(page, `/shoots/${shoot.id}/members`, members);

  await scrollUntilVisible(page, findText(page, 'Member 499'));

  expect(await page.getByText(/^Member \d+$/).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('cached tab shows its content with no skeleton', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  await createPosition(owner, shoot, { title: 'Night gaffer' });
  const page = await openApp(owner, `/shoot/${shoot.id}?tab=positions`);
  await findText(page, 'Night gaffer').waitFor();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await findText(page, 'No documents yet').waitFor();
  // No request is answered from here on, so only the cache can supply the content.
  await page.route(`${API_URL}/**`, () => undefined);

  await page.getByRole('tab', { name: 'Positions' }).click();

  await expect(findText(page, 'Night gaffer')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
});

test('listing card loads only the thumbnail of its cover', async ({ openApp }) => {
  const owner = await createUser();
  const form = new FormData();
  form.set('purpose', 'image');
  form.set('file', await openAsBlob('assets/icon.png'));
  const cover = await callApi(owner, 'POST', '/files', form);
  const page = await openApp(await createUser());
  const requestedVariants = new Set<string>();
  page.on('request', (request) => {
    const [, variant] = request.url().split(`/files/${cover.id}/`);
    if (variant) requestedVariants.add(variant);
  });
  const shoot = await createShoot(owner, { cover_file_id: cover.id });
  await createPosition(owner, shoot);

  await page.getByRole('searchbox').fill(shoot.title);

  await expect.poll(() => [...requestedVariants]).toEqual(['thumbnail']);
});
