import { showToast } from '../components/modals/toast';
import useErrorText from './useErrorText';

/** Returns `showError(error)`, for a failure that has no form or banner to appear in. */
const useErrorToast = () => {
  const { getErrorText } = useErrorText();
  return (error) => showToast(getErrorText(error), 'error');
};

export default useErrorToast;
