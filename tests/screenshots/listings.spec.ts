import { randomUUID } from 'node:crypto';

import { callApi, createShoot, createUser } from '@/tests/e2e/support/api';
import { clickButton, fillField, findText, pickDateTime } from '@/tests/e2e/support/interactions';
import { createPosition } from '@/tests/e2e/support/positions';
import { captureQueryStates } from '@/tests/screenshots/query-states';
import {
  buildLongText,
  captureScreen,
  signInSeedUser,
  test,
  UNMATCHED_TRADE,
  waitForSheetControl,
} from '@/tests/screenshots/support';

const OPEN_LISTING = /^Gaffer, second unit/;

// In order, so that the longest listing appears in no other capture.
test.describe.configure({ mode: 'default' });

test('listings', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'));
  await page.getByRole('button', { name: OPEN_LISTING }).waitFor();
  await captureScreen(page, 'listings/list');
  await page.context().setOffline(true);
  await findText(page, t('common.offline.title')).waitFor();
  await captureScreen(page, 'listings/list-offline');
  await clickButton(page, OPEN_LISTING);
  await clickButton(page, t('listings.apply.action'));
  await captureScreen(page, 'listings/detail-offline');
});

test('sort and filters', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'));
  await page.getByRole('checkbox', { name: t('listings.filters.forYou') }).click();
  await page.getByRole('button', { name: t('listings.sortBy') }).click();
  await captureScreen(page, 'listings/sheet-sort');
  await page.getByRole('radio', { name: t('listings.sorts.day_rate') }).click();
  await page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  await captureScreen(page, 'listings/list-for-you');
  await clickButton(page, t('listings.filters.kind'));
  await captureScreen(page, 'listings/sheet-kind');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('listings.filters.dates'));
  await pickDateTime(page, t('listings.dates.from'), '2040-05-03');
  await pickDateTime(page, t('listings.dates.to'), '2040-05-01');
  await clickButton(page, t('listings.dates.submit'));
  await captureScreen(page, 'listings/sheet-dates');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('listings.filters.trade'));
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await findText(page, t('listings.empty.filteredTitle')).waitFor();
  await captureScreen(page, 'listings/sheet-trade');
  await clickButton(page, t('common.done'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'listings/list-no-match');
});

test('listings without content', async ({ openApp, t }) => {
  const page = await openApp(await createUser());
  await page.getByRole('button', { name: OPEN_LISTING }).waitFor();
  await page.route('**/listings?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], next_cursor: null } }),
  );
  await page.reload();
  await findText(page, t('listings.empty.title')).waitFor();
  await captureScreen(page, 'listings/list-empty');
  await captureQueryStates(page, 'listings/list', /matches_only=true/, () =>
    page.getByRole('checkbox', { name: t('listings.filters.forYou') }).click(),
  );
});

test('listing detail and Apply sheet', async ({ openApp, t }) => {
  const page = await openApp(await signInSeedUser('maelle'));
  await clickButton(page, OPEN_LISTING);
  await captureScreen(page, 'listings/detail-overlap');
  await clickButton(page, t('common.back'));
  await page.getByRole('searchbox').fill('granite');
  await clickButton(page, /^Gaffer Granite/);
  await captureScreen(page, 'listings/detail-applied');
  await clickButton(page, t('common.back'));
  await clickButton(page, /^Best boy electric/);
  await captureScreen(page, 'listings/detail');
  await clickButton(page, t('listings.apply.action'));
  await waitForSheetControl(page.getByRole('textbox'));
  await fillField(
    page,
    t('listings.apply.message', { name: 'Inès' }),
    "I'm based in Brest and lit two night exteriors on this coast last year.",
  );
  await captureScreen(page, 'listings/detail-apply-sheet');
  await clickButton(page, t('common.close'));
  await captureScreen(page, 'listings/detail-apply-discard');
});

test('listing with the longest values', async ({ openApp, t }) => {
  const owner = await createUser({ display_name: buildLongText(60) });
  const shoot = await createShoot(owner, {
    title: buildLongText(80),
    location_city: buildLongText(80),
  });
  const position = await createPosition(owner, shoot, {
    title: buildLongText(80),
    description: buildLongText(2000),
    day_rate: '12345.50',
    trade: UNMATCHED_TRADE,
  });
  const page = await openApp(await createUser());
  const card = page.getByRole('button', { name: position.title }).first();
  await card.waitFor();
  await captureScreen(page, 'listings/list-long');
  await card.click();
  await clickButton(page, t('listings.apply.action'));
  await waitForSheetControl(page.getByRole('textbox'));
  await page.getByRole('textbox').fill(buildLongText(1100));
  await clickButton(page, t('listings.apply.submit'));
  await captureScreen(page, 'listings/detail-apply-sheet-long');

  const ownerPage = await openApp(owner, `/listing/${position.id}`);
  await findText(ownerPage, t('listings.detail.seeApplicants')).waitFor();
  await findText(ownerPage, t('listings.detail.seeShoot')).scrollIntoViewIfNeeded();
  await captureScreen(ownerPage, 'listings/detail-owner');

  await callApi(owner, 'POST', `/positions/${position.id}/close`);
  await page.goto(`/listing/${position.id}`);
  await findText(page, t('listings.detail.notOpen')).waitFor();
  await captureScreen(page, 'listings/detail-closed');
});

test('unavailable listing', async ({ openApp, t }) => {
  const positionId = randomUUID();
  const page = await openApp(await createUser(), 'about:blank');
  await captureQueryStates(page, 'listings/detail', `**/listings/${positionId}`, async () => {
    await page.goto(`/listing/${positionId}`);
    await page.getByRole('button', { name: t('common.back') }).waitFor();
  });
  await clickButton(page, t('common.retry'));
  await findText(page, t('common.goneTitle')).waitFor();
  await captureScreen(page, 'listings/detail-unavailable');
});
