import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { View } from 'react-native';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { createStyles } from './styles';

const RecallBanner = ({ recall: { reason, recalledAt, recalledBy } }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  return (
    <View role='alert' style={styles.recallBanner}>
      <Icon icon={OctagonAlert} size={28} color='white' />
      <View style={styles.textColumn}>
        <AppText variant='input' weight='bold' color='white'>
          {t('trace.recall.title')}
        </AppText>
        <AppText color='white'>{reason}</AppText>
        <AppText variant='caption' color='white'>
          {t(`trace.recall.${recalledBy}`, { date: formatDate(recalledAt, locale) })}
        </AppText>
      </View>
    </View>
  );
};

export default RecallBanner;
