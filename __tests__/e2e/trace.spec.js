import { denyCamera, showQrText } from '../../dev/fakes/device/pageControls';
import { runSql } from './support/database';
import { createChain } from './support/factories';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/settings';
import { openScanner, submitTraceCode } from './support/traceSteps';

const getVerifiedBadge = (page) => page.getByRole('button', { name: /^Verified/ });

test('acceptance 8: a scan without sign-in shows all stages, all sites and Verified', async ({
  page,
  openApp,
}) => {
  const { hatchery, farm, collector, plant, product } = await createChain();
  await openApp();
  await openScanner(page);

  await showQrText(page, `${API_URL}/t/${product.traceCode}`);

  await expect(getVerifiedBadge(page)).toBeVisible();
  const map = page.getByRole('group', { name: 'Map' });
  const membersByStage = {
    Hatched: hatchery,
    Farmed: farm,
    'Carried at 2 °C': collector,
    Packed: plant,
  };
  for (const [stageTitle, { facility }] of Object.entries(membersByStage)) {
    await expect(page.getByRole('button', { name: stageTitle })).toContainText(facility.name);
    await expect(map.getByRole('button', { name: facility.name })).toBeInViewport({ ratio: 1 });
  }
});

test('acceptance 9: a weight altered in the database gives Mismatch naming the event', async ({
  page,
  openApp,
}) => {
  const { farm, lot, product } = await createChain();
  const eventSeq = Number(runSql(`SELECT seq FROM ledger_event WHERE hash = '${lot.hash}'`));
  await openApp();
  await openScanner(page);
  await submitTraceCode(page, product.traceCode);
  await expect(getVerifiedBadge(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  runSql(`UPDATE lot SET weight_kg = 900 WHERE id = '${lot.id}'`);
  await submitTraceCode(page, product.traceCode);

  await expect(page.getByRole('heading', { name: 'Mismatch' })).toBeVisible();
  await expect(page.getByText(`Harvest ${lot.code}`)).toBeVisible();
  await expect(
    page.getByText(`${farm.facility.name} · Event ${eventSeq.toLocaleString('en')}`),
  ).toBeVisible();
  await expect(page.getByText(/^[59]00 kg$/)).toHaveText(['500 kg', '900 kg']);
});

test('acceptance 12: a typed code works when the camera is denied', async ({ page, openApp }) => {
  const { product } = await createChain();
  await denyCamera(page);
  await openApp();
  await openScanner(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await submitTraceCode(page, product.traceCode.toLowerCase());

  await expect(getVerifiedBadge(page)).toBeVisible();
});

test('an unreleased lot is not found', async ({ page, openApp }) => {
  const { product } = await createChain({ isReleased: false });
  await openApp();
  await openScanner(page);

  await submitTraceCode(page, product.traceCode);

  await expect(page.getByText('No product found for this code')).toBeVisible();
});

test('a stage shows the hash that the farm received when it sealed', async ({ page, openApp }) => {
  const { lot, product } = await createChain();
  await openApp();
  await openScanner(page);
  await submitTraceCode(page, product.traceCode);

  await page.getByRole('button', { name: 'Farmed' }).click();

  await expect(page.getByRole('button', { name: `Harvest ${lot.code}` })).toContainText(
    lot.hash.slice(0, 8),
  );
});

test('a recent scan survives a restart', async ({ page, openApp }) => {
  const { product } = await createChain();
  await openApp();
  await openScanner(page);
  await submitTraceCode(page, product.traceCode);
  await expect(getVerifiedBadge(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await openApp();
  await openScanner(page);

  await expect(page.getByRole('button', { name: product.productType })).toBeVisible();
});
