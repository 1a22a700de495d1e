import type { Page } from '@playwright/test';

import { captureScreen } from '@/tests/screenshots/support';

/**
 * Captures `<name>-loading` and `<name>-error`: the requests that match `urlPattern` stall while
 * `openScreen` runs, then fail. Later requests succeed.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  urlPattern: string | RegExp,
  openScreen: () => Promise<unknown>,
) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failure.then(() => route.abort()));
  await openScreen();
  await captureScreen(page, `${name}-loading`, { isLoading: true });
  failRequests();
  await page.getByRole('button', { name: /^(Retry|Réessayer)$/ }).waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(urlPattern);
}
