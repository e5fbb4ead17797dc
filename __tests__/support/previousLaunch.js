import { createMemoryDevice } from '../../dev/fakes/device/memoryDevice';
import { startSyncApp } from './syncApp';

/** Signs a farm in, runs `steps(app)` and kills the app. Returns the device, to render on next. */
export const runPreviousLaunch = async (backend, steps) => {
  const app = await startSyncApp({ backend });
  await steps(app);
  app.kill();
  return { device: app.device };
};

/**
 * Ends the app without running its clean-up. Returns a device that holds only what had been written
 * by then, and the same backend.
 */
export const killApp = async ({ device, backend, unmount }) => {
  const storedItems = await device.storage.getMany(await device.storage.getAllKeys());
  const nextDevice = createMemoryDevice({ photoFiles: device.photoFiles });
  await nextDevice.storage.setMany(storedItems);
  unmount();
  return { device: nextDevice, backend };
};
