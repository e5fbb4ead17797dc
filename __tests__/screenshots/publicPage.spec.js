import { runSql } from '../e2e/support/database';
import { createChain, getDateFromToday } from '../e2e/support/factories';
import { API_URL } from '../e2e/support/settings';
import { test } from './fixtures';

const openPage = (page, code) => page.goto(`${API_URL}/t/${code}`);

test('page-verified', async ({ page, capture }) => {
  const { product } = await createChain();
  await openPage(page, product.traceCode);
  await capture();
  await page.getByRole('group').last().click();
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await capture('details');
});

test('page-mismatch', async ({ page, capture }) => {
  const { lot, product } = await createChain();
  runSql(`UPDATE lot SET weight_kg = 900 WHERE id = '${lot.id}'`);
  await openPage(page, product.traceCode);
  // The other tests audit the same database.
  runSql(`UPDATE lot SET weight_kg = 500 WHERE id = '${lot.id}'`);
  await capture();
});

test('page-recalled', async ({ page, capture }) => {
  const { plant, product } = await createChain();
  await plant.post('/recalls', { recordId: product.id, reason: 'Dư lượng kháng sinh vượt mức' });
  await openPage(page, product.traceCode);
  await capture();
});

test('page-expired', async ({ page, capture }) => {
  const { plant, collector, trip, product } = await createChain();
  const packedOn = getDateFromToday(-2);
  const reason = 'Nhập nhầm ngày';
  await collector.post(`/records/${trip.id}/corrections`, {
    reason,
    changes: { departAt: `${packedOn}T05:10:00+07:00`, arriveAt: `${packedOn}T08:30:00+07:00` },
  });
  await plant.post(`/records/${product.id}/corrections`, {
    reason,
    changes: { packedOn, expiresOn: getDateFromToday(-1) },
  });
  await openPage(page, product.traceCode);
  await capture();
});

test('page-not-found', async ({ page, capture }) => {
  await openPage(page, 'K7M2Q9XW4A');
  await capture();
});
