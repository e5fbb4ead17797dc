import { getSharedItems, showQrImage } from '../../dev/fakes/device/pageControls';
import { publicApi } from './support/api';
import { runSql } from './support/database';
import {
  createChain,
  createFarmWithSeed,
  createHarvestLot,
  createMember,
  createSeedBatchDraft,
  createStockedFarm,
  sendHandover,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { clickButton, openRow, openTab } from './support/pageSteps';

const openRecord = async (page, rowText) => {
  await openTab(page, 'Records');
  await openRow(page, rowText);
};

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const closeBatch = async (page) => {
  await clickButton(page, 'More actions');
  await clickButton(page, 'Close batch');
  await clickButton(page, 'Write off and close');
};

test('a correction strikes the old weight through and stays Verified', async ({
  page,
  openApp,
}) => {
  const { farm, cycle } = await createStockedFarm();
  const lot = await createHarvestLot(farm, cycle, { weightKg: 185 });
  await openApp(farm);
  await openRecord(page, lot.code);

  await clickButton(page, 'Correct');
  await page.getByRole('textbox', { name: 'Weight' }).fill('18,5');
  await page.getByRole('textbox', { name: 'Reason for the correction' }).fill('Missed the comma');
  await clickButton(page, 'Review changes');
  await clickButton(page, 'Seal correction');

  const history = page.getByRole('group', { name: 'History' });
  await expect(history.getByText('185 kg')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(history.getByText('18.5 kg')).toBeVisible();
  await expect(history.getByText('Missed the comma')).toBeVisible();
  await expect(getVisibleText(page, 'Verified')).toBeVisible();
});

test('an archived draft leaves the list', async ({ page, openApp }) => {
  const hatchery = await createMember('hatchery');
  const draft = await createSeedBatchDraft(hatchery);
  await openApp(hatchery);
  await openRecord(page, draft.batchCode);

  await clickButton(page, 'Archive');
  await clickButton(page, 'Archive draft');

  await expect(page.getByRole('button', { name: 'Create your first record' })).toBeVisible();
  await expect
    .poll(() => hatchery.get(`/records/${draft.id}`))
    .toMatchObject({ status: 'archived' });
});

test('closing a seed batch writes off its remainder', async ({ page, openApp }) => {
  const { hatchery, seedBatch } = await createFarmWithSeed();
  await openApp(hatchery);
  await openRecord(page, seedBatch.batchCode);

  await closeBatch(page);

  await expect(page.getByRole('group', { name: 'History' })).toContainText('Batch closed1,900,000');
  await expect(page.getByRole('button', { name: 'Hand over', exact: true })).toBeHidden();
});

test('a seed batch with an open handover stays open', async ({ page, openApp }) => {
  const { hatchery, farm, seedBatch } = await createFarmWithSeed();
  await sendHandover(hatchery, farm, seedBatch, 50_000);
  await openApp(hatchery);
  await openRecord(page, seedBatch.batchCode);

  await closeBatch(page);

  await expect(page.getByRole('alert')).toContainText('handover');
  expect(await hatchery.get(`/records/${seedBatch.id}`)).toMatchObject({ status: 'sealed' });
});

test('releasing a product lot makes its trace public', async ({ page, openApp }) => {
  const { plant, product } = await createChain({ isReleased: false });
  await openApp(plant);
  await openRecord(page, product.productType);

  await clickButton(page, 'Release');
  await clickButton(page, 'Release to customers');
  await clickButton(page, 'Share');

  expect(await publicApi.get(`/trace/${product.traceCode}`)).toMatchObject({ badge: 'verified' });
  expect((await getSharedItems(page))[0].message).toContain(`/t/${product.traceCode}`);
});

test("the QR code on a product lot's detail scans to its trace", async ({ page, openApp }) => {
  const { plant, product } = await createChain();
  await openApp(plant);
  await openRecord(page, product.productType);
  const qrImage = await page.getByRole('img', { name: 'QR code' }).screenshot();
  await page.evaluate(() => localStorage.clear());
  await openApp();

  await clickButton(page, 'Trace a product');
  await showQrImage(page, qrImage);

  await expect(page.getByRole('heading', { name: product.productType })).toBeVisible();
});

test('a weight altered in the database shows Mismatch with both values', async ({
  page,
  openApp,
}) => {
  const { farm, cycle } = await createStockedFarm();
  const lot = await createHarvestLot(farm, cycle, { weightKg: 18.5 });
  runSql(`UPDATE lot SET weight_kg = 185 WHERE id = '${lot.id}'`);
  await openApp(farm);

  await openRecord(page, lot.code);

  await expect(page.getByRole('alert')).toContainText('Changed after sealing.');
  await expect(page.getByText('Weight as sealed18.5 kgStored now185 kg')).toBeVisible();
});
