import { signInAsDemo } from '../e2e/support/api';
import { createMember, inspectFacility } from '../e2e/support/factories';
import { createFarmWithCollector, FARM_NAME } from '../e2e/support/handoverSteps';
import { findText } from '../e2e/support/pageSteps';
import { test } from './fixtures';

const waitForEvents = async (page, t) => {
  await findText(page, t('home.latestEvents')).waitFor();
  await page.getByLabel(t('common.loading')).first().waitFor({ state: 'detached' });
};

for (const login of ['hatchery', 'farm', 'collector', 'plant', 'pending']) {
  test(`home-${login}`, async ({ page, openApp, t, capture }) => {
    await openApp(await signInAsDemo(login));
    await waitForEvents(page, t);
    await capture();
  });
}

test('home-suspended', async ({ page, openApp, t, capture }) => {
  const farm = await createMember('farm', { name: FARM_NAME });
  await inspectFacility(farm.facility, 'suspend', 'Mẫu tôm có dư lượng kháng sinh');
  await openApp(farm);
  await waitForEvents(page, t);
  await capture();
});

test('home-recall', async ({ page, openApp, t, capture }) => {
  const { collector, seedBatch } = await createFarmWithCollector();
  const inspector = await signInAsDemo('inspector');
  await inspector.post('/recalls', {
    recordId: seedBatch.id,
    reason: 'Tôm giống nhiễm bệnh đốm trắng',
  });
  await openApp(collector);
  await waitForEvents(page, t);
  await capture();
});

test('home-loading', async ({ page, openApp, t, capture }) => {
  await page.route(/\/(home|balances|handovers)/, () => {});
  await openApp(await signInAsDemo('farm'));
  await findText(page, t('home.latestEvents')).waitFor();
  await capture();
});

test('home-error', async ({ page, openApp, t, capture }) => {
  await page.route(/\/(home|balances|handovers)/, (route) => route.abort());
  await openApp(await signInAsDemo('farm'));
  await findText(page, t('common.states.offlineTitle')).waitFor();
  await capture();
});
