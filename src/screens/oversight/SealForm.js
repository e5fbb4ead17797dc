import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import SubmitButton from '../../components/buttons/submitButton';
import Card from '../../components/cards/card';
import NoticeBanner from '../../components/cards/noticeBanner';
import FieldList from '../../components/forms/fieldList';
import FormScreen from '../../components/forms/formScreen';
import PlainHeader from '../../components/headers/plainHeader';
import KeyValueRow from '../../components/lists/keyValueRow';
import ConfirmationSheet from '../../components/modals/confirmationSheet';
import { showToast } from '../../components/modals/toast';
import AppText from '../../components/text/appText';
import { formatFieldValue, getFieldLabel } from '../../domain/fieldFormat';
import { createResolver } from '../../domain/validation';
import useDevice from '../../hooks/useDevice';
import useFormSubmit from '../../hooks/useFormSubmit';
import useRestorableForm from '../../hooks/useRestorableForm';
import { useTranslation } from '../../translations';
import RestoredNotice from '../common/RestoredNotice';

const ValueList = ({ fields, values }) => {
  const translation = useTranslation();
  return (
    <Card tone='default'>
      {fields.map((field) =>
        field.type === 'note' ? (
          <AppText key={field.name}>{values[field.name]}</AppText>
        ) : (
          <KeyValueRow
            key={field.name}
            label={getFieldLabel(field, translation.t)}
            value={formatFieldValue(field, values[field.name], translation)}
          />
        ),
      )}
    </Card>
  );
};

/**
 * A form that seals one event online after a review. `textScope` holds the messages `title`,
 * `notice`, `confirm` and `done`, and `children` describe the event's subject.
 */
const SealForm = ({
  textScope,
  subjectId,
  fields,
  defaultValues,
  checkRules,
  sendValues,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DatePicker } = useDevice();
  const [reviewedValues, setReviewedValues] = useState({});
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const { form, isRestored, deleteSavedInput, discardRestoredInput } = useRestorableForm({
    draftId: `${textScope}:${subjectId}`,
    kind: textScope,
    defaultValues: {
      ...Object.fromEntries(fields.map(({ name }) => [name, ''])),
      ...defaultValues,
    },
    resolver: createResolver(fields, checkRules),
  });

  const sealValues = async (values) => {
    await sendValues(values).finally(() => setIsReviewOpen(false));
    deleteSavedInput();
    showToast(t(`${textScope}.done`));
    navigation.goBack();
  };
  const { submitForm, isBusy, errorText } = useFormSubmit(form, sealValues, fields);

  const openReview = form.handleSubmit((values) => {
    setReviewedValues(values);
    setIsReviewOpen(true);
  });

  return (
    <FormScreen
      form={form}
      header={<PlainHeader isModal title={t(`${textScope}.title`)} onBack={navigation.goBack} />}
      footer={
        <SubmitButton label={t('common.actions.continue')} error={errorText} onPress={openReview} />
      }
    >
      {isRestored && <RestoredNotice onAction={discardRestoredInput} />}
      {children}
      <FieldList fields={fields} DatePicker={DatePicker} />
      <NoticeBanner message={t(`${textScope}.notice`)} />
      <ConfirmationSheet
        isVisible={isReviewOpen}
        title={t('inspection.seal.title')}
        message={t('inspection.seal.message')}
        confirmLabel={t(`${textScope}.confirm`)}
        confirmIcon={Lock}
        cancelLabel={t('common.actions.edit')}
        isBusy={isBusy}
        onConfirm={submitForm}
        onClose={() => setIsReviewOpen(false)}
      >
        <ValueList fields={fields} values={reviewedValues} />
      </ConfirmationSheet>
    </FormScreen>
  );
};

export default SealForm;
