import useRecords from '../../../../hooks/useRecords';
import { useTranslation } from '../../../../translations';
import { sortByRecordDate } from '../../recordOrder';
import { isCommitted } from '../controller';
import RecordSection from '../RecordSection';
import WaterCharts from './WaterCharts';

const CycleSections = ({ cycleId }) => {
  const { t } = useTranslation();
  const logQuery = useRecords({ cycleId, kind: 'pond_log' });
  const harvestQuery = useRecords({ cycleId, kind: 'harvest_lot' });
  const committedLogs = (logQuery.data ?? []).filter(isCommitted);

  return (
    <>
      {committedLogs.length > 1 && <WaterCharts logs={sortByRecordDate(committedLogs).reverse()} />}
      <RecordSection title={t('records.detail.harvests')} query={harvestQuery} />
      <RecordSection title={t('records.detail.pondLogs')} query={logQuery} />
    </>
  );
};

export default CycleSections;
