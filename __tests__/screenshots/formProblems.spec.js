import {
  deletePhotoCopy,
  failStorageWrites,
  inflatePhotoEncodings,
} from '../../dev/fakes/device/pageControls';
import { createFarmWithSeed, createMember, createStockedFarm } from '../e2e/support/factories';
import { expect, test as baseTest } from './formFixtures';

const createImageFile = (_item, index) => ({
  name: `photo-${index}.svg`,
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90">
      <rect width="90" height="90" fill="hsl(${120 + index * 20} 40% 55%)"/>
    </svg>`,
  ),
});

const test = baseTest.extend({
  pickPhotos: ({ page, clickButton }, provide) =>
    provide(async (photoCount) => {
      const fileChooser = page.waitForEvent('filechooser');
      await clickButton('forms.photos.gallery');
      await (await fileChooser).setFiles(Array.from({ length: photoCount }, createImageFile));
    }),
  openHarvestForm: ({ openApp, clickButton, fillField }, provide) =>
    provide(async () => {
      const { farm } = await createStockedFarm();
      await openApp(farm);
      await clickButton('home.links.harvest_lot');
      await fillField('weightKg', '18');
    }),
});

test('form-photo', async ({ page, t, capture, clickButton, openHarvestForm, pickPhotos }) => {
  await openHarvestForm();
  await pickPhotos(6);
  await expect(page.getByText(t('forms.photos.position', { current: 6, total: 6 }))).toBeVisible();
  await clickButton('forms.photos.camera');
  await expect(
    page.getByText(t('forms.photos.errors.too_many_photos', { total: 6 })),
  ).toBeVisible();
  await capture('seventh');

  await clickButton('common.actions.back');
  await deletePhotoCopy(page);
  await clickButton('home.links.harvest_lot');
  await page.getByRole('button', { name: t('forms.photos.gallery') }).scrollIntoViewIfNeeded();
  await capture('missing-copy');
});

test('form-photo-too-large', async ({ page, t, capture, openHarvestForm, pickPhotos }) => {
  await openHarvestForm();
  await inflatePhotoEncodings(page);
  await pickPhotos(1);
  await expect(page.getByText(t('forms.photos.errors.photo_too_large'))).toBeVisible();
  await capture();
});

test('form-save-failed', async ({ page, t, capture, clickButton, fillField, openHarvestForm }) => {
  await openHarvestForm();
  await failStorageWrites(page);
  await fillField('weightKg', '21');
  await expect(page.getByText(t('errors.storage_failed'))).toBeVisible();
  await capture();
  await clickButton('common.actions.back');
  await capture('leaving');
});

test('form-no-stocking', async ({ openApp, capture, clickButton, waitForHeading }) => {
  const { farm } = await createFarmWithSeed();
  await openApp(farm);
  await clickButton('home.links.harvest_lot');
  await waitForHeading('forms.missing.cycles.title');
  await capture();
});

test('form-no-lots', async ({ openApp, capture, clickButton, waitForHeading }) => {
  await openApp(await createMember('transport'));
  await clickButton('home.links.trip');
  await waitForHeading('forms.missing.lots.title');
  await capture();
});

test('form-no-lots-pending', async ({ openApp, capture, clickButton, waitForHeading }) => {
  await openApp(await createMember('transport', { status: 'pending' }));
  await clickButton('home.links.trip');
  await waitForHeading('errors.facility_not_approved');
  await capture();
});
