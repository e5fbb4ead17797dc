import useAsyncAction from './useAsyncAction';
import useErrorText from './useErrorText';

/**
 * Validates `form` and passes its values to `sendValues`. A refusal that names fields of the form
 * appears under them; any other failure is `errorText`. A form that holds values without an input,
 * such as an id or a link, passes the `visibleFields` that can show an error.
 */
const useFormSubmit = (form, sendValues, visibleFields) => {
  const { getFieldErrors } = useErrorText();

  const { runAction, isBusy, errorText } = useAsyncAction(async (values) => {
    try {
      await sendValues(values);
    } catch (error) {
      const names = visibleFields?.map(({ name }) => name) ?? Object.keys(values);
      const fieldErrors = Object.entries(getFieldErrors(error)).filter(([name]) =>
        names.includes(name),
      );
      if (fieldErrors.length === 0) throw error;
      fieldErrors.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    }
  });

  return { submitForm: form.handleSubmit(runAction), isBusy, errorText };
};

export default useFormSubmit;
