import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/fakes/device/memoryDevice';
import { advanceTime } from '../../support/clock';
import { fillField, pressButton } from '../../support/interactions';
import { killApp } from '../../support/previousLaunch';
import { commitSinglePageForm, renderRecordForm } from '../../support/renderForm';
import { buildCycle } from '../../support/stockFactories';

const renderHarvestForm = (deviceOverrides) =>
  renderRecordForm('harvest_lot', {
    stock: { cycles: [buildCycle()] },
    device: createMemoryDevice(deviceOverrides),
  });

const createGallery = (photoCount) => ({
  pickPhotos: async () => Array.from({ length: photoCount }, (_uri, index) => `${index}.jpg`),
});

const countThumbnails = () => screen.queryAllByRole('button', { name: /^Open photo/ }).length;

test('a camera photo and a gallery photo are sealed with the record', async () => {
  const { backend } = await renderHarvestForm();
  await fillField('Weight', '18,5');

  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Gallery');
  await commitSinglePageForm();

  expect(backend.events[0].photos).toHaveLength(2);
});

test('a denied camera explains itself and leads to the settings', async () => {
  const openSettings = jest.fn();
  await renderHarvestForm({ camera: { requestPermission: async () => 'denied', openSettings } });

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['photo_too_large', /too large/],
  ['photo_unreadable', /cannot be read as a photo/],
  ['photo_storage_failed', /could not be saved/],
])('%s is explained when the photo is attached', async (code, message) => {
  const importPhoto = () => Promise.reject(Object.assign(new Error(code), { code }));
  await renderHarvestForm({ photoFiles: { importPhoto } });

  await pressButton('Gallery');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(countThumbnails()).toBe(0);
});

test('one unreadable file does not stop the others', async () => {
  const { device } = await renderHarvestForm({ gallery: createGallery(3) });
  jest.spyOn(device.photoFiles, 'importPhoto').mockRejectedValueOnce({ code: 'photo_unreadable' });

  await pressButton('Gallery');

  expect(countThumbnails()).toBe(2);
});

test('a seventh photo from the gallery is refused', async () => {
  await renderHarvestForm({ gallery: createGallery(7) });

  await pressButton('Gallery');

  expect(countThumbnails()).toBe(6);
  expect(screen.getByText(/at most 6 photos/)).toBeOnTheScreen();
});

test('the camera does not open for a seventh photo', async () => {
  await renderHarvestForm({ gallery: createGallery(6) });
  await pressButton('Gallery');

  await pressButton('Camera');

  expect(screen.queryByTestId('photo-camera')).toBeNull();
  expect(screen.getByText(/at most 6 photos/)).toBeOnTheScreen();
});

test('Commit is disabled while a photo is being copied', async () => {
  await renderHarvestForm({ photoFiles: { importPhoto: () => new Promise(() => {}) } });

  await pressButton('Gallery');

  expect(screen.getByRole('button', { name: 'Commit' })).toBeDisabled();
});

test('the same photo is not attached twice', async () => {
  const { device } = await renderHarvestForm({ gallery: createGallery(2) });
  jest
    .spyOn(device.photoFiles, 'importPhoto')
    .mockImplementation(async (fileName) => ({ fileName, sha256: 'a'.repeat(64) }));

  await pressButton('Gallery');

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  expect(screen.getByText('This photo is already attached.')).toBeOnTheScreen();
});

test('removing a photo deletes its copy', async () => {
  const { device } = await renderHarvestForm();
  await pressButton('Gallery');
  await advanceTime(1000);

  await pressButton('Remove photo 1');
  await advanceTime(1000);

  expect(await device.photoFiles.hasFile('photo-1.jpg')).toBe(false);
});

test('a restored draft names the photo whose copy is missing', async () => {
  const app = await renderHarvestForm({ gallery: createGallery(2) });
  await pressButton('Gallery');
  await advanceTime(1000);
  await app.device.photoFiles.deleteFile('photo-2.jpg');

  await renderRecordForm('harvest_lot', await killApp(app));

  expect(screen.getByText(/^Photo 2 .+/)).toBeOnTheScreen();
});

test('a missing copy stops the commit', async () => {
  const { backend, device } = await renderHarvestForm();
  await fillField('Weight', '18,5');
  await pressButton('Gallery');
  await device.photoFiles.deleteFile('photo-1.jpg');

  await commitSinglePageForm();

  expect(screen.getByText(/^Photo 1 .+/)).toBeOnTheScreen();
  expect(backend.events).toEqual([]);
});

test('the viewer opens at the tapped photo and moves to the next', async () => {
  await renderHarvestForm({ gallery: createGallery(3) });
  await pressButton('Gallery');

  await pressButton('Open photo 2');
  await pressButton('Next photo');

  expect(screen.getByLabelText('Photo 3')).toHaveProp('source', {
    uri: 'file:///photos/photo-3.jpg',
  });
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});
