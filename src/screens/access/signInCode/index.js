import { useState } from 'react';

import LinkButton from '../../../components/buttons/linkButton';
import SubmitButton from '../../../components/buttons/submitButton';
import HeaderBand from '../../../components/headers/headerBand';
import CodeField from '../../../components/inputs/codeField';
import Screen from '../../../components/layout/screen';
import { showToast } from '../../../components/modals/toast';
import AppText from '../../../components/text/appText';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useAuth from '../../../hooks/useAuth';
import { useTranslation } from '../../../translations';
import Introduction from '../Introduction';
import { CODE_LENGTH, extractCode, isCodeRefused, isCodeUnusable } from './controller';
import useCountdown from './useCountdown';

const RESEND_DELAY_SECONDS = 45;

const SignInCode = ({ navigation, route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const { requestCode, signIn } = useAuth();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  const verification = useAsyncAction(async (completeCode) => {
    try {
      await signIn({ email, code: completeCode });
    } catch (error) {
      if (isCodeRefused(error)) setCode('');
      throw error;
    }
  });

  const resending = useAsyncAction(async () => {
    await requestCode({ email });
    setCode('');
    verification.clearError();
    restartCountdown();
    showToast(t('access.code.resent'));
  });

  const handleChangeText = (text) => {
    const nextCode = extractCode(text);
    if (nextCode === code || verification.isBusy) return;
    setCode(nextCode);
    verification.clearError();
    resending.clearError();
    if (nextCode.length === CODE_LENGTH) verification.runAction(nextCode);
  };

  const isRefused = isCodeRefused(verification.error);
  const needsNewCode = isCodeUnusable(verification.error);
  const submitProps = needsNewCode
    ? { label: t('access.code.resend'), isBusy: resending.isBusy, onPress: resending.runAction }
    : {
        label: t('access.signIn'),
        isBusy: verification.isBusy,
        isDisabled: code.length < CODE_LENGTH,
        onPress: () => verification.runAction(code),
      };

  return (
    <Screen
      header={<HeaderBand title={t('access.signIn')} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          error={resending.errorText ?? (!isRefused && verification.errorText)}
          {...submitProps}
        />
      }
    >
      <Introduction title={t('access.code.title')} message={t('access.code.message', { email })} />
      <CodeField
        label={t('access.code.label')}
        length={CODE_LENGTH}
        value={code}
        error={isRefused && verification.errorText}
        inputMode='numeric'
        autoComplete='one-time-code'
        autoFocus
        onChangeText={handleChangeText}
      />
      {!needsNewCode && remainingSeconds > 0 && (
        <AppText color='textSecondary'>
          {t('access.code.resendCountdown', { count: remainingSeconds })}
        </AppText>
      )}
      {!needsNewCode && remainingSeconds === 0 && (
        <LinkButton
          label={t('access.code.resend')}
          isDisabled={resending.isBusy}
          onPress={resending.runAction}
        />
      )}
    </Screen>
  );
};

export default SignInCode;
