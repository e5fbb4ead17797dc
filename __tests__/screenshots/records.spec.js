import { signInAsDemo } from '../e2e/support/api';
import { runSql } from '../e2e/support/database';
import {
  createChain,
  createHarvestLot,
  createMember,
  createSeedBatchDraft,
  createStockedFarm,
  inspectFacility,
} from '../e2e/support/factories';
import { clickButton, openRow, openTab } from '../e2e/support/pageSteps';
import { expect, test as baseTest } from './fixtures';

const FARM_FIELDS = { name: 'Tôm rừng Rạch Tàu' };

const test = baseTest.extend({
  openList: ({ page, openApp, t }, provide) =>
    provide(async (account) => {
      await openApp(account);
      await openTab(page, t('common.tabs.records'));
    }),

  /** Captures a sealed record's detail at its top and at its history. */
  captureDetail: ({ page, t, capture }, provide) =>
    provide(async () => {
      const history = page.getByRole('group', { name: t('records.history.title') });
      await expect(history).toBeVisible();
      await capture();
      await history.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await capture('history');
    }),
});

for (const login of ['hatchery', 'collector', 'plant']) {
  test(`records-list-${login}`, async ({ openList, capture }) => {
    await openList(await signInAsDemo(login));
    await capture();
  });
}

test('records-list-farm', async ({ page, openList, t, capture }) => {
  await openList(await signInAsDemo('farm'));
  await capture();
  await clickButton(page, t('records.list.sortAndFilter'));
  await capture('sort');
  await page.getByRole('radio', { name: t('records.list.kindFilters.farm_cycle') }).click();
  await capture('filtered');
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText(t('records.list.noMatchTitle'))).toBeVisible();
  await capture('no-match');
  await clickButton(page, t('records.list.clearFilters'));
  await clickButton(page, t('common.actions.new'));
  await capture('new');
});

test('records-list-empty', async ({ openList, capture }) => {
  await openList(await createMember('hatchery', { status: 'pending' }));
  await capture();
});

test('records-list-suspended', async ({ openList, capture }) => {
  const { farm } = await createStockedFarm(FARM_FIELDS);
  await inspectFacility(farm.facility, 'suspend', 'Chờ kết quả kiểm tra mẫu nước');
  await openList(farm);
  await capture();
});

test('records-list-unavailable', async ({ page, openList, t, capture }) => {
  const pendingRoutes = [];
  await page.route(/\/records(\?.*)?$/, (route) => pendingRoutes.push(route));
  await openList(await signInAsDemo('plant'));
  await capture('loading');
  const json = { code: 'database_unavailable', message: '', fieldErrors: [] };
  await Promise.all(pendingRoutes.map((route) => route.fulfill({ status: 503, json })));
  await expect(page.getByRole('button', { name: t('common.actions.retry') })).toBeVisible();
  await capture('error');
});

test('records-offline', async ({ page, context, openList, t, capture }) => {
  const { farm, cycle } = await createStockedFarm(FARM_FIELDS);
  const lot = await createHarvestLot(farm, cycle, { weightKg: 21 });
  await openList(farm);
  await expect(page.getByRole('button', { name: lot.code })).toBeVisible();
  await context.setOffline(true);
  await capture('list');
  await openRow(page, lot.code);
  await expect(page.getByText(t('records.notices.unverified'))).toBeVisible();
  await capture('detail');
});

