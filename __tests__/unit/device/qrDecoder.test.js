import { decodeQrPixels } from '../../../src/device/qrDecoder';
import { createQrPixels } from './factories';

const TRACE_URL = 'https://goctom.test/t/K7M2Q9XW4A';

afterEach(() => jest.restoreAllMocks());

test('decodes a trace URL', () => {
  expect(decodeQrPixels(createQrPixels(TRACE_URL))).toBe(TRACE_URL);
});

test('returns null for a frame without a code', () => {
  expect(decodeQrPixels({ width: 100, height: 100, data: new Uint8Array(40_000) })).toBeNull();
});

test('decodes on an engine without TextDecoder', () => {
  jest.spyOn(global, 'TextDecoder').mockImplementation(() => {
    throw new ReferenceError('TextDecoder is not defined');
  });
  jest.resetModules();
  const decoder = jest.requireActual('../../../src/device/qrDecoder');

  expect(decoder.decodeQrPixels(createQrPixels(TRACE_URL))).toBe(TRACE_URL);
});
