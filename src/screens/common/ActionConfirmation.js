import ConfirmationSheet from '../../components/modals/confirmationSheet';
import useAsyncAction from '../../hooks/useAsyncAction';

/** Confirms the asynchronous `action`. The sheet closes on success and shows a failure. */
const ActionConfirmation = ({ action, onClose, ...sheetProps }) => {
  const { runAction, isBusy, errorText, clearError } = useAsyncAction(async () => {
    await action();
    onClose();
  });

  return (
    <ConfirmationSheet
      isBusy={isBusy}
      error={errorText}
      onConfirm={runAction}
      onClose={onClose}
      onHidden={clearError}
      {...sheetProps}
    />
  );
};

export default ActionConfirmation;
