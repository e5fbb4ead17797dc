import KeyValueRow from '../../../components/lists/keyValueRow';
import { useTranslation } from '../../../translations';
import { formatKg, formatNumber } from '../../../utils/numbers';

/** Lists the `totals` of `names` that are above zero. */
const TotalRows = ({ totals, names }) => {
  const { t, locale } = useTranslation();
  const formatTotal = (name) =>
    (name.endsWith('Kg') ? formatKg : formatNumber)(totals[name], locale);
  return names
    .filter((name) => totals[name] > 0)
    .map((name) => (
      <KeyValueRow key={name} label={t(`reports.totals.${name}`)} value={formatTotal(name)} />
    ));
};

export default TotalRows;
