import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';

import { useCorrectRecordMutation } from '../../../api/records';
import SubmitButton from '../../../components/buttons/submitButton';
import NoticeBanner from '../../../components/cards/noticeBanner';
import FieldList from '../../../components/forms/fieldList';
import FormField from '../../../components/forms/formField';
import FormScreen from '../../../components/forms/formScreen';
import PlainHeader from '../../../components/headers/plainHeader';
import ConfirmationSheet from '../../../components/modals/confirmationSheet';
import { showToast } from '../../../components/modals/toast';
import {
  getChanges,
  getCorrectionFields,
  isWeightLocked,
  validateCorrection,
} from '../../../domain/corrections';
import { createInputWeightField, toFormValues } from '../../../domain/recordValues';
import { toResolver } from '../../../domain/validation';
import useDevice from '../../../hooks/useDevice';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useRestorableForm from '../../../hooks/useRestorableForm';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import RestoredNotice from '../../common/RestoredNotice';
import ChangeList from './ChangeList';

const CorrectionForm = ({ record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DatePicker } = useDevice();
  const correctRecord = useSealingMutation(useCorrectRecordMutation());
  const fields = useMemo(() => getCorrectionFields(record), [record]);
  const [changes, setChanges] = useState(null);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const { form, isRestored, deleteSavedInput, discardRestoredInput } = useRestorableForm({
    draftId: `correction:${record.id}:${record.hash}`,
    kind: 'correction',
    defaultValues: { ...toFormValues(record.kind, record), reason: '' },
    resolver: toResolver((values) => validateCorrection(record, values)),
  });

  const sealCorrection = async ({ reason }) => {
    await correctRecord({ recordId: record.id, reason, changes }).finally(() =>
      setIsReviewOpen(false),
    );
    deleteSavedInput();
    showToast(t('forms.correction.sealed'));
    navigation.goBack();
  };
  const { submitForm, isBusy, errorText } = useFormSubmit(form, sealCorrection, fields);

  const openReview = (values) => {
    const nextChanges = getChanges(record, values);
    setChanges(nextChanges);
    setIsReviewOpen(Object.keys(nextChanges).length > 0);
  };

  const getLotCode = (lotId, index) =>
    record.sources?.find(({ id }) => id === lotId)?.code ?? `#${index + 1}`;

  const isUnchanged = changes && Object.keys(changes).length === 0;
  const footer = (
    <SubmitButton
      label={t('forms.correction.review')}
      error={isUnchanged ? t('errors.no_changes') : errorText}
      onPress={form.handleSubmit(openReview)}
    />
  );

  return (
    <FormScreen
      form={form}
      header={
        <PlainHeader isModal title={t('forms.correction.title')} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      {isRestored ? (
        <RestoredNotice onAction={discardRestoredInput} />
      ) : (
        <NoticeBanner message={t('forms.correction.explanation')} />
      )}
      {record.inputs?.map(({ lotId }, index) => (
        <FormField
          key={lotId}
          field={createInputWeightField(lotId)}
          label={t('forms.lots.weightFrom', { code: getLotCode(lotId, index) })}
        />
      ))}
      <FieldList
        fields={fields}
        hints={isWeightLocked(record) ? { weightKg: t('errors.weight_locked') } : {}}
        DatePicker={DatePicker}
      />
      <ConfirmationSheet
        isVisible={isReviewOpen}
        title={t('forms.correction.sheetTitle')}
        confirmLabel={t('forms.correction.confirm')}
        confirmIcon={Lock}
        cancelLabel={t('common.actions.edit')}
        isBusy={isBusy}
        onConfirm={submitForm}
        onClose={() => setIsReviewOpen(false)}
      >
        {changes && <ChangeList record={record} changes={changes} />}
      </ConfirmationSheet>
    </FormScreen>
  );
};

export default CorrectionForm;
