import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import SubmitButton from '../../../components/buttons/submitButton';
import FormField from '../../../components/forms/formField';
import FormScreen from '../../../components/forms/formScreen';
import PlainHeader from '../../../components/headers/plainHeader';
import PositionField from '../../../components/inputs/facilityFields/PositionField';
import { showToast } from '../../../components/modals/toast';
import { toPondRequest, toPondValues, validatePond } from '../../../domain/ponds';
import { findField } from '../../../domain/recordKinds';
import { toResolver } from '../../../domain/validation';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useGps from '../../../hooks/useGps';
import useOutbox from '../../../hooks/useOutbox';
import useRestorableForm from '../../../hooks/useRestorableForm';
import { useTranslation } from '../../../translations';
import RestoredNotice from '../../common/RestoredNotice';
import AreaField from './AreaField';

const PondEditor = ({ title, facility, pond, otherPonds }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gps = useGps();
  const { savePond } = useOutbox();
  const [pondId] = useState(() => pond?.id ?? createUuid());
  const { form, isRestored, deleteSavedInput, discardRestoredInput } = useRestorableForm({
    draftId: `pond:${pond?.id ?? 'new'}`,
    kind: 'pond',
    defaultValues: toPondValues(pond),
    resolver: toResolver((values) => validatePond(values, otherPonds)),
  });

  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    await savePond(toPondRequest(pondId, values));
    deleteSavedInput();
    showToast(t('forms.ponds.saved'));
    navigation.goBack();
  });

  const footer = (
    <SubmitButton
      label={t('forms.ponds.save')}
      isBusy={isBusy}
      error={errorText}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen
      form={form}
      header={<PlainHeader title={title} onBack={navigation.goBack} />}
      footer={footer}
    >
      {isRestored && <RestoredNotice onAction={discardRestoredInput} />}
      <FormField field={findField('name')} enterKeyHint='done' />
      <AreaField />
      <FormField
        field={findField('mangroveCoverPct')}
        hint={t('forms.ponds.coverHint')}
        enterKeyHint='done'
      />
      <PositionField
        gps={gps}
        title={t('forms.ponds.position')}
        notice={t('forms.ponds.privacy')}
        fallbackCenter={facility}
      />
    </FormScreen>
  );
};

export default PondEditor;
