import { createTranslator } from '../../../src/translations';

export const translateToEnglish = createTranslator('en');

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Clicks the list row whose text starts with `title`. */
export const clickRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

/** Clicks the first list row whose text contains `text`. */
export const openRow = (page, text) => page.getByRole('button', { name: text }).first().click();

export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

export const fillField = (page, name, text) => getTextbox(page, name).fill(text);

/** Ignores the screens below the current one, which stay in the document. */
export const findText = (page, text) => page.getByText(text).filter({ visible: true });

export const pickDate = async (page, label, date, t = translateToEnglish) => {
  await page.getByRole('button', { name: label }).click();
  await page.getByTestId('date-picker').fill(date);
  await clickButton(page, t('common.actions.done'));
  await page.getByTestId('date-picker').waitFor({ state: 'detached' });
};

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
