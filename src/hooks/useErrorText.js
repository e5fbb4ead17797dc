import { useMemo } from 'react';

import { useTranslation } from '../translations';
import { formatDate } from '../utils/dates';
import { formatNumber } from '../utils/numbers';

const DATE_PARAMETERS = ['earliest', 'latest'];

const formatParameter = (name, value, locale) => {
  if (DATE_PARAMETERS.includes(name)) return formatDate(value, locale);
  return typeof value === 'number' ? formatNumber(value, locale) : value;
};

/** Translates an ApiError, or any error with a `code`, and its field errors. */
const useErrorText = () => {
  const { t, locale } = useTranslation();
  return useMemo(() => {
    const translateCode = ({ code = 'unknown', params = {} }) => {
      const entries = Object.entries(params);
      return t(`errors.${code}`, {
        ...Object.fromEntries(
          entries.map(([name, value]) => [name, formatParameter(name, value, locale)]),
        ),
        minutes: Math.ceil((params.retryAfterSeconds ?? 60) / 60),
        defaultValue: t('errors.unknown'),
      });
    };

    /** A schema error names its first field, because its own code says nothing specific. */
    const getErrorText = (error) => {
      const fieldError = error.code === 'validation_failed' && error.fieldErrors?.[0];
      const fieldName = fieldError?.field?.split('.').at(-1);
      const label = fieldName && t(`fields.labels.${fieldName}`, { defaultValue: '' });
      return label ? `${label}: ${translateCode(fieldError)}` : translateCode(error);
    };

    const getFieldErrors = (error) =>
      Object.fromEntries(
        (error?.fieldErrors ?? []).map((fieldError) => [
          fieldError.field,
          translateCode(fieldError),
        ]),
      );

    return { getErrorText, getFieldErrors };
  }, [t, locale]);
};

export default useErrorText;
