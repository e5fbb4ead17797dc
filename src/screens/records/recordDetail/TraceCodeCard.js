import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import Card from '../../../components/cards/card';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatTraceCode } from '../../../utils/text';
import { createStyles } from './styles';

const QR_SIZE = 120;

const TraceCodeCard = ({ traceCode, traceUrl }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.qrCard}>
      <View accessible role='img' aria-label={t('records.detail.qrCode')} style={styles.qrCode}>
        <QRCode value={traceUrl} size={QR_SIZE} />
      </View>
      <View style={styles.qrTexts}>
        <AppText color='textSecondary'>{t('records.detail.traceCode')}</AppText>
        <AppText selectable variant='title' weight='bold'>
          {formatTraceCode(traceCode)}
        </AppText>
        <AppText variant='caption' color='textSecondary'>
          {t('records.detail.qrHint')}
        </AppText>
      </View>
    </Card>
  );
};

export default TraceCodeCard;
