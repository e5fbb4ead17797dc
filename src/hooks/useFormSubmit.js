import useAsyncAction from './useAsyncAction';
import useErrorText from './useErrorText';

/**
 * Validates `form` and passes its values to `sendValues`. A refusal that names fields of the form
 * appears under them; any other failure is `errorText`.
 */
const useFormSubmit = (form, sendValues) => {
  const { getFieldErrors } = useErrorText();

  const { runAction, isBusy, errorText } = useAsyncAction(async (values) => {
    try {
      await sendValues(values);
    } catch (error) {
      const fieldErrors = Object.entries(getFieldErrors(error)).filter(([name]) => name in values);
      if (fieldErrors.length === 0) throw error;
      fieldErrors.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    }
  });

  return { submitForm: form.handleSubmit(runAction), isBusy, errorText };
};

export default useFormSubmit;
