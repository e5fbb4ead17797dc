import { startSyncApp } from './syncApp';

/** Signs a farm in, runs `steps(app)` and kills the app. Returns the device, to render on next. */
export const runPreviousLaunch = async (backend, steps) => {
  jest.useFakeTimers();
  const app = await startSyncApp({ backend });
  await steps(app);
  app.kill();
  jest.useRealTimers();
  return { device: app.device };
};
