import { expect } from '@playwright/test';

import { createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { findText } from '@/tests/e2e/support/interactions';
import { registerGaffer } from '@/tests/e2e/support/onboarding';

test('newcomer registers, sets up a profile and lands on Listings', async ({ openApp }) => {
  const page = await openApp(null);

  await registerGaffer(page);

  await expect(page.getByRole('tab', { name: 'Listings', selected: true })).toBeVisible();
});

test('request without an answer for 10 s shows an error with Retry', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.route('**/shoots', () => undefined);

  await page.getByRole('tab', { name: 'My shoots' }).click();

  await expect(findText(page, 'The server is taking too long to answer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
