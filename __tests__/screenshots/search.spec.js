import { signInAsDemo } from '../e2e/support/api';
import { openTab } from '../e2e/support/pageSteps';
import { openSearch } from '../e2e/support/traceSteps';
import { test } from './fixtures';

const FARM_NAME = 'Vuông tôm rừng Rạch Gốc';
const HATCHERY_NAME = 'Trại giống Tân Thuận';

test('search-list', async ({ page, openApp, t, capture }) => {
  await openApp();
  await openSearch(page, t);
  await page.getByRole('button', { name: ' · ' }).first().waitFor();
  await capture();
  await page.getByRole('button', { name: t('search.districtFilter') }).click();
  await capture('districts');
  await page.getByRole('dialog').getByRole('button', { name: 'U Minh' }).first().click();
  await page.getByText(t('search.noMatchTitle')).waitFor();
  await capture('no-match');
});

test('search-map', async ({ page, openApp, t, capture }) => {
  await openApp();
  await openSearch(page, t);
  await page.getByRole('radio', { name: t('map.label') }).click();
  await page.getByRole('group', { name: t('map.label') }).waitFor();
  await capture();
  await page.getByRole('searchbox').fill('dam');
  await page.getByRole('radio', { name: t('common.roles.hatchery') }).click();
  await page.getByRole('button', { name: HATCHERY_NAME }).click();
  await capture('selected');
});

test('search-offline', async ({ page, openApp, t, capture }) => {
  await page.route('**/facilities*', (route) => route.abort());
  await openApp();
  await openSearch(page, t);
  await page.getByText(t('common.states.offlineTitle')).waitFor();
  await capture();
});

test('search-facility', async ({ page, openApp, t, capture }) => {
  await openApp();
  await openSearch(page, t);
  await page.getByRole('searchbox').fill(FARM_NAME);
  await page.getByRole('button', { name: FARM_NAME }).first().click();
  await page.getByText(t('search.detail.products')).waitFor();
  await capture();
});

test('search-inspector', async ({ page, openApp, t, capture }) => {
  await openApp(await signInAsDemo('inspector'));
  await openTab(page, t('common.tabs.search'));
  await page.getByRole('radio', { name: t('common.statuses.pending') }).click();
  const pendingRow = page.getByRole('button', { name: t('common.statuses.pending') }).first();
  await pendingRow.waitFor();
  await capture();
  await pendingRow.click();
  await page.getByRole('button', { name: t('search.detail.review') }).waitFor();
  await capture('facility');
});
