import Lock from 'lucide-react-native/icons/lock';
import { FormProvider, useForm } from 'react-hook-form';

import FieldList from '../../components/forms/fieldList';
import ConfirmationSheet from '../../components/modals/confirmationSheet';
import { showToast } from '../../components/modals/toast';
import { createResolver } from '../../domain/validation';
import useFormSubmit from '../../hooks/useFormSubmit';

/** Confirms an action that takes `fields`. Closing keeps the input; a success clears it. */
const FormSheet = ({ fields, sendValues, doneMessage, onClose, children, ...sheetProps }) => {
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(({ name }) => [name, ''])),
    resolver: createResolver(fields),
  });
  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    await sendValues(values);
    onClose();
    form.reset();
    showToast(doneMessage);
  });

  return (
    <ConfirmationSheet
      confirmIcon={Lock}
      isBusy={isBusy}
      error={errorText}
      onConfirm={submitForm}
      onClose={onClose}
      {...sheetProps}
    >
      {children}
      <FormProvider {...form}>
        <FieldList fields={fields} />
      </FormProvider>
    </ConfirmationSheet>
  );
};

export default FormSheet;
