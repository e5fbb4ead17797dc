// Playwright helpers that drive the browser device.

/** Call before `page.goto`. */
export const denyCamera = (page) =>
  page.addInitScript(() => {
    window.isCameraDenied = true;
  });

const showCameraFrame = async (page, frame) => {
  await page.waitForFunction(() => 'showCameraFrame' in window);
  await page.evaluate((content) => window.showCameraFrame?.(content), frame);
};

/** Waits for an active scanner and makes it report `text` once. */
export const showQrText = (page, text) => showCameraFrame(page, { text });

/** Waits for an active scanner and passes a PNG through the app's QR decoder. */
export const showQrImage = (page, pngBuffer) =>
  showCameraFrame(page, { imageUri: `data:image/png;base64,${pngBuffer.toString('base64')}` });

/** Returns what the page has shared since it loaded. */
export const getSharedItems = (page) => page.evaluate(() => window.sharedItems ?? []);
