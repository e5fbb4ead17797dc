import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Card from '../../../components/cards/card';
import StatsCard from '../../../components/cards/statsCard';
import IconAvatar from '../../../components/icons/iconAvatar';
import SectionHeader from '../../../components/lists/sectionHeader';
import AppText from '../../../components/text/appText';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatNumber, formatPercent } from '../../../utils/numbers';
import { describeMangroveRange } from './controller';
import { createStyles, GAUGE_SIZE } from './styles';

const GAUGE_RADIUS = 44;
const GAUGE_CIRCUMFERENCE = 2 * Math.PI * GAUGE_RADIUS;

const CoverGauge = ({ percent }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { locale } = useTranslation();
  return (
    <View style={styles.gauge}>
      <View style={styles.gaugeRing} aria-hidden>
        <Svg width='100%' height='100%' viewBox='-50 -50 100 100' fill='none' strokeWidth={11}>
          <Circle r={GAUGE_RADIUS} stroke={colors.background} />
          <Circle
            r={GAUGE_RADIUS}
            stroke={colors.success}
            strokeDasharray={`${(GAUGE_CIRCUMFERENCE * percent) / 100} ${GAUGE_CIRCUMFERENCE}`}
          />
        </Svg>
      </View>
      <AppText variant='caption' weight='bold' allowFontScaling={false}>
        {formatPercent(Math.round(percent), locale)}
      </AppText>
    </View>
  );
};

const Highlight = ({ graphic, title, caption }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.highlight}>
      {graphic}
      <View style={styles.textColumn}>
        <AppText variant='rowTitle'>{title}</AppText>
        <AppText variant='caption' color='textSecondary'>
          {caption}
        </AppText>
      </View>
    </View>
  );
};

const OriginSection = ({ trace: { stages, certificateSchemes, mangroveCover } }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const { facilityCount, harvestCount, harvestKg } = stages.find(({ stage }) => stage === 'farm');
  const counts = { farms: facilityCount, harvests: harvestCount, kilograms: harvestKg ?? 0 };

  return (
    <View style={styles.section}>
      <SectionHeader variant='flush' title={t('trace.origin.title')} />
      <Card tone='default' style={styles.originCard}>
        <StatsCard
          items={Object.entries(counts).map(([name, count]) => ({
            label: t(`trace.origin.${name}`, { count }),
            value: formatNumber(count, locale, 0),
          }))}
        />
        {mangroveCover && (
          <Highlight
            graphic={<CoverGauge percent={mangroveCover.averagePct} />}
            title={t('trace.origin.mangroveCover')}
            caption={describeMangroveRange(mangroveCover, { t, locale })}
          />
        )}
        {certificateSchemes.map((scheme) => (
          <Highlight
            key={scheme}
            graphic={<IconAvatar icon={Award} tone='success' size={GAUGE_SIZE} isSolid />}
            title={scheme}
            caption={t('trace.origin.certified')}
          />
        ))}
      </Card>
    </View>
  );
};

export default OriginSection;
