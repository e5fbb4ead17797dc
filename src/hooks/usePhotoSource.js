import { useCallback } from 'react';

import useDevice from './useDevice';

/**
 * Returns `getPhotoSource(photo, size)`: the `source` of an Image for a copy on the phone or for a
 * server photo, whose addresses carry their own signature. `size` is 'display' or 'thumbnail'.
 */
const usePhotoSource = () => {
  const { photoFiles, settings } = useDevice();
  return useCallback(
    (photo, size = 'display') => {
      if (photo.fileName) return { uri: photoFiles.getUri(photo.fileName) };
      const path = size === 'thumbnail' ? photo.thumbnailUri : photo.displayUri;
      return { uri: settings.apiUrl + (path ?? photo.uri) };
    },
    [photoFiles, settings],
  );
};

export default usePhotoSource;
