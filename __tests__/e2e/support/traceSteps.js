import { openTab, translateToEnglish } from './pageSteps';

/** Opens the Trace tab from Welcome. */
export const openScanner = (page, t = translateToEnglish) =>
  page.getByRole('button', { name: t('access.welcome.trace') }).click();

/** Opens the Search tab from Welcome. */
export const openSearch = async (page, t = translateToEnglish) => {
  await openScanner(page, t);
  await openTab(page, t('common.tabs.search'));
};

export const submitTraceCode = async (page, code, t = translateToEnglish) => {
  await page.getByRole('textbox', { name: t('trace.code') }).fill(code);
  await page.getByRole('button', { name: t('trace.scanner.submit') }).click();
};

/** Opens the labels of `product` from its plant's Home. */
export const openLabels = async (page, product, t = translateToEnglish) => {
  await openTab(page, t('common.tabs.records'));
  await page.getByRole('button', { name: product.productType }).first().click();
  await page.getByRole('button', { name: t('labels.title') }).click();
};
