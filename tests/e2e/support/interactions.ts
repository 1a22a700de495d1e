import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string | RegExp, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Screens lower in the stack stay in the DOM, so text is matched among visible elements only. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens a date, time or option field. */
export function openField(page: Page, label: string) {
  return clickButton(page, new RegExp(`^${label},`));
}

export async function pickDateTime(page: Page, label: string, value: string) {
  await openField(page, label);
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.locator('input').fill(value);
  await sheet.getByRole('button').last().click();
  await sheet.waitFor({ state: 'detached' });
}
