import type { Page } from '@playwright/test';

/** Opens Listings with a response that its card cannot render. */
export async function causeRenderError(page: Page) {
  // React logs the error.
  page.removeAllListeners('console');
  await page.route('**/listings?*', (route) =>
    route.fulfill({ json: { items: [{ id: 'malformed' }], next_cursor: null } }),
  );
  await page.goto('/');
}
