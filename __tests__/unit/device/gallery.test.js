import { launchImageLibrary } from 'react-native-image-picker';

import { gallery } from '../../../src/device/gallery';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn(async () => ({})) }));

test('requests downscaled photos in a compatible format', async () => {
  await gallery.pickPhotos(4);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 4,
    maxWidth: 1280,
    maxHeight: 1280,
    assetRepresentationMode: 'compatible',
  });
});

test('returns at most `limit` uris when the picker ignores the limit', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await gallery.pickPhotos(2)).toEqual(['a', 'b']);
});

test('returns no uris on cancel', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

  expect(await gallery.pickPhotos(6)).toEqual([]);
});

test('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others' });

  await expect(gallery.pickPhotos(6)).rejects.toMatchObject({ code: 'gallery_unavailable' });
});
