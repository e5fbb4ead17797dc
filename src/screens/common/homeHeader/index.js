import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import StatusBadge from '../../../components/badges/statusBadge';
import IconButton from '../../../components/buttons/iconButton';
import StatsCard from '../../../components/cards/statsCard';
import HeaderBand from '../../../components/headers/headerBand';
import Icon from '../../../components/icons/icon';
import { describeFacility } from '../../../components/lists/facilityRow/facilityText';
import AppText from '../../../components/text/appText';
import useStock from '../../../hooks/useStock';
import useSyncStatus from '../../../hooks/useSyncStatus';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import SyncIndicator from '../syncIndicator';
import { countStock, formatCount } from './controller';
import { createStyles } from './styles';

// A count of unfinished work opens its list.
const COUNT_ROUTES = {
  sentHandoverCount: ['HandoverInbox', { direction: 'sent' }],
  openTripCount: ['Records', { kind: 'trip', status: 'sealed' }],
  unreleasedProductCount: ['Records', { kind: 'product_lot', status: 'sealed' }],
  pendingFacilityCount: ['PendingFacilityList'],
  activeRecallCount: ['RecallList'],
};

const HomeHeader = ({ facility, countNames, serverCounts }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { isOnline } = useSyncStatus();
  const { data: stock } = useStock();
  const counts = { ...serverCounts, ...(stock && countStock(stock)) };

  const openCount = (name) => {
    const [routeName, params] = COUNT_ROUTES[name];
    // Records applies its params when their identity changes, so each press needs a new object.
    navigation.navigate(routeName, { ...params });
  };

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
        <AppText>{describeFacility(facility, t)}</AppText>
      </View>
      <StatsCard
        items={countNames.map((name) => ({
          label: t(`home.counts.${name}`, { count: counts[name] ?? 0 }),
          value: formatCount(counts[name], { t, locale }),
          onPress: counts[name] > 0 && COUNT_ROUTES[name] && (() => openCount(name)),
        }))}
      />
    </HeaderBand>
  );
};

export default HomeHeader;
