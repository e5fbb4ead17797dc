import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { memo, useContext, useRef } from 'react';
import { View } from 'react-native';

import Button from '../../../../components/buttons/button';
import ButtonRow from '../../../../components/buttons/buttonRow';
import NoticeBanner from '../../../../components/cards/noticeBanner';
import { ScrollContext } from '../../../../components/forms/formScreen/scrollContext';
import PhotoGrid from '../../../../components/forms/photoGrid';
import IconAvatar from '../../../../components/icons/iconAvatar';
import AppText from '../../../../components/text/appText';
import useDevice from '../../../../hooks/useDevice';
import useErrorText from '../../../../hooks/useErrorText';
import usePhotoSource from '../../../../hooks/usePhotoSource';
import { useStyles } from '../../../../themes';
import { useTranslation } from '../../../../translations';
import CameraModal from './CameraModal';
import { createStyles } from './styles';
import usePhotos, { MAX_PHOTO_COUNT } from './usePhotos';

/**
 * `suggestion` says what to photograph until there is a photo. The form holds `isImporting`, so that
 * it cannot commit without a photo that is still being copied.
 */
const PhotoField = ({ suggestion, isImporting, onImportingChange }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { camera } = useDevice();
  const scrollToView = useContext(ScrollContext);
  const containerRef = useRef(null);
  const getPhotoSource = usePhotoSource();
  const { getErrorText } = useErrorText();
  const { photos, missingPhotos, errorCode, isCameraOpen, ...actions } =
    usePhotos(onImportingChange);

  const tiles = photos.map((photo) => ({
    key: photo.fileName ?? photo.id,
    source: getPhotoSource(photo, 'thumbnail'),
    isMissing: missingPhotos.some(({ fileName }) => fileName === photo.fileName),
  }));

  const openViewer = (index) => {
    const uris = photos.map((photo) => getPhotoSource(photo).uri);
    navigation.navigate('PhotoViewer', { uris, index });
  };

  // An error's banner makes the field taller, and would otherwise end below the footer.
  const scrollToError = () => {
    if (errorCode && containerRef.current) scrollToView(containerRef.current);
  };

  return (
    <View ref={containerRef} onLayout={scrollToError} style={styles.field}>
      <View style={styles.heading}>
        <AppText variant='rowTitle'>{t('forms.photos.optionalTitle')}</AppText>
        <AppText color='textSecondary'>
          {t('forms.photos.position', { current: photos.length, total: MAX_PHOTO_COUNT })}
        </AppText>
      </View>
      {photos.length > 0 && (
        <PhotoGrid tiles={tiles} onOpen={openViewer} onRemove={actions.removePhoto} />
      )}
      {photos.length === 0 && Boolean(suggestion) && (
        <View style={styles.suggestion}>
          <IconAvatar icon={Camera} size={72} />
          <AppText color='textSecondary' align='center'>
            {suggestion}
          </AppText>
        </View>
      )}
      {missingPhotos.map((params) => (
        <NoticeBanner
          key={params.fileName}
          tone='error'
          message={getErrorText({ code: 'photo_copy_missing', params })}
        />
      ))}
      {errorCode && (
        <NoticeBanner
          tone='warning'
          message={t(`forms.photos.errors.${errorCode}`, { total: MAX_PHOTO_COUNT })}
          actionLabel={errorCode === 'camera_denied' && t('common.actions.openSettings')}
          onAction={() => camera.openSettings()}
        />
      )}
      <ButtonRow>
        <Button
          variant='secondary'
          icon={Camera}
          label={t('forms.photos.camera')}
          isDisabled={isImporting}
          onPress={actions.openCamera}
        />
        <Button
          variant='secondary'
          icon={Images}
          label={t('forms.photos.gallery')}
          isBusy={isImporting}
          onPress={actions.openGallery}
        />
      </ButtonRow>
      {isCameraOpen && <CameraModal onClose={actions.closeCamera} />}
    </View>
  );
};

export default memo(PhotoField);
