import { parseExifRotation } from '../../../src/device/exifRotation';
import { createExifHeader } from './factories';

test.each([
  [1, 0],
  [3, 180],
  [6, 90],
  [8, 270],
])('orientation %i needs a rotation of %i degrees', (orientation, expected) => {
  expect(parseExifRotation(createExifHeader(orientation))).toBe(expected);
});

test('reads little-endian EXIF data', () => {
  expect(parseExifRotation(createExifHeader(6, { isLittleEndian: true }))).toBe(90);
});

test('returns 0 for a file without EXIF data', () => {
  expect(parseExifRotation('\x89PNG\r\n')).toBe(0);
});

test('returns 0 for truncated EXIF data', () => {
  expect(parseExifRotation(createExifHeader(6).slice(0, 24))).toBe(0);
});
