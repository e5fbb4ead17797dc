import { FormProvider, useForm } from 'react-hook-form';

import { useUpdateAccountMutation } from '../../../api/profile';
import SubmitButton from '../../../components/buttons/submitButton';
import FormField from '../../../components/forms/formField';
import BottomSheet from '../../../components/modals/bottomSheet';
import { defineFields } from '../../../domain/fieldDefinitions';
import { createResolver } from '../../../domain/validation';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { useTranslation } from '../../../translations';

const [NAME_FIELD] = defineFields('AccountUpdate', { displayName: { type: 'text' } });

const NameSheet = ({ isVisible, displayName, onClose }) => {
  const { t } = useTranslation();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({ values: { displayName }, resolver: createResolver([NAME_FIELD]) });

  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    await updateAccount(values).unwrap();
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('profile.name.edit')}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          isBusy={isBusy}
          error={errorText}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormField
          field={NAME_FIELD}
          label={t('profile.name.label')}
          hint={t('profile.name.hint')}
          autoComplete='name'
          autoCapitalize='words'
          enterKeyHint='done'
          onSubmitEditing={submitForm}
        />
      </FormProvider>
    </BottomSheet>
  );
};

export default NameSheet;
