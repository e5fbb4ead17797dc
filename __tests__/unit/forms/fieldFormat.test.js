import {
  formatFieldError,
  formatFieldValue,
  formatUnambiguously,
  getFieldLabel,
} from '../../../src/domain/fieldFormat';
import { findField, RECORD_KINDS } from '../../../src/domain/recordKinds';
import { createTranslator } from '../../../src/translations';

const ENGLISH = { t: createTranslator('en'), locale: 'en' };
const VIETNAMESE = { t: createTranslator('vi'), locale: 'vi' };

test.each([
  ['weightKg', 1250.5, '1,250.5 kg', '1.250,5 kg'],
  ['weightKg', '500.000', '500 kg', '500 kg'],
  ['stockedQty', 60_000, '60,000 post-larvae', '60.000 con'],
  ['mortalityPct', 0, '0%', '0%'],
  ['tempC', -18, '−18 °C', '−18 °C'],
  ['tempC', null, '—', '—'],
  ['testResult', 'pass', 'Passed', 'Đạt'],
  ['harvestedOn', '2027-01-08', '8 Jan 2027', '08/01/2027'],
  ['departAt', '2027-01-07T23:00:00Z', '8 Jan 2027, 06:00', '08/01/2027, 06:00'],
  ['inputs', [{ weightKg: '12.500' }, { weightKg: 8 }], '2 lots · 20.5 kg', '2 lô · 20,5 kg'],
  ['note', 'nước đục', 'nước đục', 'nước đục'],
])('formats %s %j', (name, value, englishText, vietnameseText) => {
  expect(formatFieldValue(name, value, ENGLISH)).toBe(englishText);
  expect(formatFieldValue(name, value, VIETNAMESE)).toBe(vietnameseText);
});

test.each([
  [12345, '12345 kg'],
  [12.345, '12 kg 345 g'],
])('writes the weight %d without a separator', (weightKg, text) => {
  expect(formatUnambiguously(findField('weightKg'), weightKg, VIETNAMESE)).toBe(text);
});

test('an error names its limit in the unit of the field', () => {
  const error = { code: 'exceeds_available', params: { limit: 100_000 } };

  expect(formatFieldError(findField('stockedQty'), error, VIETNAMESE)).toBe('Chỉ còn 100.000 con');
});

test('every record field has a label', () => {
  const fields = Object.values(RECORD_KINDS).flatMap((kind) => kind.fields);
  const labels = fields.map((field) => getFieldLabel(field, ENGLISH.t));

  expect(labels.filter((label) => label.includes('missing'))).toEqual([]);
});
