import { createTranslator } from '../../../src/translations';
import { clickButton } from './accessSteps';
import { findText } from './formSteps';
import { openRow } from './recordSteps';

const translateToEnglish = createTranslator('en');

export const searchRecords = async (page, searchText, t = translateToEnglish) => {
  await page.getByRole('tab', { name: t('common.tabs.records') }).click();
  const reply = page.waitForResponse(
    (response) => response.request().method() === 'GET' && /\/records\?.*q=/.test(response.url()),
  );
  await page.getByRole('searchbox').fill(searchText);
  await reply;
};

/** Opens a seed batch or product lot from the Records tab. */
export const openRecord = async (page, { batchCode, traceCode }, t = translateToEnglish) => {
  await searchRecords(page, batchCode ?? traceCode, t);
  await openRow(page, batchCode ?? traceCode.slice(0, 5));
};

/** Selects the action `actionName` in Record detail's menu. */
export const selectMenuAction = async (page, actionName, t = translateToEnglish) => {
  await clickButton(page, t('common.actions.more'));
  await clickButton(page.getByRole('dialog'), t(`records.actions.${actionName}`));
};

/** Opens the review of `facility` by way of Search and Facility detail. */
export const openFacilityReview = async (page, { code, name }, t = translateToEnglish) => {
  await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  await page.getByRole('searchbox').fill(code);
  await openRow(page, name);
  await clickButton(page, t('search.detail.review'));
};

/** Approves the facility whose review is open. */
export const approveFacility = async (page) => {
  await clickButton(page, 'Approve');
  await clickButton(page, 'Approve and seal');
  await findText(page, 'The approval is sealed').waitFor();
};

export const pickDate = async (page, label, date, t = translateToEnglish) => {
  await page.getByRole('button', { name: label }).click();
  await page.getByTestId('date-picker').fill(date);
  await clickButton(page, t('common.actions.done'));
  await page.getByTestId('date-picker').waitFor({ state: 'detached' });
};
