import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import SubmitButton from '../../../components/buttons/submitButton';
import NoticeBanner from '../../../components/cards/noticeBanner';
import FormField from '../../../components/forms/formField';
import FormScreen from '../../../components/forms/formScreen';
import HeaderBand from '../../../components/headers/headerBand';
import { createResolver } from '../../../domain/validation';
import useAuth from '../../../hooks/useAuth';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import Introduction from '../Introduction';
import { EMAIL_FIELD, isPlausibleEmail, normalizeEmail } from './controller';

const SignInEmail = ({ navigation }) => {
  const { t } = useTranslation();
  const { status, user } = useSession();
  const { requestCode } = useAuth();
  const isExpired = status === 'expired';

  const form = useForm({
    defaultValues: { email: user?.email ?? '' },
    resolver: createResolver([EMAIL_FIELD], ({ email }) => ({
      email: !isPlausibleEmail(email ?? '') && { message: t('access.email.invalid') },
    })),
  });

  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    const email = normalizeEmail(values.email);
    // The next screen lifts its footer only for a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    await requestCode({ email });
    navigation.navigate('SignInCode', { email });
  });

  return (
    <FormScreen
      form={form}
      header={
        <HeaderBand
          title={isExpired ? t('access.expired.title') : t('access.signIn')}
          isModal={isExpired}
          onBack={navigation.goBack}
        />
      }
      footer={
        <SubmitButton
          label={t('access.email.submit')}
          isBusy={isBusy}
          error={errorText}
          onPress={submitForm}
        />
      }
    >
      {isExpired ? (
        <NoticeBanner title={t('access.expired.lead')} message={t('access.expired.message')} />
      ) : (
        <Introduction title={t('access.email.title')} message={t('access.email.message')} />
      )}
      <FormField
        field={EMAIL_FIELD}
        label={t('access.email.label')}
        placeholder={t('access.email.placeholder')}
        hint={isExpired ? undefined : t('access.email.hint')}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        autoFocus={!isExpired}
        enterKeyHint='send'
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
};

export default SignInEmail;
