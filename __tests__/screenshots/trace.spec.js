import { denyCamera, showQrText } from '../../dev/fakes/device/pageControls';
import { runSql } from '../e2e/support/database';
import { createChain } from '../e2e/support/factories';
import { openScanner, submitTraceCode } from '../e2e/support/traceSteps';
import { test as baseTest } from './fixtures';

const DEMO_PRODUCT_TYPES = {
  verified: 'Tôm sú nguyên con đông lạnh',
  certified: 'Tôm sú sinh thái bỏ đầu',
  recalled: 'Tôm sú lột vỏ đông lạnh',
  expired: 'Tôm sú tươi ướp đá',
};

const getDemoCode = (state) =>
  runSql(`SELECT trace_code FROM product_lot
    WHERE product_type = '${DEMO_PRODUCT_TYPES[state]}' ORDER BY packed_on LIMIT 1`);

const test = baseTest.extend({
  openTrace: ({ page, openApp, t }, provide) =>
    provide(async (code) => {
      await openApp();
      await openScanner(page, t);
      await submitTraceCode(page, code, t);
      await page.getByRole('group', { name: t('map.label') }).waitFor();
    }),
});

for (const state of ['verified', 'recalled', 'expired']) {
  test(`trace-${state}`, async ({ openTrace, capture }) => {
    await openTrace(getDemoCode(state));
    await capture();
  });
}

test('trace-certified', async ({ page, openTrace, t, capture }) => {
  await openTrace(getDemoCode('certified'));
  await page.getByText(t('trace.product.expiresOn'), { exact: true }).scrollIntoViewIfNeeded();
  await capture();
  await page.getByRole('button', { name: t('common.statuses.verified') }).click();
  await capture('explanation');
});

test('trace-mismatch', async ({ page, openTrace, t, capture }) => {
  const { lot, product } = await createChain();
  runSql(`UPDATE lot SET weight_kg = 900 WHERE id = '${lot.id}'`);
  await openTrace(product.traceCode);
  await capture();
  await page.getByRole('button', { name: t('trace.timeline.changed') }).click();
  await page.getByRole('button', { name: lot.code }).first().waitFor();
  await capture('stage');
});

test('trace-failed-seed-test', async ({ openTrace, capture }) => {
  const { hatchery, seedBatch, product } = await createChain();
  await hatchery.post(`/records/${seedBatch.id}/corrections`, {
    reason: 'Xét nghiệm lại',
    changes: { testResult: 'fail' },
  });
  await openTrace(product.traceCode);
  await capture();
});

test('trace-stage', async ({ page, openTrace, t, capture }) => {
  const name = 'Vuông tôm Bà Thanh';
  await openTrace(getDemoCode('verified'));
  await page.getByText(t('trace.stages.farm.title'), { exact: true }).click();
  await capture('facilities');
  await page.getByRole('button', { name: t('trace.stage.siteEvents', { name }) }).click();
  await page.getByRole('button', { name: t('common.kinds.farm_cycle') }).click();
  await capture('events');
});

test('trace-scanner', async ({ page, openTrace, t, capture }) => {
  await openTrace(getDemoCode('verified'));
  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await capture();
  await showQrText(page, 'https://example.com/menu');
  await capture('foreign-code');
});

test('trace-camera-denied', async ({ page, openApp, t, capture }) => {
  await denyCamera(page);
  await openApp();
  await openScanner(page, t);
  await submitTraceCode(page, 'K7M2Q 9X', t);
  await capture();
});

test('trace-not-found', async ({ page, openApp, t, capture }) => {
  await openApp();
  await openScanner(page, t);
  await submitTraceCode(page, 'K7M2Q 9XW4A', t);
  await page.getByText(t('errors.product_not_found')).waitFor();
  await capture();
});

test('trace-offline', async ({ page, openApp, t, capture }) => {
  await page.route('**/trace/*', (route) => route.abort());
  await openApp();
  await openScanner(page, t);
  await submitTraceCode(page, 'K7M2Q 9XW4A', t);
  await page.getByText(t('common.states.offlineTitle')).waitFor();
  await capture();
});
