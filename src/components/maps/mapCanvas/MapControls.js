import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import { getScaleBar, MAX_ZOOM, MIN_ZOOM, transformCamera } from './camera';
import { createStyles } from './styles';

const ControlButton = ({ icon, label, isDisabled = false, onPress }) => {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.controlTarget}
    >
      {({ pressed }) => (
        <View style={[styles.control, pressed && styles.pressedControl]}>
          <Icon icon={icon} size={18} color={isDisabled ? 'inputBorder' : 'text'} />
        </View>
      )}
    </Pressable>
  );
};

const MapControls = ({ camera, onCameraChange, onFit }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { meters, width } = getScaleBar(camera);

  return (
    <>
      <View style={styles.scale} aria-hidden>
        <AppText variant='caption' color='textSecondary' allowFontScaling={false}>
          {meters < 1000 ? `${meters} m` : `${meters / 1000} km`}
        </AppText>
        <View style={[styles.scaleBar, { width }]} />
      </View>
      <View style={styles.controls}>
        <ControlButton
          icon={Plus}
          label={t('map.zoomIn')}
          isDisabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onCameraChange(transformCamera(camera, { scale: 2 }))}
        />
        <ControlButton
          icon={Minus}
          label={t('map.zoomOut')}
          isDisabled={camera.zoom <= MIN_ZOOM}
          onPress={() => onCameraChange(transformCamera(camera, { scale: 0.5 }))}
        />
        {onFit && <ControlButton icon={Maximize} label={t('map.fit')} onPress={onFit} />}
      </View>
    </>
  );
};

export default MapControls;
