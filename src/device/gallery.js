import { launchImageLibrary } from 'react-native-image-picker';

import { DeviceError } from './deviceError';
import { MAX_PHOTO_SIDE } from './photoCompression';

export const gallery = {
  /** Opens the system photo picker, which needs no permission. Resolves to [] on cancel. */
  pickPhotos: async (limit) => {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      maxWidth: MAX_PHOTO_SIDE,
      maxHeight: MAX_PHOTO_SIDE,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new DeviceError('gallery_unavailable', errorMessage ?? errorCode);
    // Pickers before Android 13 ignore selectionLimit.
    return assets.slice(0, limit).map(({ uri }) => uri);
  },
};
