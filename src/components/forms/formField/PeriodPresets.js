import { useWatch } from 'react-hook-form';

import { useTranslation } from '../../../translations';
import { addMonths } from '../../../utils/dates';
import FilterChips from '../../inputs/filterChips';

const MONTH_COUNTS = [12, 18, 24];

/** Offers the dates that are a usual number of months after `field.periodStartField`. */
const PeriodPresets = ({ field, label, value, onSelect }) => {
  const { t } = useTranslation();
  const startDate = useWatch({ name: field.periodStartField });
  if (!startDate) return null;
  const options = MONTH_COUNTS.map((count) => ({
    value: addMonths(startDate, count),
    label: t('fields.monthCount', { count }),
  }));
  return <FilterChips label={label} options={options} value={value} onChange={onSelect} />;
};

export default PeriodPresets;
