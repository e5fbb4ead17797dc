import { useMemo } from 'react';

import { useTranslation } from '../translations';
import { translateError } from '../translations/errorText';

/** Translates an ApiError, or any error with a `code`, and its field errors. */
const useErrorText = () => {
  const { t, locale } = useTranslation();
  return useMemo(() => {
    const translateCode = (error) => translateError(error, { t, locale });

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
