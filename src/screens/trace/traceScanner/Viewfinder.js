import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import IconButton from '../../../components/buttons/iconButton';
import AppText from '../../../components/text/appText';
import useDevice from '../../../hooks/useDevice';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const FRAME_CORNERS =
  'M2 24V9q0-7 7-7h15M76 2h15q7 0 7 7v15M98 76v15q0 7-7 7H76M24 98H9q-7 0-7-7V76';

const Viewfinder = ({ onScan, onError }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { camera } = useDevice();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      <camera.QrScanner
        style={StyleSheet.absoluteFill}
        isActive={isFocused}
        isTorchOn={isFocused && isTorchOn}
        onScan={onScan}
        onError={onError}
      />
      <View style={styles.frame} aria-hidden>
        <Svg width='100%' height='100%' viewBox='0 0 100 100' fill='none' strokeLinecap='round'>
          <Path d={FRAME_CORNERS} stroke={colors.white} strokeWidth={2.5} />
          <Path d='M14 50h72' stroke={colors.primary} strokeWidth={1.5} />
        </Svg>
      </View>
      <View style={styles.instruction}>
        <AppText variant='caption' color='white' align='center'>
          {t('trace.scanner.instruction')}
        </AppText>
      </View>
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={isTorchOn ? t('trace.scanner.torchOff') : t('trace.scanner.torchOn')}
        color='white'
        style={styles.torch}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
};

export default Viewfinder;
