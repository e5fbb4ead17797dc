import { createContext, useContext } from 'react';

const DeviceContext = createContext(null);

export const DeviceProvider = ({ device, children }) => (
  <DeviceContext value={device}>{children}</DeviceContext>
);

/** Returns the adapters that the entry point passed to `App`; src/device/index.js lists them. */
const useDevice = () => useContext(DeviceContext);

export default useDevice;
