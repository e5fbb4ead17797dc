import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { v4 as createUuid } from 'uuid';

import { rethrowAs } from './deviceError';
import { parseExifRotation } from './exifRotation';
import { withImage, withResizedImage } from './nativeImage';
import { compressPhoto } from './photoCompression';

// The system never clears this directory. iOS moves it on updates, so callers store file names.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const HEADER_BYTE_COUNT = 65_536;

const getPath = (fileName) => `${PHOTO_DIRECTORY}/${fileName}`;
const getUri = (fileName) => `file://${getPath(fileName)}`;
const hasFile = (fileName) => exists(getPath(fileName));

const deleteFile = async (fileName) => {
  if (await hasFile(fileName)) await unlink(getPath(fileName));
};

// iOS applies the EXIF orientation when it decodes an image. Android ignores it.
const readRotation = async (uri) =>
  Platform.OS === 'android' ? parseExifRotation(await read(uri, HEADER_BYTE_COUNT, 0, 'ascii')) : 0;

// The system decoder detects the format from the content, whatever the file's extension.
const loadUprightImage = async (uri) => {
  const degrees = await readRotation(uri);
  const image = await Images.loadFromFileAsync(uri);
  return degrees === 0 ? image : withImage(image, () => image.rotateAsync(degrees));
};

const storeImage = async (image, fileName) => {
  const path = getPath(fileName);
  await mkdir(PHOTO_DIRECTORY);
  const { byteCount } = await compressPhoto(image, async ({ quality, ...size }) => {
    await withResizedImage(image, size, (resized) => resized.saveToFileAsync(path, 'jpg', quality));
    return { byteCount: (await stat(path)).size };
  });
  return { fileName, sha256: await hash(path, 'sha256'), byteCount };
};

/** Stores an upright, downscaled JPEG copy that outlives the source and the cache. */
const importPhoto = async (sourceUri) => {
  const image = await loadUprightImage(sourceUri).catch(rethrowAs('photo_unreadable'));
  const fileName = `${createUuid()}.jpg`;
  return withImage(image, () => storeImage(image, fileName))
    .catch(async (error) => {
      await deleteFile(fileName);
      throw error;
    })
    .catch(rethrowAs('photo_storage_failed'));
};

export const photoFiles = {
  importPhoto,
  hasFile,
  getUri,
  getUploadPart: async (name) => ({ uri: getUri(name), name, type: 'image/jpeg' }),
  deleteFile,
};
