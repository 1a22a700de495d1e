import { readFileSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { en } from '@/lib/i18n/en';
import { fr } from '@/lib/i18n/fr';
import seedLogin from '@/server/dev/seed/data/login.json';
import { callApi } from '@/tests/e2e/support/api';
import { test as e2eTest } from '@/tests/e2e/support/fixtures';

/** No seeded user is alerted to this trade, so their notifications stay unchanged. */
export const UNMATCHED_TRADE = 'foley_artist';

export const test = e2eTest.extend({
  /** Translates in the project's language, so that one test drives every variant. */
  t: async ({ locale }, provide) => {
    const resources = { en: { translation: en }, fr: { translation: fr } };
    await provide(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },
});

/** The variants share one seeded database, so tests must not change seeded rows. */
export async function signInSeedUser(key: string) {
  const email = `${key}@example.com`;
  const tokens = await callApi(null, 'POST', '/auth/login', {
    email,
    password: seedLogin.password,
  });
  return { id: tokens.account_id, email, tokens };
}

export function getSeedShootId(key: string) {
  const rows = readFileSync('server/dev/seed/data/shoots.csv', 'utf8').split('\n');
  return rows.find((row) => row.startsWith(`${key},`)).split(',')[1];
}

export function buildLongText(length: number) {
  return 'Intermittente exceptionnellement disponible à Saint-Rémy '.repeat(60).slice(0, length);
}

/** Acting on a sheet while it rises makes the browser scroll its container, which displaces it. */
export async function waitForSheetControl(control: Locator) {
  await expect(control).toBeInViewport({ ratio: 1 });
}

export function buildCapturePath(name: string, extension: string) {
  return `screenshots/${name}.${test.info().project.name}.${extension}`;
}

/** Writes screenshots/<name>.<variant>.png and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  // A Modal gets its role only when its opening animation ends.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: /^(Loading|Chargement)$/ })).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  await page.screenshot({
    path: buildCapturePath(name, 'png'),
    animations: 'disabled',
  });
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${name}: ${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
  expect.soft(seriousViolations).toEqual([]);
}
