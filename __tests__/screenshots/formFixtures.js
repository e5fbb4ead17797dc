import { expect, test as baseTest } from './fixtures';

export { expect };

export const test = baseTest.extend({
  clickButton: ({ page, t }, provide) =>
    provide((key, options) =>
      page.getByRole('button', { name: t(key, options), exact: true }).click(),
    ),
  fillField: ({ page, t }, provide) =>
    provide((name, text) =>
      page.getByRole('textbox', { name: t(`fields.labels.${name}`), exact: true }).fill(text),
    ),
  waitForHeading: ({ page, t }, provide) =>
    provide((key) =>
      expect(page.getByRole('heading', { name: t(key), exact: true })).toBeVisible(),
    ),
});
