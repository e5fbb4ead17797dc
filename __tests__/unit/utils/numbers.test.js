import {
  formatKg,
  formatNumber,
  formatPercent,
  formatTemperature,
} from '../../../src/utils/numbers';

test.each([
  [1250.5, 'en', '1,250.5'],
  [1250.5, 'vi', '1.250,5'],
  [2_000_000, 'vi', '2.000.000'],
  [0.1 + 0.2, 'en', '0.3'],
])('%d in %s is "%s"', (value, locale, expectedText) => {
  expect(formatNumber(value, locale)).toBe(expectedText);
});

test('a sealed decimal string loses its trailing zeros', () => {
  expect(formatKg('500.000', 'vi')).toBe('500 kg');
});

test('a percentage has at most one decimal place', () => {
  expect(formatPercent(93.333, 'vi')).toBe('93,3%');
});

test('a negative temperature has a minus sign, not a hyphen', () => {
  expect(formatTemperature(-18, 'en')).toBe('−18 °C');
});
