import { hash } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { photoFiles } from '../../../src/device/photoFiles';
import { createExifHeader } from './factories';

const mockFiles = new Map();
const mockBitmaps = new Set();
const mockGetFile = (uri) => mockFiles.get(uri.replace('file://', ''));

// Follows Android, where resizing to the same size shares the bitmap and disposing recycles it.
const mockWrapBitmap = (bitmap) => {
  mockBitmaps.add(bitmap);
  const { width, height, bytesPerPixel = 0.2 } = bitmap;
  return {
    width,
    height,
    dispose: () => mockBitmaps.delete(bitmap),
    rotateAsync: async () => mockWrapBitmap({ ...bitmap, width: height, height: width }),
    resizeAsync: async (newWidth, newHeight) =>
      mockWrapBitmap(
        newWidth === width ? bitmap : { ...bitmap, width: newWidth, height: newHeight },
      ),
    saveToFileAsync: async (path, format, quality) => {
      if (!mockBitmaps.has(bitmap)) throw new Error('Cannot compress a recycled bitmap');
      const size = Math.round((width * height * bytesPerPixel * quality) / 100);
      mockFiles.set(path, { format, width, height, size });
    },
  };
};

jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: async (uri) => {
      if (!mockGetFile(uri).width) throw new Error('Failed to load Image from file');
      return mockWrapBitmap({ ...mockGetFile(uri) });
    },
  },
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async (path) => mockFiles.has(path),
  hash: jest.fn(async (path, algorithm) => `${algorithm} of ${path}`),
  mkdir: async () => {},
  read: async (uri) => mockGetFile(uri).header ?? '',
  stat: async (path) => mockFiles.get(path),
  unlink: async (path) => {
    if (!mockFiles.delete(path)) throw new Error('ENOENT');
  },
}));

const SOURCE_PATH = '/cache/ao1.jpg';

const importFile = (file = {}) => {
  mockFiles.set(SOURCE_PATH, { format: 'jpg', width: 4000, height: 3000, ...file });
  return photoFiles.importPhoto(`file://${SOURCE_PATH}`);
};

const getCopy = ({ fileName }) => mockGetFile(photoFiles.getUri(fileName));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFiles.clear();
  mockBitmaps.clear();
});

test('identifies the copy by a file name without a directory', async () => {
  expect((await importFile()).fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
});

test('hashes the copy, not the source', async () => {
  const { fileName, sha256 } = await importFile();

  expect(sha256).toBe(`sha256 of /documents/photos/${fileName}`);
});

test('uploads from its own copy after the source is deleted', async () => {
  const { fileName } = await importFile();
  mockFiles.delete(SOURCE_PATH);

  expect(await photoFiles.hasFile(fileName)).toBe(true);
  expect(await photoFiles.getUploadPart(fileName)).toEqual({
    uri: `file:///documents/photos/${fileName}`,
    name: fileName,
    type: 'image/jpeg',
  });
});

test('reports a deleted copy as missing', async () => {
  const { fileName } = await importFile();

  await photoFiles.deleteFile(fileName);

  expect(await photoFiles.hasFile(fileName)).toBe(false);
});

test('ignores the deletion of an absent file', async () => {
  await expect(photoFiles.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

test('downscales a 9 MB JPEG to 1280 pixels', async () => {
  const photo = await importFile({ size: 9_000_000 });

  expect(getCopy(photo)).toEqual({ format: 'jpg', width: 1280, height: 960, size: 172_032 });
});

test('downscales a detailed photo further until it is within 250 kB', async () => {
  const photo = await importFile({ bytesPerPixel: 1 });

  expect(getCopy(photo)).toEqual({ format: 'jpg', width: 800, height: 600, size: 240_000 });
});

test('lowers the quality of a small photo without upscaling it', async () => {
  const photo = await importFile({ width: 600, height: 400, bytesPerPixel: 2 });

  expect(getCopy(photo)).toEqual({ format: 'jpg', width: 600, height: 400, size: 240_000 });
});

test('converts HEIC content in a .jpg file to JPEG', async () => {
  expect(getCopy(await importFile({ format: 'heic' })).format).toBe('jpg');
});

test('refuses a .jpg file that the phone cannot decode', async () => {
  await expect(importFile({ width: undefined })).rejects.toMatchObject({
    code: 'photo_unreadable',
  });
});

test('refuses a photo that no encoding makes small enough and keeps no copy', async () => {
  await expect(importFile({ bytesPerPixel: 3 })).rejects.toMatchObject({ code: 'photo_too_large' });
  expect([...mockFiles.keys()]).toEqual([SOURCE_PATH]);
});

test('rejects with photo_storage_failed on a file system error', async () => {
  hash.mockRejectedValueOnce(new Error('EIO'));

  await expect(importFile()).rejects.toMatchObject({ code: 'photo_storage_failed' });
});

test.each([
  ['android', 960],
  ['ios', 1280],
])(
  'on %s, a decoded landscape image with EXIF orientation 6 is stored %i wide',
  async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(getCopy(await importFile({ header: createExifHeader(6) })).width).toBe(expected);
  },
);

test('frees every bitmap', async () => {
  await importFile({ header: createExifHeader(6), bytesPerPixel: 1 });

  expect(mockBitmaps.size).toBe(0);
});
