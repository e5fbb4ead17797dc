import { useMemo } from 'react';

import { useTranslation } from '../translations';
import { translateError } from '../translations/errorText';

// Away from its field, the text of these errors needs the field's label.
const FIELD_ERROR_CODES = [
  'validation_failed',
  'exceeds_available',
  'below_used',
  'date_in_future',
  'date_too_early',
  'date_too_late',
];

/** Translates an ApiError, or any error with a `code`, and its field errors. */
const useErrorText = () => {
  const { t, locale } = useTranslation();
  return useMemo(() => {
    const translateCode = (error) => translateError(error, { t, locale });

    const getErrorText = (error) => {
      const fieldError = FIELD_ERROR_CODES.includes(error.code) && error.fieldErrors?.[0];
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
