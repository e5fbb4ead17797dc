import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import useDevice from '../../../hooks/useDevice';
import usePermission from '../../../hooks/usePermission';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';
import Viewfinder from './Viewfinder';

const CameraPrompt = ({ state, icon, onAction }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <Icon icon={icon} size={36} color='link' />
      <AppText variant='rowTitle' align='center'>
        {t(`trace.camera.${state}.title`)}
      </AppText>
      <AppText color='textSecondary' align='center'>
        {t(`trace.camera.${state}.message`)}
      </AppText>
      <Button
        variant='secondary'
        label={t(`trace.camera.${state}.action`)}
        style={styles.promptAction}
        onPress={() => onAction()}
      />
    </View>
  );
};

const CameraPanel = ({ onScan }) => {
  const styles = useStyles(createStyles);
  const { camera } = useDevice();
  const { status, requestPermission } = usePermission(camera);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === null) return <View style={styles.viewfinder} />;
  if (status === 'undetermined') {
    return <CameraPrompt state={status} icon={ScanQrCode} onAction={requestPermission} />;
  }
  if (status === 'denied') {
    return <CameraPrompt state={status} icon={CameraOff} onAction={camera.openSettings} />;
  }
  if (hasFailed) {
    return <CameraPrompt state='failed' icon={CameraOff} onAction={() => setHasFailed(false)} />;
  }
  return <Viewfinder onScan={onScan} onError={() => setHasFailed(true)} />;
};

export default CameraPanel;
