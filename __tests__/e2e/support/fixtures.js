import { expect, test as baseTest } from '@playwright/test';

export { expect };

export const test = baseTest.extend({
  /** Fails the test when the app throws an uncaught error. */
  page: async ({ page }, provide) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await provide(page);
    expect(errorMessages).toEqual([]);
  },

  /** Starts the app, signed in as `account` when one is given. */
  openApp: async ({ page }, provide) => {
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await provide(async (account) => {
      if (account) {
        await page.goto('/blank');
        await page.evaluate(
          (session) => {
            localStorage.clear();
            localStorage.setItem('keychain/token', session);
          },
          JSON.stringify({ token: account.token, userId: account.userId }),
        );
      }
      await page.goto('/');
    });
  },
});
