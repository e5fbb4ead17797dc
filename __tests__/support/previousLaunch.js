import { startSyncApp } from './syncApp';

/** Signs a farm in, runs `steps(app)` and kills the app. Returns the device, to render on next. */
export const runPreviousLaunch = async (backend, steps) => {
  const app = await startSyncApp({ backend });
  await steps(app);
  app.kill();
  return { device: app.device };
};
