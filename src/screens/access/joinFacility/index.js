import { useState } from 'react';

import { isTransientError } from '../../../api/errors';
import { useRedeemInviteMutation } from '../../../api/invites';
import SubmitButton from '../../../components/buttons/submitButton';
import HeaderBand from '../../../components/headers/headerBand';
import { ASCII_KEYBOARD } from '../../../components/inputs/asciiKeyboard';
import CodeField from '../../../components/inputs/codeField';
import Screen from '../../../components/layout/screen';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import Introduction from '../Introduction';
import { extractInviteCode, INVITE_CODE_LENGTH } from './controller';

const JoinFacility = ({ navigation }) => {
  const { t } = useTranslation();
  const session = useSession();
  const [redeemInvite] = useRedeemInviteMutation();
  const [code, setCode] = useState('');

  const { runAction, isBusy, error, errorText, clearError } = useAsyncAction(async () => {
    await redeemInvite(code).unwrap();
    await session.refetch().unwrap();
  });

  const handleChangeText = (text) => {
    setCode(extractInviteCode(text));
    clearError();
  };

  const isComplete = code.length === INVITE_CODE_LENGTH;
  const isCodeRefused = Boolean(error) && !isTransientError(error);
  return (
    <Screen
      header={<HeaderBand title={t('access.join.title')} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label={t('access.join.submit')}
          isBusy={isBusy}
          isDisabled={!isComplete}
          error={!isCodeRefused && errorText}
          onPress={runAction}
        />
      }
    >
      <Introduction title={t('access.join.heading')} message={t('access.join.message')} />
      <CodeField
        label={t('access.join.label')}
        length={INVITE_CODE_LENGTH}
        value={code}
        error={isCodeRefused && errorText}
        autoCapitalize='characters'
        autoComplete='off'
        autoFocus
        enterKeyHint='done'
        keyboardType={ASCII_KEYBOARD}
        onChangeText={handleChangeText}
        onSubmitEditing={isComplete ? runAction : undefined}
      />
    </Screen>
  );
};

export default JoinFacility;
