import { getEventAmount } from '../../../components/lists/eventRow/eventText';
import ListRow from '../../../components/lists/listRow';
import { getRecordStatus } from '../../../components/lists/recordRow/recordText';
import AppText from '../../../components/text/appText';
import { RECORD_KINDS } from '../../../domain/recordKinds';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import { formatTraceCode, joinDetails } from '../../../utils/text';
import useOpenRecord from '../../records/useOpenRecord';
import DispatchList from './DispatchList';

const DescendantRow = ({ descendant }) => {
  const { t, locale } = useTranslation();
  const openRecord = useOpenRecord();
  const { kind, code, productType, pondName, holder, recordDate, availableQty, dispatches } =
    descendant;
  const isCycle = kind === 'farm_cycle';

  return (
    <>
      <ListRow
        type={kind}
        tone={RECORD_KINDS[kind].role}
        title={isCycle ? pondName : (productType ?? code)}
        subtitle={holder.name}
        value={getEventAmount(descendant, locale)}
        status={getRecordStatus(descendant)}
        onPress={() => openRecord(descendant)}
      >
        <AppText variant='caption' color='textSecondary'>
          {joinDetails(productType && formatTraceCode(code), formatDate(recordDate, locale))}
        </AppText>
        {!isCycle && availableQty > 0 && (
          <AppText variant='caption' weight='semiBold'>
            {t('reports.forward.inStock', { weight: formatKg(availableQty, locale) })}
          </AppText>
        )}
      </ListRow>
      {dispatches.length > 0 && <DispatchList dispatches={dispatches} />}
    </>
  );
};

export default DescendantRow;
