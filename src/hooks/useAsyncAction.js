import { useRef, useState } from 'react';

import useErrorText from './useErrorText';

/**
 * Tracks `action`, a function whose promise rejects with an ApiError. `runAction` never rejects,
 * and ignores a call while the previous one is in progress.
 */
const useAsyncAction = (action) => {
  const { getErrorText } = useErrorText();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  const runAction = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  return {
    runAction,
    isBusy,
    error,
    errorText: error && getErrorText(error),
    clearError: () => setError(null),
  };
};

export default useAsyncAction;
