import { FormProvider, useForm } from 'react-hook-form';

import FormField from '../../../components/forms/formField';
import ConfirmationSheet from '../../../components/modals/confirmationSheet';
import { createResolver } from '../../../domain/validation';
import { useTranslation } from '../../../translations';
import { REASON_FIELD } from './controller';

const resolver = createResolver([REASON_FIELD]);

const RejectionSheet = ({ senderName, submission, isVisible, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' }, resolver });
  return (
    <ConfirmationSheet
      title={t('handovers.rejection.title')}
      message={t('handovers.rejection.message', { name: senderName })}
      confirmLabel={t('handovers.rejection.confirm')}
      cancelLabel={t('common.actions.back')}
      isVisible={isVisible}
      isBusy={submission.isBusy}
      error={submission.errorText}
      onConfirm={form.handleSubmit(submission.runAction)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormField field={REASON_FIELD} />
      </FormProvider>
    </ConfirmationSheet>
  );
};

export default RejectionSheet;
