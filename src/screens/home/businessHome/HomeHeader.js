import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import StatusBadge from '../../../components/badges/statusBadge';
import IconButton from '../../../components/buttons/iconButton';
import StatsCard from '../../../components/cards/statsCard';
import HeaderBand from '../../../components/headers/headerBand';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import useStock from '../../../hooks/useStock';
import useSyncStatus from '../../../hooks/useSyncStatus';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import SyncIndicator from '../../sync/SyncIndicator';
import { countStock, formatCount } from './controller';
import { createStyles } from './styles';

const HomeHeader = ({ facility, countNames, serverCounts }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { data: stock } = useStock();
  const counts = { ...serverCounts, ...(stock && countStock(stock)) };

  const connection = (
    <View aria-live='polite' style={styles.connection}>
      {!isOnline && <Icon icon={WifiOff} />}
      <AppText variant='rowTitle' style={styles.shrinkingText}>
        {isOnline ? t('common.appName') : t('sync.offline')}
      </AppText>
    </View>
  );
  const controls = (
    <>
      <IconButton
        icon={ScanLine}
        label={t('home.trace')}
        onPress={() => navigation.navigate('TraceScanner')}
      />
      <SyncIndicator />
    </>
  );

  return (
    <HeaderBand left={connection} right={controls}>
      <AppText role='heading' variant='heading'>
        {facility.name}
      </AppText>
      <View style={styles.facilityDetails}>
        <StatusBadge status={facility.status} />
        <AppText>{joinDetails(t(`common.roles.${facility.role}`), facility.district)}</AppText>
      </View>
      <StatsCard
        items={countNames.map((name) => ({
          label: t(`home.counts.${name}`),
          value: formatCount(counts[name], { t, locale }),
        }))}
      />
    </HeaderBand>
  );
};

export default HomeHeader;
