import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../../components/buttons/iconButton';
import Touchable from '../../../../components/buttons/touchable';
import useDevice from '../../../../hooks/useDevice';
import { useStyles } from '../../../../themes';
import { useTranslation } from '../../../../translations';
import { createStyles } from './styles';

/** Calls `onClose` with `{ sourceUri }`, with `{ hasFailed }`, or with nothing when cancelled. */
const CameraModal = ({ onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { PhotoCamera } = useDevice().camera;
  const cameraRef = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);

  const closeWithFailure = () => onClose({ hasFailed: true });

  const capturePhoto = () => {
    setIsCapturing(true);
    cameraRef.current.capturePhoto().then((sourceUri) => onClose({ sourceUri }), closeWithFailure);
  };

  return (
    <Modal
      aria-label={t('forms.photos.camera')}
      animationType='fade'
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      <StatusBar barStyle='light-content' />
      <View style={[styles.camera, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <IconButton
          icon={X}
          color='white'
          label={t('common.actions.close')}
          onPress={() => onClose()}
          style={styles.closeButton}
        />
        <View style={styles.viewfinder}>
          <PhotoCamera
            ref={cameraRef}
            isActive
            onError={closeWithFailure}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Touchable
          aria-label={t('forms.photos.shutter')}
          isDisabled={isCapturing}
          onPress={capturePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
      </View>
    </Modal>
  );
};

export default CameraModal;
