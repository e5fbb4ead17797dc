import { useState } from 'react';

import useDevice from './useDevice';
import usePermission from './usePermission';

/**
 * Reads the phone's position on request. `status` is 'idle', 'locating', 'denied' or
 * 'unavailable'; `locate` resolves to null in the last two cases.
 */
const useGps = () => {
  const { location } = useDevice();
  const permission = usePermission(location);
  const [status, setStatus] = useState('idle');

  const locate = async () => {
    if ((await permission.requestPermission()) === 'denied') return null;
    setStatus('locating');
    try {
      const position = await location.getPosition();
      setStatus('idle');
      return position;
    } catch {
      setStatus('unavailable');
      return null;
    }
  };

  return {
    status: permission.status === 'denied' ? 'denied' : status,
    locate,
    openSettings: () => location.openSettings(),
  };
};

export default useGps;
