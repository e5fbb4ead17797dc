import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import Touchable from '../../../components/buttons/touchable';
import Icon from '../../../components/icons/icon';
import IconAvatar from '../../../components/icons/iconAvatar';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import ProductHeading from './ProductHeading';
import ProductWarnings from './ProductWarnings';
import RecallBanner from './RecallBanner';
import { createStyles } from './styles';

const VerifiedSummary = ({ trace, onExplain }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.verifiedBand}>
      <ProductHeading product={trace.product} />
      {trace.recall && <RecallBanner recall={trace.recall} />}
      <ProductWarnings trace={trace} />
      <Touchable
        accessibilityHint={t('trace.explanation.verified')}
        onPress={onExplain}
        style={styles.verifiedCard}
      >
        <IconAvatar icon={ShieldCheck} tone='success' size={44} isSolid />
        <View style={styles.textColumn}>
          <AppText variant='input' weight='bold' color='success'>
            {t('common.statuses.verified')}
          </AppText>
          <AppText color='textSecondary'>
            {t('trace.result.unchangedCount', { count: trace.eventCount })}
          </AppText>
        </View>
        <View style={styles.infoIcon}>
          <Icon icon={Info} size={18} color='textSecondary' />
        </View>
      </Touchable>
    </View>
  );
};

export default VerifiedSummary;
