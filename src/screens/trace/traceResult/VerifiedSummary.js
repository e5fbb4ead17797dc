import Award from 'lucide-react-native/icons/award';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import Badge from '../../../components/badges/badge';
import Touchable from '../../../components/buttons/touchable';
import Icon from '../../../components/icons/icon';
import IconAvatar from '../../../components/icons/iconAvatar';
import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatPercent } from '../../../utils/numbers';
import ProductHeading from './ProductHeading';
import ProductWarnings from './ProductWarnings';
import RecallBanner from './RecallBanner';
import { createStyles } from './styles';

const VerifiedSummary = ({ trace, onExplain }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const highlights = trace.certificateSchemes.map((label) => ({ icon: Award, label }));
  if (trace.mangroveCover) {
    const percent = formatPercent(Math.round(trace.mangroveCover.averagePct), locale);
    highlights.push({ icon: TYPE_ICONS.farm, label: t('trace.origin.coverBadge', { percent }) });
  }

  return (
    <View style={styles.verifiedBand}>
      <ProductHeading product={trace.product} />
      {!trace.recall && highlights.length > 0 && (
        <View style={styles.badges}>
          {highlights.map(({ icon, label }) => (
            <Badge key={label} tone='success' icon={icon} label={label} />
          ))}
        </View>
      )}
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
          <AppText variant='caption' color='textSecondary'>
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
