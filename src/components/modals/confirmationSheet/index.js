import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import SubmitButton from '../../buttons/submitButton';
import AppText from '../../text/appText';
import BottomSheet from '../bottomSheet';

const ConfirmationSheet = ({
  message,
  children,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  onClose,
  isBusy = false,
  isConfirmDisabled = false,
  error,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <SubmitButton
        error={error}
        label={confirmLabel ?? t('common.actions.confirm')}
        icon={confirmIcon}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button
        variant='secondary'
        label={cancelLabel ?? t('common.actions.cancel')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </>
  );

  // Closing during the request would hide its error.
  const closeUnlessBusy = () => {
    if (!isBusy) onClose();
  };

  return (
    <BottomSheet footer={footer} onClose={closeUnlessBusy} {...sheetProps}>
      {Boolean(message) && <AppText color='textSecondary'>{message}</AppText>}
      {children}
    </BottomSheet>
  );
};

export default ConfirmationSheet;
