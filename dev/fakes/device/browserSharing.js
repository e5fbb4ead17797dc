import { DeviceError, rethrowAs } from '../../../src/device/deviceError';

const recordSharedItem = (item) => {
  window.sharedItems = [...(window.sharedItems ?? []), item];
  console.info('Shared', item);
};

const saveBlob = (blob, fileName) =>
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();

export const sharing = {
  shareText: async (item) => recordSharedItem({ type: 'text', ...item }),

  // A page cannot write a PDF, so the preview saves the HTML, which the browser can print.
  sharePdf: async (item) => {
    recordSharedItem({ type: 'pdf', ...item });
    saveBlob(new Blob([item.html], { type: 'text/html' }), `${item.fileName}.html`);
  },

  shareDownload: async ({ url, token, fileName, mimeType }) => {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(url, { headers }).catch(rethrowAs('download_failed'));
    const { ok, status } = response;
    if (!ok) throw new DeviceError('download_failed', `HTTP status ${status}`, { status });
    const blob = await response.blob();
    recordSharedItem({ type: 'file', fileName, mimeType, byteCount: blob.size });
    saveBlob(blob, fileName);
  },
};
