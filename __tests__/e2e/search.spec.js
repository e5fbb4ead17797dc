import { createMember } from './support/factories';
import { expect, test } from './support/fixtures';
import { openSearch } from './support/traceSteps';

const searchFacilities = async ({ page, openApp }, text) => {
  await openApp();
  await openSearch(page);
  await page.getByRole('searchbox').fill(text);
};

const getRows = (page) => page.getByRole('button').filter({ hasText: ' · ' });

const showMap = async (page) => {
  await page.getByRole('radio', { name: 'Map' }).click();
  return page.getByRole('group', { name: 'Map' });
};

test('acceptance 11: a district name finds only its facilities, in list and map', async ({
  page,
  openApp,
}) => {
  const district = `Vĩnh Lợi ${Date.now()}`;
  const match = await createMember('farm', { district, lat: 9.35, lng: 105.7 });
  const other = await createMember('farm', { district: 'Giá Rai', lat: 9.24, lng: 105.46 });

  await searchFacilities({ page, openApp }, district);

  await expect(getRows(page).filter({ hasText: match.facility.name })).toBeVisible();
  await expect(getRows(page).filter({ hasNotText: district })).toHaveCount(0);
  const map = await showMap(page);
  await expect(page.getByText('1 facility found')).toBeVisible();
  await expect(map.getByRole('button', { name: match.facility.name })).toBeVisible();
  await expect(map.getByRole('button', { name: other.facility.name })).toHaveCount(0);
});

test('"dam doi" finds Đầm Dơi in list and map', async ({ page, openApp }) => {
  await searchFacilities({ page, openApp }, 'dam doi');

  await expect(getRows(page).filter({ hasText: 'Trại giống Tân Thuận' })).toBeVisible();
  await expect(getRows(page).filter({ hasNotText: 'Đầm Dơi' })).toHaveCount(0);
  const map = await showMap(page);
  await page.getByRole('radio', { name: 'Hatchery' }).click();
  await map.getByRole('button', { name: 'Trại giống Tân Thuận' }).click();
  await expect(page.getByText('Hatchery · Đầm Dơi')).toBeVisible();
});

test('a customer does not find a pending facility', async ({ page, openApp }) => {
  const { facility } = await createMember('farm', { status: 'pending' });

  await searchFacilities({ page, openApp }, facility.code);

  await expect(page.getByText('No facility matches')).toBeVisible();
});

test('a pin stays where a drag leaves it', async ({ page, openApp }) => {
  await searchFacilities({ page, openApp }, 'TTHUAN');
  await expect(getRows(page)).toHaveCount(1);
  const pin = (await showMap(page)).getByRole('button', { name: 'Trại giống Tân Thuận' });
  const getPinTop = async () => Math.round((await pin.boundingBox()).y);
  const initialTop = await getPinTop();

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(60, 520, { steps: 12 });
  await expect.poll(getPinTop).toBeGreaterThan(initialTop + 100);
  const draggedTop = await getPinTop();
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show all pins' })).toBeVisible();
  expect(await getPinTop()).toBe(draggedTop);
});
