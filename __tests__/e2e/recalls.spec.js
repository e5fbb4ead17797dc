import { signInAsDemo } from './support/api';
import {
  createChain,
  createHarvestLot,
  createProductLot,
  createStockedFarm,
  transferRecord,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { openRecord, selectMenuAction } from './support/oversightSteps';
import { clickButton, fillField, findText } from './support/pageSteps';
import { openScanner, submitTraceCode } from './support/traceSteps';

const issueRecall = async (page, reason) => {
  await clickButton(page, 'Recall');
  await fillField(page, 'Public reason', reason);
  await clickButton(page, 'Recall and seal');
  await findText(page, 'The recall is sealed').waitFor();
};

const traceAsCustomer = async (page, { traceCode }) => {
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await openScanner(page);
  await submitTraceCode(page, traceCode);
  await page.getByRole('button', { name: /^Verified/ }).waitFor();
};

test('a seed batch that fails after packing recalls exactly its products', async ({
  page,
  openApp,
}) => {
  test.slow();
  const { hatchery, farm, plant, seedBatch, cycle, product } = await createChain();
  const packHarvest = async (source, productType) => {
    const lot = await createHarvestLot(source.farm, source.cycle);
    await transferRecord(source.farm, plant, lot);
    const { id } = await createProductLot(plant, lot, { productType });
    return plant.post(`/records/${id}/release`);
  };
  const secondProduct = await packHarvest({ farm, cycle }, 'Tôm sú hấp');
  const unrelatedProduct = await packHarvest(await createStockedFarm(), 'Tôm sú tươi');
  await hatchery.post(`/records/${seedBatch.id}/corrections`, {
    reason: 'Late laboratory result',
    changes: { testResult: 'fail' },
  });

  await test.step('the inspector finds the two affected products', async () => {
    await openApp(await signInAsDemo('inspector'));
    await openRecord(page, seedBatch);
    await clickButton(page, 'Trace forward');
    const productRows = page.getByRole('button', { name: /^Tôm sú/ });
    await expect(productRows).toHaveCount(2);
    await expect(productRows.filter({ hasText: product.productType })).toBeVisible();
    await expect(productRows.filter({ hasText: secondProduct.productType })).toBeVisible();
  });

  await issueRecall(page, 'White spot virus in the seed');

  for (const recalledProduct of [product, secondProduct]) {
    await traceAsCustomer(page, recalledProduct);
    await expect(findText(page, 'Recalled. Do not eat it.')).toBeVisible();
    await expect(findText(page, 'White spot virus in the seed')).toBeVisible();
  }
  await traceAsCustomer(page, unrelatedProduct);
  await expect(findText(page, 'Recalled. Do not eat it.')).toHaveCount(0);
});

test('a plant recalls its own product', async ({ page, openApp }) => {
  const { plant, product } = await createChain();
  await openApp(plant);
  await openRecord(page, product);

  await selectMenuAction(page, 'recall');
  await findText(page, 'No dispatch recorded').waitFor();
  await issueRecall(page, 'Wrong expiry date on the label');

  await traceAsCustomer(page, product);
  await expect(findText(page, /^Recalled by the plant/)).toBeVisible();
});

test('a holder goes from Home to its products that a recall affects', async ({ page, openApp }) => {
  const { plant, seedBatch, product } = await createChain();
  const inspector = await signInAsDemo('inspector');
  await inspector.post('/recalls', { recordId: seedBatch.id, reason: 'White spot virus' });
  await openApp(plant);

  await clickButton(page, 'View recalls');
  await clickButton(page, 'Affected lots');

  await expect(page.getByRole('button', { name: product.productType })).toContainText('Recalled');
});

test('a lifted recall leaves the trace', async ({ page, openApp }) => {
  const { seedBatch, product } = await createChain();
  const inspector = await signInAsDemo('inspector');
  await inspector.post('/recalls', { recordId: seedBatch.id, reason: 'White spot virus' });
  await openApp(inspector);

  await clickButton(page, 'Recalls');
  await clickButton(page.getByRole('group', { name: seedBatch.batchCode }), 'Lift recall');
  await fillField(page, 'Reason', 'The retest passed');
  await clickButton(page, 'Lift and seal');
  await findText(page, 'The recall is lifted').waitFor();

  await traceAsCustomer(page, product);
  await expect(findText(page, 'Recalled. Do not eat it.')).toHaveCount(0);
});
