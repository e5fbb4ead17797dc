import { readFileSync } from 'node:fs';

import { signInAsDemo } from './support/api';
import { createChain } from './support/factories';
import { expect, test } from './support/fixtures';
import { openRecord, selectMenuAction } from './support/oversightSteps';
import { clickButton, clickRow, fillField, openTab } from './support/pageSteps';

const ZIP_SIGNATURE = 'PK';

const downloadFile = async (page, buttonName) => {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return readFileSync(await (await download).path(), 'utf8');
};

test("a dispatch appears on the product and in the plant's mass balance", async ({
  page,
  openApp,
}) => {
  const { plant, product } = await createChain();
  await openApp(plant);
  await openRecord(page, product);

  await selectMenuAction(page, 'dispatch');
  await fillField(page, 'Buyer', 'Test Importer');
  await fillField(page, 'Weight', '120,5');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Seal dispatch');
  await expect(page.getByRole('group', { name: 'Dispatches' })).toContainText('Test Importer');

  await page.goto('/');
  await clickButton(page, 'Mass balance');
  await expect(page.getByRole('group', { name: 'Finished product' }).getByRole('img')).toHaveText([
    'Opening stock0',
    'Received0',
    'Produced+420',
    'Used0',
    'Sent−120.5',
    'Lost0',
    'Closing stock= 299.5',
  ]);
});

test('a plant exports a product as XLSX and as EPCIS', async ({ page, openApp }) => {
  const { plant, product } = await createChain();
  await openApp(plant);
  await openRecord(page, product);
  await selectMenuAction(page, 'export');

  const workbook = await downloadFile(page, 'Share file');
  await page.getByRole('radio', { name: 'EPCIS' }).click();
  const epcisDocument = await downloadFile(page, 'Share file');

  expect(workbook.slice(0, 2)).toBe(ZIP_SIGNATURE);
  expect(JSON.parse(epcisDocument).type).toBe('EPCISDocument');
  expect(epcisDocument).toContain(product.traceCode);
});

test('a farm shares its mass balance from Profile', async ({ page, openApp }) => {
  await openApp(await signInAsDemo('farm'));
  await openTab(page, 'Profile');
  await clickRow(page, 'Mass balance');

  const workbook = await downloadFile(page, 'Share spreadsheet');

  expect(workbook.slice(0, 2)).toBe(ZIP_SIGNATURE);
});