test('records-draft', async ({ page, context, openList, t, capture }) => {
  const hatchery = await createMember('hatchery');
  const draft = await createSeedBatchDraft(hatchery);
  await openList(hatchery);
  await openRow(page, draft.batchCode);
  await capture();
  await clickButton(page, t('records.actions.archive'));
  await capture('archive');
  await clickButton(page, t('common.actions.cancel'));

  await clickButton(page, t('records.actions.edit'));
  await clickButton(page, t('common.actions.continue'));
  await clickButton(page, t('forms.photos.camera'));
  await clickButton(page, t('forms.photos.shutter'));
  await clickButton(page, t('common.actions.continue'));
  await context.route('**/commit', (route) => route.abort());
  await clickButton(page, t('forms.commit'));
  await expect(page.getByText(t('forms.receipt.waiting.message'))).toBeVisible();

  const reopenRecord = async (noticeName) => {
    await page.reload();
    await openTab(page, t('common.tabs.records'));
    await openRow(page, draft.batchCode);
    await expect(page.getByText(t(`records.notices.${noticeName}.title`))).toBeVisible();
  };
  await reopenRecord('waiting');
  await capture('waiting');
  await context.route('**/commit', (route) =>
    route.fulfill({
      status: 422,
      json: { code: 'batch_code_taken', message: '', fieldErrors: [] },
    }),
  );
  await reopenRecord('refused');
  await capture('refused');
});

test('records-seed-batch', async ({ page, openList, t, capture, captureDetail }) => {
  await openList(await signInAsDemo('hatchery'));
  await openRow(page, 'NC-PL15-01');
  await captureDetail();
  await clickButton(page, t('common.actions.more'));
  await capture('menu');
  await clickButton(page, t('records.actions.close'));
  await capture('close');
});

test('records-cycle', async ({ page, openList, t, captureDetail }) => {
  await openList(await signInAsDemo('farm'));
  await page.getByRole('radio', { name: t('common.statuses.harvested') }).click();
  await openRow(page, t('common.kinds.farm_cycle'));
  await captureDetail();
});

test('records-buyer-lot', async ({ page, openList, t, captureDetail }) => {
  await openList(await signInAsDemo('plant'));
  await openRow(page, t('common.statuses.processed'));
  await captureDetail();
});

test('records-trip', async ({ page, openList, t, capture }) => {
  await openList(await signInAsDemo('collector'));
  await page.getByRole('radio', { name: t('common.statuses.arrived') }).click();
  await openRow(page, t('common.statuses.arrived'));
  await capture();
});

test('records-product', async ({ page, openList, t, captureDetail }) => {
  await openList(await signInAsDemo('plant'));
  await openRow(page, t('common.statuses.released'));
  await captureDetail();
});

test('records-product-unreleased', async ({ page, openList, t, capture }) => {
  const { plant, product } = await createChain({ farmFields: FARM_FIELDS, isReleased: false });
  await openList(plant);
  await openRow(page, product.productType);
  await capture();
  await clickButton(page, t('records.actions.release'));
  await capture('release');
});

test('records-recalled', async ({ page, openList, t, captureDetail }) => {
  await openList(await signInAsDemo('plant'));
  await openRow(page, t('common.statuses.recalled'));
  await captureDetail();
});

test('records-corrected', async ({ page, openList, captureDetail }) => {
  const { farm, cycle } = await createStockedFarm(FARM_FIELDS);
  const lot = await createHarvestLot(farm, cycle, { weightKg: 185, sizeCount: 20 });
  const correction = { reason: 'Nhập thiếu dấu phẩy', changes: { weightKg: 18.5 } };
  await farm.post(`/records/${lot.id}/corrections`, correction);
  const inspector = await signInAsDemo('inspector');
  const note = 'Đã đối chiếu với phiếu cân, khối lượng sau đính chính là đúng.';
  await inspector.post('/inspections', {
    action: 'note',
    subjectType: 'lot',
    subjectId: lot.id,
    note,
  });
  await openList(farm);
  await openRow(page, lot.code);
  await captureDetail();
});

test('records-mismatch', async ({ page, openList, captureDetail }) => {
  const { farm, cycle } = await createStockedFarm(FARM_FIELDS);
  const lot = await createHarvestLot(farm, cycle, { weightKg: 18.5 });
  runSql(`UPDATE lot SET weight_kg = 185 WHERE id = '${lot.id}'`);
  await openList(farm);
  await openRow(page, lot.code);
  await captureDetail();
});
