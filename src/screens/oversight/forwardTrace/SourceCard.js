import KeyValueRow from '../../../components/lists/keyValueRow';
import AppText from '../../../components/text/appText';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { formatKg } from '../../../utils/numbers';
import RecordCard from '../RecordCard';
import TotalRows from './TotalRows';

const TOTAL_NAMES = ['productCount', 'lotCount', 'stockKg', 'dispatchedKg'];

/** The record at which the trace starts. `totals` is undefined when it has no descendants. */
const SourceCard = ({ record, totals }) => {
  const { t, locale } = useTranslation();
  const { isInspector } = useSession();
  const isProduct = record.kind === 'product_lot';
  return (
    <>
      <RecordCard record={record}>
        <KeyValueRow label={t('records.detail.author')} value={record.facility.name} />
        {isProduct && (
          <KeyValueRow
            label={t('reports.totals.stockKg')}
            value={formatKg(record.availableQty, locale)}
          />
        )}
        {totals && <TotalRows totals={totals} names={TOTAL_NAMES} />}
      </RecordCard>
      {!isInspector && !isProduct && (
        <AppText variant='caption' color='textSecondary'>
          {t('reports.forward.memberScope')}
        </AppText>
      )}
    </>
  );
};

export default SourceCard;
