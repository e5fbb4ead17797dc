import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import FacilityRecordRow from '../FacilityRecordRow';
import DispatchList from './DispatchList';

const DescendantRow = ({ descendant }) => {
  const { t, locale } = useTranslation();
  const { kind, holder, recordDate, availableQty, dispatches } = descendant;
  const hasStock = kind !== 'farm_cycle' && availableQty > 0;
  return (
    <>
      <FacilityRecordRow
        record={descendant}
        subtitle={t('reports.forward.holder', { name: holder.name })}
        details={[
          formatDate(recordDate, locale),
          hasStock && t('reports.forward.inStock', { weight: formatKg(availableQty, locale) }),
        ]}
      />
      {dispatches.length > 0 && <DispatchList dispatches={dispatches} />}
    </>
  );
};

export default DescendantRow;
