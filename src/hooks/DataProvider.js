import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { NETWORK_TRANSPORT } from '../api/client';
import { createAppStore } from '../redux/store';
import { startSync } from '../sync/startSync';
import useDevice from './useDevice';

/** Provides the store. It renders `fallback` until the preferences and the session are restored. */
const DataProvider = ({ transport = NETWORK_TRANSPORT, fallback = null, children }) => {
  const device = useDevice();
  const [store] = useState(() => createAppStore(device, transport));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { restored, stop } = startSync(store, device, transport);
    restored.then(() => setIsRestored(true));
    return stop;
  }, [store, device, transport]);

  return <Provider store={store}>{isRestored ? children : fallback}</Provider>;
};

export default DataProvider;
