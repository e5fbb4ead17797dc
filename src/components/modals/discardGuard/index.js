import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useTranslation } from '../../../translations';
import ConfirmationSheet from '../confirmationSheet';

/** While `isActive`, asks before the back button or gesture closes a screen with unsaved input. */
const DiscardGuard = ({ isActive }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  const discardInput = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
