import { denyCamera } from '../../dev/fakes/device/pageControls';
import { signInAsDemo } from '../e2e/support/api';
import {
  commitRecord,
  createFarmWithSeed,
  createHarvestLot,
  createMember,
  createSeedBatch,
  createStockedFarm,
  getDateFromToday,
  inspectFacility,
  transferRecord,
} from '../e2e/support/factories';
import { openTab } from '../e2e/support/pageSteps';
import { expect, test } from './formFixtures';

const createStocking = ({ farm, pond, seedBatch }, fields) =>
  commitRecord(farm, { kind: 'farm_cycle', pondId: pond.id, seedBatchId: seedBatch.id, ...fields });

const createLotHolder = async (role, weightsKg) => {
  const { farm, cycle } = await createStockedFarm({ name: 'Vuông tôm Rạch Gốc' });
  const holder = await createMember(role);
  for (const weightKg of weightsKg) {
    await transferRecord(farm, holder, await createHarvestLot(farm, cycle, { weightKg }));
  }
  return holder;
};

test('form-seed-batch', async ({
  page,
  openApp,
  t,
  capture,
  clickButton,
  fillField,
  waitForHeading,
}) => {
  await openApp(await createMember('hatchery'));
  await clickButton('home.links.seed_batch');
  await clickButton('common.actions.continue');
  await capture('errors');
  await fillField('batchCode', 'NC-PL15-0412');
  await fillField('broodstockOrigin', 'Biển Rạch Gốc');
  await fillField('quantity', '2.000.000');
  await page.getByRole('radio', { name: t('common.testResults.pass'), exact: true }).click();
  await capture('details');
  await clickButton('common.actions.continue');
  await capture('photos-empty');
  await clickButton('forms.photos.camera');
  await capture('camera');
  await clickButton('forms.photos.shutter');
  await clickButton('forms.photos.open', { number: 1 });
  await capture('viewer');
  await clickButton('common.actions.close');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('forms.photos.gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'ao1.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await capture('photos');
  await clickButton('common.actions.continue');
  await capture('review');
  await clickButton('forms.commit');
  await waitForHeading('forms.receipt.sealed.title');
  await capture('sealed');
});

test('form-facility', async ({
  page,
  openApp,
  t,
  capture,
  clickButton,
  fillField,
  waitForHeading,
}) => {
  const hatchery = await createMember('hatchery', { status: 'pending' });
  await openApp(hatchery);
  await clickButton('home.links.seed_batch');
  await capture('pending');
  await fillField('batchCode', 'NC-PL15-0412');
  await fillField('broodstockOrigin', 'Biển Rạch Gốc');
  await fillField('quantity', '500000');
  await page.getByRole('radio', { name: t('common.testResults.pending') }).click();
  await clickButton('common.actions.continue');
  await clickButton('common.actions.continue');
  await clickButton('forms.commit');
  await capture('not-approved');
  await inspectFacility(hatchery.facility, 'approve');
  await inspectFacility(hatchery.facility, 'suspend', 'Giấy phép hết hạn');
  await waitForHeading('forms.suspended.title');
  await capture('suspended');
});

test('form-harvest', async ({
  context,
  openApp,
  capture,
  clickButton,
  fillField,
  waitForHeading,
  page,
}) => {
  const chain = await createStockedFarm();
  await createStocking(chain, { stockedOn: getDateFromToday(-90), stockedQty: 20_000 });
  await openApp(chain.farm);
  await clickButton('home.links.harvest_lot');
  await fillField('weightKg', '12.450');
  await context.setOffline(true);
  await capture('ambiguous');
  await page.getByRole('button', { name: '12 kg 450 g' }).click();
  await capture();
  await clickButton('forms.cycles.change');
  await capture('stockings');
  await clickButton('common.actions.done');
  await clickButton('forms.commit');
  await capture('confirmation');
  await clickButton('forms.review.confirm');
  await waitForHeading('forms.receipt.waiting.title');
  await capture('waiting');
});

test('form-pond-log', async ({ page, openApp, capture, clickButton, fillField }) => {
  await denyCamera(page);
  await openApp(await signInAsDemo('farm'));
  await clickButton('home.links.pond_log');
  await fillField('salinityPpt', '22');
  await capture();
  await clickButton('common.actions.back');
  await clickButton('home.links.pond_log');
  await capture('restored');
  await clickButton('forms.photos.camera');
  await capture('camera-denied');
  await clickButton('fields.labels.date');
  await capture('date');
});

test('form-stocking', async ({
  context,
  openApp,
  capture,
  clickButton,
  fillField,
  waitForHeading,
}) => {
  const chain = await createFarmWithSeed();
  await openApp(chain.farm);
  await clickButton('home.links.farm_cycle');
  await fillField('stockedQty', '120.000');
  await clickButton('common.actions.continue');
  await capture('over-balance');
  await fillField('stockedQty', '60.000');
  await clickButton('common.actions.continue');
  await clickButton('common.actions.continue');
  await context.setOffline(true);
  await clickButton('forms.commit');
  await waitForHeading('forms.receipt.waiting.title');
  await createStocking(chain, { stockedOn: getDateFromToday(0), stockedQty: 60_000 });
  await context.setOffline(false);
  await waitForHeading('forms.receipt.refused.title');
  await capture('refused');
  await clickButton('forms.receipt.nextSteps.openDraft');
  await capture('reopened');
});

test('form-merge', async ({ page, openApp, capture, clickButton }) => {
  await openApp(await createLotHolder('transport', [18.5, 21, 12.4, 26, 9.8, 15, 22.3, 30]));
  await clickButton('home.links.buyer_lot');
  await clickButton('forms.lots.inputsLabel');
  await page.getByRole('checkbox').first().click();
  await capture('lots');
  await clickButton('common.actions.done');
  await capture();
  await clickButton('common.actions.continue');
  await clickButton('common.actions.continue');
  await capture('review');
});

test('form-trip', async ({ page, openApp, capture, clickButton, fillField, waitForHeading }) => {
  await openApp(await createLotHolder('transport', [412, 380.5]));
  await clickButton('home.links.trip');
  await clickButton('forms.lots.tripLabel');
  await page.getByRole('checkbox').first().click();
  await clickButton('common.actions.done');
  await fillField('vehiclePlate', '69C-123.45');
  await fillField('tempC', '18');
  await clickButton('fields.toggleSign');
  await capture();
  await clickButton('common.actions.continue');
  await clickButton('common.actions.continue');
  await clickButton('forms.commit');
  await waitForHeading('forms.receipt.sealed.title');
  await capture('sealed');
  await clickButton('forms.receipt.viewRecord');
  await clickButton('records.actions.arrive');
  await capture('arrival');
});

test('form-product', async ({ page, openApp, capture, clickButton, fillField }) => {
  await openApp(await createLotHolder('plant', [450, 320.5]));
  await clickButton('home.links.product_lot');
  await clickButton('forms.lots.inputsLabel');
  await page.getByRole('checkbox').first().click();
  await clickButton('common.actions.done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await fillField('netKg', '720');
  await capture();
  await clickButton('fields.labels.expiresOn');
  await capture('shelf-life');
});

test('form-correction', async ({ page, openApp, t, capture, clickButton, fillField }) => {
  const hatchery = await createMember('hatchery');
  const batch = await createSeedBatch(hatchery, { testResult: 'pending' });
  await openApp(hatchery);
  await openTab(page, t('common.tabs.records'));
  await page.getByRole('button', { name: batch.batchCode }).click();
  await clickButton('records.actions.correct');
  await fillField('quantity', '1.800.000');
  await capture();
  await page.getByRole('radio', { name: t('common.testResults.fail') }).click();
  await fillField('correctionReason', 'Có kết quả xét nghiệm');
  await clickButton('forms.correction.review');
  await capture('changes');
});

test('ponds', async ({ openApp, capture, clickButton, fillField, waitForHeading }) => {
  await openApp(await createMember('farm'));
  await clickButton('home.links.harvest_lot');
  await waitForHeading('forms.missing.ponds.title');
  await capture('required');
  await clickButton('common.actions.back');
  await clickButton('home.links.ponds');
  await waitForHeading('forms.ponds.emptyTitle');
  await capture('empty');
  await clickButton('forms.ponds.add');
  await fillField('pondName', 'Vuông Đông');
  await fillField('areaM2', '5');
  await clickButton('forms.ponds.save');
  await capture('hectares');
  await fillField('areaM2', '35.000');
  await capture('form');
  await openApp(await signInAsDemo('farm'));
  await clickButton('home.links.ponds');
  await capture('list');
});
