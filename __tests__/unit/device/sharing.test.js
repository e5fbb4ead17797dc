import { downloadFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { sharing } from '../../../src/device/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => ({ filePath: `/cache/${fileName}.pdf` })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(() => ({ promise: Promise.resolve({ statusCode: 200 }) })),
}));

const LABEL = { html: '<p></p>', fileName: 'label.pdf', pageSize: { widthMm: 50, heightMm: 30 } };
const DOWNLOAD = {
  url: 'https://api.test/export',
  token: 'jwt',
  fileName: 'chain.json',
  mimeType: 'application/json',
};

beforeEach(() => jest.clearAllMocks());

test('shares text without failing on cancel', async () => {
  await sharing.shareText({ title: 'Tôm sú', message: 'https://goctom.test/t/K7M2Q9XW4A' });

  expect(Share.open).toHaveBeenCalledWith({
    title: 'Tôm sú',
    message: 'https://goctom.test/t/K7M2Q9XW4A',
    failOnCancel: false,
  });
});

test('rejects with share_failed when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity found'));

  await expect(sharing.shareText({ message: 'a' })).rejects.toMatchObject({ code: 'share_failed' });
});

test('prints a 50 × 30 mm page as 142 × 86 points, white and without margins', async () => {
  await sharing.sharePdf(LABEL);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({
    width: 142,
    height: 86,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('shares the generated PDF with a single extension', async () => {
  await sharing.sharePdf(LABEL);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/label.pdf',
    type: 'application/pdf',
  });
});

test('downloads with the bearer token', async () => {
  await sharing.shareDownload(DOWNLOAD);

  expect(downloadFile.mock.lastCall[0].headers).toEqual({ Authorization: 'Bearer jwt' });
});

test('replaces slashes and spaces in the file name', async () => {
  await sharing.shareDownload({ ...DOWNLOAD, fileName: 'balance 08/01.xlsx' });

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/balance-08-01.xlsx');
});

test('rejects with the HTTP status and shares nothing when the server refuses', async () => {
  downloadFile.mockReturnValueOnce({ promise: Promise.resolve({ statusCode: 403 }) });

  await expect(sharing.shareDownload(DOWNLOAD)).rejects.toMatchObject({
    code: 'download_failed',
    status: 403,
  });
  expect(Share.open).not.toHaveBeenCalled();
});

test('rejects an interrupted download that the library leaves pending', async () => {
  downloadFile.mockReturnValueOnce({ promise: new Promise(() => {}) });

  const result = sharing.shareDownload(DOWNLOAD);
  downloadFile.mock.lastCall[0].resumable();

  await expect(result).rejects.toMatchObject({ code: 'download_failed', status: undefined });
});
