import { createNetworkError } from '../../../dev/fakes/backend';
import { saveDraft } from '../../../src/sync/drafts';
import { commitDrafts } from '../../../src/sync/outbox';
import { advanceTime } from '../../support/clock';
import { buildDraft, importPhoto } from '../../support/queueFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

let app;
let photos;

beforeEach(async () => {
  app = await startSyncApp();
  photos = [await importPhoto(app.device), await importPhoto(app.device)];
});

afterEach(() => app.kill());

const buildHarvest = (id = 'lot-1') => buildDraft('harvest_lot', id, {}, photos);

const checkCopiesExist = () =>
  Promise.all(photos.map(({ fileName }) => app.device.photoFiles.hasFile(fileName)));

test('photos attached offline are sealed with the record after a restart', async () => {
  await app.setOnline(false);
  await app.dispatch(commitDraft(buildHarvest()));
  await app.restart();

  await app.setOnline(true);

  expect(app.backend.events[0].photos).toEqual(photos.map((photo) => photo.sha256));
});

test('the copies are deleted once the record is sealed', async () => {
  await app.dispatch(commitDraft(buildHarvest()));

  expect(await checkCopiesExist()).toEqual([false, false]);
});

test('the copies stay when the commit is refused', async () => {
  app.backend.refuse('POST /records/:id/commit', 422, 'facility_not_approved');

  await app.dispatch(commitDraft(buildHarvest()));

  expect(await checkCopiesExist()).toEqual([true, true]);
});

test('a missing copy is named and nothing seals', async () => {
  await app.device.photoFiles.deleteFile('photo-2.jpg');

  await app.dispatch(commitDraft(buildHarvest()));

  expect(app.backend.events).toEqual([]);
  expect(app.findLocalRecord('lot-1').lastError).toMatchObject({
    code: 'photo_copy_missing',
    params: { fileName: 'photo-2.jpg', photoNumber: 2 },
  });
});

test('a retry does not upload a photo that already arrived', async () => {
  const upload = jest.fn((request, next) => next());
  upload.mockImplementationOnce((request, next) => next());
  upload.mockRejectedValueOnce(createNetworkError());
  app.backend.reply('POST /photos', upload);

  await app.dispatch(commitDraft(buildHarvest()));
  await app.restart();

  const uploadedHashes = upload.mock.calls.map(([{ body }]) => body.sha256.at(-1));
  expect(uploadedHashes).toEqual(['1', '2', '2']);
});

test.each([
  ['POST /photos', 60_000],
  ['PUT /records/:id', 15_000],
])('%s has a timeout of %i ms', async (route, expectedTimeoutMs) => {
  await app.dispatch(commitDraft(buildHarvest()));

  expect(app.backend.getRequests(route)[0].timeoutMs).toBe(expectedTimeoutMs);
});

test('records that share their copies all seal with them', async () => {
  await app.dispatch(commitDrafts([buildHarvest('lot-1'), buildHarvest('lot-2')]));
  await advanceTime();

  expect(app.backend.events.map((event) => event.photos.length)).toEqual([2, 2]);
});

test('removing a photo from a draft deletes its copy', async () => {
  await app.dispatch(saveDraft(buildHarvest()));
  await app.dispatch(saveDraft({ ...buildHarvest(), photos: [photos[1]] }));

  expect(await checkCopiesExist()).toEqual([false, true]);
});
