import { expect, type Page } from '@playwright/test';

import {
  buildUniqueTitle,
  callApi,
  createShoot,
  createUser,
  formatRelativeDate,
} from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import {
  clickButton,
  fillField,
  findText,
  openField,
  pickDateTime,
} from '@/tests/e2e/support/interactions';
import { createPosition } from '@/tests/e2e/support/positions';

function findCard(page: Page, shootTitle: string) {
  return page.getByRole('button', { name: shootTitle });
}

test('acceptance: Listing visibility', async ({ openApp }) => {
  const title = buildUniqueTitle();
  const ownerPage = await openApp(await createUser(), '/my-shoots');

  await ownerPage.getByRole('button', { name: 'New shoot' }).first().click();
  await fillField(ownerPage, 'Title', title);
  await pickDateTime(ownerPage, 'Starts', formatRelativeDate(5));
  await pickDateTime(ownerPage, 'Ends', formatRelativeDate(8));
  await fillField(ownerPage, 'City', 'Brest');
  await openField(ownerPage, 'Region');
  await ownerPage.getByRole('radio', { name: 'Brittany' }).click();
  await clickButton(ownerPage, 'Save draft');
  await ownerPage.getByRole('tab', { name: 'Positions' }).click();
  await ownerPage.getByRole('button', { name: 'Add a position' }).first().click();
  await openField(ownerPage, 'Trade');
  await ownerPage.getByRole('searchbox').fill('gaffer');
  await ownerPage.getByRole('radio', { name: 'Gaffer', exact: true }).click();
  await fillField(ownerPage, 'Title', 'Night gaffer');
  await clickButton(ownerPage, 'Save position');
  await ownerPage.getByRole('tab', { name: 'Overview' }).click();
  await clickButton(ownerPage, 'Publish shoot');
  await clickButton(ownerPage, 'Publish');
  await findText(ownerPage, 'Shoot published').waitFor();
  const page = await openApp(await createUser());
  await page.getByRole('searchbox').fill(title);

  await expect(findCard(page, title)).toContainText('Night gaffer');
});

test('acceptance: Filtering', async ({ openApp }) => {
  const [owner, title] = [await createUser(), buildUniqueTitle()];
  for (const location of [
    { location_city: 'Brest', region: 'FR-BRE' },
    { location_city: 'Bastia', region: 'FR-20R' },
  ]) {
    const shoot = await createShoot(owner, { title, ...location });
    await createPosition(owner, shoot, { trade: 'sound_engineer', title: 'Sound engineer' });
  }
  const page = await openApp(await createUser());
  await page.getByRole('searchbox').fill(`sound engineer ${title}`);
  await expect(findCard(page, title)).toHaveCount(2);

  await clickButton(page, 'Region');
  await page.getByRole('checkbox', { name: 'Brittany' }).click();
  await clickButton(page, 'Done');

  await expect(findCard(page, title)).toHaveText([/Brest, Brittany/]);
});

test('acceptance: Duplicate application', async ({ openApp }) => {
  const [owner, applicant] = [await createUser(), await createUser()];
  const position = await createPosition(owner, await createShoot(owner));
  const page = await openApp(applicant, `/listing/${position.id}`);
  await clickButton(page, 'Apply');
  await fillField(page, 'Message to Inès', 'I have a van.');
  await clickButton(page, 'Send application');

  await clickButton(page, 'Applied · pending');

  await expect(findText(page, "You've already applied.")).toBeVisible();
  expect((await callApi(applicant, 'GET', '/applications')).items).toHaveLength(1);
});

test('acceptance: Offline reading', async ({ openApp }) => {
  const owner = await createUser();
  const shoot = await createShoot(owner);
  await createPosition(owner, shoot);
  const page = await openApp(await createUser());
  await findCard(page, shoot.title).waitFor();

  await page.context().setOffline(true);

  await expect(findText(page, 'Offline')).toBeVisible();
  await findCard(page, shoot.title).click();
  await clickButton(page, 'Apply');
  await expect(findText(page, "You're offline. Reconnect to apply.")).toBeVisible();
});
