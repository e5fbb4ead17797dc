import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';

import { useUpdateFacilityMutation } from '../../../api/profile';
import SubmitButton from '../../../components/buttons/submitButton';
import NoticeBanner from '../../../components/cards/noticeBanner';
import FormField from '../../../components/forms/formField';
import FormScreen from '../../../components/forms/formScreen';
import PlainHeader from '../../../components/headers/plainHeader';
import FacilityFields from '../../../components/inputs/facilityFields';
import DiscardGuard from '../../../components/modals/discardGuard';
import { showToast } from '../../../components/modals/toast';
import { FACILITY_FIELDS } from '../../../domain/facilityForm';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useGps from '../../../hooks/useGps';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { createEditResolver, getChanges, getDefaultValues, isProfileSealed } from './controller';

const FacilityEdit = ({ navigation }) => {
  const { t } = useTranslation();
  const gps = useGps();
  const { facility } = useSession();
  const [updateFacility] = useUpdateFacilityMutation();
  const form = useForm({
    defaultValues: getDefaultValues(facility),
    resolver: createEditResolver(facility, t),
  });
  const { isDirty } = form.formState;

  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    const changes = { ...getChanges(facility, values), reason: values.reason };
    await updateFacility({ facilityId: facility.id, changes }).unwrap();
    showToast(t('profile.edit.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      form={form}
      header={<PlainHeader title={t('profile.edit.title')} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          isBusy={isBusy}
          isDisabled={!isDirty}
          error={errorText}
          onPress={submitForm}
        />
      }
    >
      <FacilityFields facilityRole={facility.role} gps={gps} />
      {isProfileSealed(facility) && (
        <>
          <NoticeBanner icon={Lock} message={t('profile.edit.sealedNotice')} />
          <FormField field={FACILITY_FIELDS.reason} label={t('profile.edit.reason')} />
        </>
      )}
      <DiscardGuard isActive={isDirty && !isBusy} />
    </FormScreen>
  );
};

export default FacilityEdit;
