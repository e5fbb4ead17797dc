import { showToast } from '../components/modals/toast';
import useDevice from './useDevice';
import useErrorText from './useErrorText';

/** Returns the device's `shareText` and `sharePdf`, which report a failure in a toast. */
const useSharing = () => {
  const { sharing } = useDevice();
  const { getErrorText } = useErrorText();
  const showError = (error) => showToast(getErrorText(error), 'error');

  return {
    shareText: (content) => sharing.shareText(content).catch(showError),
    sharePdf: (content) => sharing.sharePdf(content).catch(showError),
  };
};

export default useSharing;
