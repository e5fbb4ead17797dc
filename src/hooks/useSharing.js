import useDevice from './useDevice';
import useErrorToast from './useErrorToast';

/** Returns the device's `shareText` and `sharePdf`, which report a failure in a toast. */
const useSharing = () => {
  const { sharing } = useDevice();
  const showError = useErrorToast();

  return {
    shareText: (content) => sharing.shareText(content).catch(showError),
    sharePdf: (content) => sharing.sharePdf(content).catch(showError),
  };
};

export default useSharing;
