import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PASSWORD } from '@/tests/e2e/support/api';
import { clickButton, fillField, openField } from '@/tests/e2e/support/interactions';

/** Goes from Welcome through Registration and Profile setup. */
export async function registerGaffer(page: Page) {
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
}
