import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import HeaderBand from '../../../components/headers/headerBand';
import IconAvatar from '../../../components/icons/iconAvatar';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import SyncIndicator from '../../common/syncIndicator';
import { createStyles } from './styles';

const AVATARS = {
  sealed: { icon: Check, tone: 'success', isSolid: true },
  waiting: { icon: CloudUpload, tone: 'warning' },
  refused: { icon: TriangleAlert, tone: 'error', isSolid: true },
};

const ReceiptHeader = ({ state }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <HeaderBand right={<SyncIndicator />}>
      <View aria-live='polite' style={styles.result}>
        <IconAvatar size={72} {...AVATARS[state]} />
        <AppText role='heading' variant='heading' align='center'>
          {t(`forms.receipt.${state}.title`)}
        </AppText>
        <AppText align='center'>{t(`forms.receipt.${state}.message`)}</AppText>
      </View>
    </HeaderBand>
  );
};

export default ReceiptHeader;
