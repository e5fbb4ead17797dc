import { View } from 'react-native';
import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import useRecentScans from '../../../hooks/useRecentScans';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import { formatTraceCode, joinDetails } from '../../../utils/text';

const RecentScans = ({ onOpen }) => {
  const { t, locale } = useTranslation();
  const { scans, clearScans } = useRecentScans();
  if (scans.length === 0) return null;

  return (
    <View>
      <SectionHeader
        variant='flush'
        title={t('trace.scanner.recent')}
        actionLabel={t('trace.scanner.clearRecent')}
        onAction={clearScans}
      />
      {scans.map(({ traceCode, productType, scannedAt }) => (
        <ListRow
          key={traceCode}
          variant='flush'
          type='product_lot'
          title={productType ?? t('common.kinds.product_lot')}
          subtitle={joinDetails(formatTraceCode(traceCode), formatRelativeDay(scannedAt, locale))}
          hasChevron
          onPress={() => onOpen(traceCode)}
        />
      ))}
    </View>
  );
};

export default RecentScans;
