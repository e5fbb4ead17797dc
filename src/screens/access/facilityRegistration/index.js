import { useForm } from 'react-hook-form';

import { useRegisterFacilityMutation } from '../../../api/profile';
import SubmitButton from '../../../components/buttons/submitButton';
import NoticeBanner from '../../../components/cards/noticeBanner';
import SummaryCard from '../../../components/cards/summaryCard';
import FormScreen from '../../../components/forms/formScreen';
import PlainHeader from '../../../components/headers/plainHeader';
import FacilityFields from '../../../components/inputs/facilityFields';
import DiscardGuard from '../../../components/modals/discardGuard';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useGps from '../../../hooks/useGps';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { buildRegistration, createRegistrationResolver, EMPTY_VALUES } from './controller';

const FacilityRegistration = ({ navigation, route }) => {
  const { role } = route.params;
  const { t } = useTranslation();
  const gps = useGps();
  const session = useSession();
  const [registerFacility] = useRegisterFacilityMutation();
  const form = useForm({
    defaultValues: EMPTY_VALUES,
    resolver: createRegistrationResolver(role, t),
  });
  const textScope =
    role === 'agency' ? 'access.registration.agency' : 'access.registration.business';

  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    await registerFacility(buildRegistration(role, values)).unwrap();
    // The root navigator opens Home once the session has the facility.
    await session.refetch().unwrap();
  });

  return (
    <FormScreen
      form={form}
      header={<PlainHeader title={t(`${textScope}.title`)} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label={t('access.registration.submit')}
          isBusy={isBusy}
          error={errorText}
          onPress={submitForm}
        />
      }
    >
      <SummaryCard
        type={role}
        title={t(`common.roles.${role}`)}
        subtitle={t(`access.onboarding.roleDescriptions.${role}`)}
      />
      <FacilityFields facilityRole={role} hasCodeField gps={gps} />
      <NoticeBanner message={t(`${textScope}.approvalNotice`)} />
      <DiscardGuard isActive={form.formState.isDirty} />
    </FormScreen>
  );
};

export default FacilityRegistration;
