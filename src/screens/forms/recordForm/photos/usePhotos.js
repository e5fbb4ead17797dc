import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import apiContract from '../../../../domain/apiContract.json';
import useDevice from '../../../../hooks/useDevice';
import { getCurrentInstant } from '../../../../utils/clock';
import { listMissingPhotos } from './missingPhotos';

export const MAX_PHOTO_COUNT = apiContract.constants.maxPhotosPerRecord;

/** The form's `photos`. `errorCode` is a key of `forms.photos.errors`. */
const usePhotos = (onImportingChange) => {
  const { camera, gallery, photoFiles } = useDevice();
  const { getValues, setValue } = useFormContext();
  const photos = useWatch({ name: 'photos' });
  const [missingPhotos, setMissingPhotos] = useState([]);
  const [errorCode, setErrorCode] = useState(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const freeCount = MAX_PHOTO_COUNT - photos.length;

  useEffect(() => {
    if (photos.length === 0) return undefined;
    let isCurrent = true;
    listMissingPhotos(photoFiles, photos).then((result) => isCurrent && setMissingPhotos(result));
    return () => {
      isCurrent = false;
      setMissingPhotos([]);
    };
  }, [photoFiles, photos]);

  // Some galleries ignore the selection limit.
  const importPhoto = async (sourceUri) => {
    if (getValues('photos').length >= MAX_PHOTO_COUNT) {
      setErrorCode('too_many_photos');
      return;
    }
    const { fileName, sha256 } = await photoFiles.importPhoto(sourceUri);
    const duplicate = getValues('photos').find((photo) => photo.sha256 === sha256);
    if (duplicate) {
      setErrorCode('duplicate_photo');
      if (duplicate.fileName !== fileName) await photoFiles.deleteFile(fileName);
      return;
    }
    const takenAt = getCurrentInstant();
    setValue('photos', [...getValues('photos'), { fileName, sha256, takenAt }]);
  };

  const showError = (error) => setErrorCode(error.code ?? 'photo_unreadable');

  const importPhotos = async (sourceUris) => {
    onImportingChange(true);
    for (const sourceUri of sourceUris) await importPhoto(sourceUri).catch(showError);
    onImportingChange(false);
  };

  const checkCapacity = () => {
    setErrorCode(freeCount > 0 ? null : 'too_many_photos');
    return freeCount > 0;
  };

  const openGallery = async () => {
    if (checkCapacity()) await gallery.pickPhotos(freeCount).then(importPhotos, showError);
  };

  const openCamera = async () => {
    if (!checkCapacity()) return;
    if ((await camera.requestPermission()) === 'granted') setIsCameraOpen(true);
    else setErrorCode('camera_denied');
  };

  const closeCamera = ({ sourceUri, hasFailed } = {}) => {
    setIsCameraOpen(false);
    if (hasFailed) setErrorCode('camera_unavailable');
    if (sourceUri) importPhotos([sourceUri]);
  };

  const removePhoto = (removedIndex) => {
    setErrorCode(null);
    setValue(
      'photos',
      photos.filter((_photo, index) => index !== removedIndex),
    );
  };

  return {
    photos,
    missingPhotos,
    errorCode,
    isCameraOpen,
    openCamera,
    closeCamera,
    openGallery,
    removePhoto,
  };
};

export default usePhotos;
