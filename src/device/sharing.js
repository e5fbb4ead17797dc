import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { DeviceError, rethrowAs } from './deviceError';

const POINTS_PER_MM = 72 / 25.4;
const DOWNLOAD_TIMEOUT_MS = 15_000;

// iOS defaults to a cream page with 10-point margins.
const PAPER_OPTIONS = { bgColor: '#FFFFFF', padding: 0, shouldPrintBackgrounds: true };

// Android takes whole points. Rounding down would push a full-page layout onto a second page.
const convertToPoints = (millimeters) => Math.ceil(millimeters * POINTS_PER_MM);

const sanitizeFileName = (fileName) => fileName.replace(/[^\w.-]+/g, '-');

const openShareSheet = async (options) => {
  await Share.open({ ...options, failOnCancel: false }).catch(rethrowAs('share_failed'));
};

const shareFile = (path, type) => openShareSheet({ url: `file://${path}`, type });

const downloadToPath = (url, token, path) =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers: { Authorization: `Bearer ${token}` },
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS the library's promise never settles after an interruption that could be resumed.
      resumable: () => reject(new Error(`The download of ${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });

export const sharing = {
  shareText: ({ title, message }) => openShareSheet({ title, message }),

  sharePdf: async ({ html, fileName, pageSize }) => {
    const { filePath } = await generatePDF({
      ...PAPER_OPTIONS,
      html,
      // The library appends the extension.
      fileName: sanitizeFileName(fileName).replace(/\.pdf$/, ''),
      width: convertToPoints(pageSize.widthMm),
      height: convertToPoints(pageSize.heightMm),
    }).catch(rethrowAs('share_failed'));
    await shareFile(filePath, 'application/pdf');
  },

  shareDownload: async ({ url, token, fileName, mimeType }) => {
    // The cache is the only private directory that the Android file provider exposes.
    const path = `${CachesDirectoryPath}/${sanitizeFileName(fileName)}`;
    const { statusCode: status } = await downloadToPath(url, token, path).catch(
      rethrowAs('download_failed'),
    );
    if (status !== 200)
      throw new DeviceError('download_failed', `HTTP status ${status}`, { status });
    await shareFile(path, mimeType);
  },
};
