import { type Page, test as baseTest } from '@playwright/test';

type OpenApp = (user, path?: string, contextOptions?: object) => Promise<Page>;

// Chromium logs each refused or aborted request, and the sheet library warns about its web inputs.
const IGNORED_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|could not find scrollable ref)/;

export const test = baseTest.extend<{ openApp: OpenApp }>({
  /** Opens the app on a new "phone", signed in as `user` unless it is null. */
  openApp: async ({ browser, baseURL }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, path = '/', contextOptions = {}) => {
      const localStorage = user ? [{ name: 'tokens', value: JSON.stringify(user.tokens) }] : [];
      const storageState = { cookies: [], origins: [{ origin: baseURL, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      // Demo reel posters come from video hosts, which tests must not contact.
      await context.route(/^https:/, (route) => route.abort());
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !IGNORED_MESSAGE.test(message.text())) pageErrors.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
