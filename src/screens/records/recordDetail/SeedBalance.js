import { View } from 'react-native';

import Card from '../../../components/cards/card';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';
import { createStyles } from './styles';

const SeedBalance = ({ availableQty, totalQty }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card accessible style={styles.balanceCard}>
      <View>
        <AppText color='textSecondary'>{t('records.detail.seedLeft')}</AppText>
        <View style={styles.balanceTexts}>
          <AppText variant='heading'>{formatNumber(availableQty, locale)}</AppText>
          <AppText color='textSecondary'>
            {t('records.detail.seedTotal', { quantity: formatNumber(totalQty, locale) })}
          </AppText>
        </View>
      </View>
      <View style={styles.balanceTrack}>
        <View style={[styles.balanceFill, { width: `${(100 * availableQty) / totalQty}%` }]} />
      </View>
    </Card>
  );
};

export default SeedBalance;
