import { clickButton, findText, openRow, openTab, translateToEnglish } from './pageSteps';

export const searchRecords = async (page, searchText, t = translateToEnglish) => {
  await openTab(page, t('common.tabs.records'));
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
  await openTab(page, t('common.tabs.search'));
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
