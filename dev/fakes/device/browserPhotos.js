import { rethrowAs } from '../../../src/device/deviceError';
import { compressPhoto } from '../../../src/device/photoCompression';
import { drawImage, loadImage } from './canvas';
import { createLocalStorageMap } from './localStorageMap';

const dataUris = createLocalStorageMap('photos');

const decodeDataUri = (dataUri) =>
  Uint8Array.from(atob(dataUri.split(',')[1]), (character) => character.charCodeAt(0));

const computeSha256 = async (bytes) => {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
};

const storeImage = async (image) => {
  const { dataUri, byteCount } = await compressPhoto(image, ({ quality, ...size }) => {
    const jpegUri = drawImage(image, size).toDataURL('image/jpeg', quality / 100);
    return { dataUri: jpegUri, byteCount: decodeDataUri(jpegUri).length };
  });
  const fileName = `${crypto.randomUUID()}.jpg`;
  dataUris.set(fileName, dataUri);
  return { fileName, sha256: await computeSha256(decodeDataUri(dataUri)), byteCount };
};

export const photoFiles = {
  importPhoto: async (sourceUri) => {
    const image = await loadImage(sourceUri).catch(rethrowAs('photo_unreadable'));
    return storeImage(image).catch(rethrowAs('photo_storage_failed'));
  },
  hasFile: async (fileName) => dataUris.get(fileName) !== null,
  getUri: dataUris.get,
  getUploadPart: async (fileName) =>
    new File([decodeDataUri(dataUris.get(fileName))], fileName, { type: 'image/jpeg' }),
  deleteFile: async (fileName) => dataUris.delete(fileName),
};

export const gallery = {
  pickPhotos: (limit) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: limit > 1,
        onchange: () => resolve([...input.files].slice(0, limit).map(URL.createObjectURL)),
        oncancel: () => resolve([]),
      });
      input.click();
    }),
};
