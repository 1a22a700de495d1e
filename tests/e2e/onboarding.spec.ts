import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createUser, PASSWORD } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, fillField, findText, openField } from '@/tests/e2e/support/interactions';

test('newcomer registers, sets up a profile and lands on Listings', async ({ openApp }) => {
  const page = await openApp(null);

  await clickButton(page, 'Create an account');
  await fillField(page, 'Email', `${randomUUID()}@example.org`);
  await fillField(page, 'Password', PASSWORD);
  await clickButton(page, 'Create my account');
  await fillField(page, 'Name', 'Maëlle Guérin');
  await openField(page, 'Trades');
  await page.getByRole('searchbox').fill('chef électro');
  await page.getByRole('checkbox', { name: 'Gaffer' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Save and continue');

  await expect(page.getByRole('tab', { name: 'Listings', selected: true })).toBeVisible();
});

test('request without an answer for 10 s shows an error with Retry', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.route('**/shoots', () => undefined);

  await page.getByRole('tab', { name: 'My shoots' }).click();

  await expect(findText(page, 'The server is taking too long to answer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
