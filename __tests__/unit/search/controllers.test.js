import { getCertificateValidity } from '../../../src/domain/oversight';
import { getProductStatus } from '../../../src/screens/search/facilityDetail/controller';
import {
  buildSearchParams,
  filterDistricts,
} from '../../../src/screens/search/facilitySearch/controller';

test('search parameters are trimmed and omit blank filters', () => {
  expect(buildSearchParams({ q: ' dam doi ', role: '', district: ' ' })).toEqual({ q: 'dam doi' });
});

test('districts are filtered without case and diacritics', () => {
  expect(filterDistricts('DAM  doi')).toMatchObject([{ name: 'Đầm Dơi', province: 'Cà Mau' }]);
});

test.each([
  ['2025-12-31', 'upcoming'],
  ['2026-01-01', 'valid'],
  ['2026-12-31', 'valid'],
  ['2027-01-01', 'expired'],
])('on %s a certificate for 2026 is %s', (today, expectedValidity) => {
  const certificate = { validFrom: '2026-01-01', validUntil: '2026-12-31' };

  expect(getCertificateValidity(certificate, today)).toBe(expectedValidity);
});

test.each([
  [{ isRecalled: true, expiresOn: '2027-01-07' }, 'recalled'],
  [{ isRecalled: false, expiresOn: '2027-01-07' }, 'expired'],
  [{ isRecalled: false, expiresOn: '2027-01-08' }, undefined],
])('on 2027-01-08 the product %j has the status %p', (product, expectedStatus) => {
  expect(getProductStatus(product, '2027-01-08')).toBe(expectedStatus);
});
