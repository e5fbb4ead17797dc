import Info from 'lucide-react-native/icons/info';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { View } from 'react-native';
import WaveEdge from '../../../assets/illustrations/waveEdge';
import LinkButton from '../../../components/buttons/linkButton';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import RecallBanner from './RecallBanner';
import { createStyles } from './styles';

const MismatchSummary = ({ trace, onExplain }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.mismatchBand}>
      <View style={styles.mismatchContent}>
        {trace.recall && <RecallBanner recall={trace.recall} />}
        <Icon icon={ShieldX} size={56} color='white' />
        <AppText role='heading' variant='heading' color='white'>
          {t('common.statuses.mismatch')}
        </AppText>
        <AppText color='white' align='center'>
          {t('trace.result.changedCount', { count: trace.failureCount })}
        </AppText>
        <LinkButton
          icon={Info}
          color='white'
          label={t('trace.explanation.mismatch')}
          style={styles.centered}
          onPress={onExplain}
        />
      </View>
      <WaveEdge />
    </View>
  );
};

export default MismatchSummary;
