import { showToast } from '../../../components/modals/toast';
import useDevice from '../../../hooks/useDevice';
import useErrorText from '../../../hooks/useErrorText';

/** Returns `shareText({ title, message })`, which reports a failure in a toast. */
const useShareText = () => {
  const { sharing } = useDevice();
  const { getErrorText } = useErrorText();
  return (content) =>
    sharing.shareText(content).catch((error) => showToast(getErrorText(error), 'error'));
};

export default useShareText;
