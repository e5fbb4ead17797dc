import { formatDate } from '../utils/dates';
import { formatNumber } from '../utils/numbers';

const DATE_PARAMETERS = ['earliest', 'latest'];

const formatParameter = (name, value, locale) => {
  if (DATE_PARAMETERS.includes(name)) return formatDate(value, locale);
  return typeof value === 'number' ? formatNumber(value, locale) : value;
};

/** Translates an error, or a field error, by its `code` and `params`. */
export const translateError = ({ code = 'unknown', params = {} }, { t, locale }) =>
  t(`errors.${code}`, {
    ...Object.fromEntries(
      Object.entries(params).map(([name, value]) => [name, formatParameter(name, value, locale)]),
    ),
    minutes: Math.ceil((params.retryAfterSeconds ?? 60) / 60),
    defaultValue: t('errors.unknown'),
  });
