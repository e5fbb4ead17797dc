import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import LinkButton from '../../../components/buttons/linkButton';
import ConfirmationSheet from '../../../components/modals/confirmationSheet';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useOutbox from '../../../hooks/useOutbox';
import { useTranslation } from '../../../translations';

const CancelAction = ({ handover }) => {
  const { t } = useTranslation();
  const { cancelHandover } = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isBusy, errorText } = useAsyncAction(() => cancelHandover(handover));
  return (
    <>
      <LinkButton
        icon={Undo2}
        color='error'
        label={t('handovers.cancellation.open')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        title={t('handovers.cancellation.title')}
        message={t('handovers.cancellation.message', { name: handover.toFacility.name })}
        confirmLabel={t('handovers.cancellation.confirm')}
        cancelLabel={t('handovers.cancellation.keep')}
        isVisible={isConfirming}
        isBusy={isBusy}
        error={errorText}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default CancelAction;
