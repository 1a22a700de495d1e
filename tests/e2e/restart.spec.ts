import { expect } from '@playwright/test';

import { createUser } from '@/tests/e2e/support/api';
import { test } from '@/tests/e2e/support/fixtures';
import { clickButton, findText } from '@/tests/e2e/support/interactions';
import { causeRenderError } from '@/tests/e2e/support/render-error';

test('Restart recovers from cached data that breaks a screen', async ({ openApp }) => {
  const page = await openApp(await createUser(), 'about:blank');
  await causeRenderError(page);
  await findText(page, 'Something went wrong').waitFor();
  await page.unrouteAll();

  await clickButton(page, 'Restart');

  await expect(page.getByRole('heading', { name: 'Listings', exact: true })).toBeVisible();
});
