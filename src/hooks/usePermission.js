import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Tracks the permission of a device `adapter` (camera or location). `status` is null until it is
 * read, and is read again when the app returns from the system settings.
 */
const usePermission = (adapter) => {
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const readStatus = async () => {
      const systemStatus = await adapter.getPermission();
      // Android reports a first refusal as undetermined, because it would show the dialog again.
      setStatus((previous) =>
        previous === 'denied' && systemStatus === 'undetermined' ? previous : systemStatus,
      );
    };
    readStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readStatus();
    });
    return () => subscription.remove();
  }, [adapter]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await adapter.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }, [adapter]);

  return { status, requestPermission };
};

export default usePermission;
