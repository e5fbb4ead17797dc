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

/** Makes every later JPEG encoding exceed the size limit of a photo. */
export const inflatePhotoEncodings = (page) =>
  page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => `data:image/jpeg;base64,${'A'.repeat(400_000)}`;
  });

export const deletePhotoCopy = (page) =>
  page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.startsWith('photos/'))),
  );

export const failStorageWrites = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
