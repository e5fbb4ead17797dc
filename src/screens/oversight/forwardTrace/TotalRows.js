import KeyValueRow from '../../../components/lists/keyValueRow';
import { useTranslation } from '../../../translations';
import { formatKg, formatNumber } from '../../../utils/numbers';

const FORMATTERS = {
  productCount: formatNumber,
  lotCount: formatNumber,
  cycleCount: formatNumber,
  facilityCount: formatNumber,
  stockKg: formatKg,
  dispatchedKg: formatKg,
};

/** Lists the totals of a forward trace or a recall preview that are above zero. */
const TotalRows = ({ totals }) => {
  const { t, locale } = useTranslation();
  return Object.entries(FORMATTERS)
    .filter(([name]) => totals[name] > 0)
    .map(([name, formatTotal]) => (
      <KeyValueRow
        key={name}
        label={t(`reports.totals.${name}`)}
        value={formatTotal(totals[name], locale)}
      />
    ));
};

export default TotalRows;
