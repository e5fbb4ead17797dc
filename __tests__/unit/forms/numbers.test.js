import { parseNumber, toggleSign, toInputText } from '../../../src/domain/numberInput';
import { getYieldPercent, sumKilograms, toGrams } from '../../../src/domain/quantities';

const SALINITY = { decimals: 1, min: 0, max: 45 };
const SEED_COUNT = { decimals: 0, min: 1 };
const WEIGHT = { decimals: 3 };

describe('parseNumber', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 22 ', 22],
    ['22,', 22],
    [',5', 0.5],
    ['2.500', 2.5],
    ['0', 0],
    ['-0', 0],
  ])('reads the salinity %j as %d', (text, value) => {
    expect(parseNumber(text, SALINITY)).toEqual({ value });
  });

  test.each([
    ['100.000', 100_000],
    ['100,000', 100_000],
    ['1.200.000', 1_200_000],
    ['1 200 000', 1_200_000],
  ])('reads the seed count %j as %d', (text, value) => {
    expect(parseNumber(text, SEED_COUNT)).toEqual({ value });
  });

  test.each([
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['0,250', 0.25],
    ['1250.125', 1250.125],
  ])('reads the weight %j as %d', (text, value) => {
    expect(parseNumber(text, WEIGHT)).toEqual({ value });
  });

  test.each(['-18', '−18', '–18'])('reads %j as negative', (text) => {
    expect(parseNumber(text)).toEqual({ value: -18 });
  });

  test('refuses a seed count that is not whole', () => {
    expect(parseNumber('12,5', SEED_COUNT)).toEqual({ error: { code: 'not_whole' } });
  });

  test('refuses more decimals than the field keeps', () => {
    expect(parseNumber('22,55', SALINITY)).toEqual({
      error: { code: 'too_many_decimals', params: { count: 1 } },
    });
  });

  test.each(['1.250', '1,250'])('offers both values of the ambiguous weight %j', (text) => {
    expect(parseNumber(text, WEIGHT)).toEqual({
      error: { code: 'ambiguous_number', params: { candidates: [1250, 1.25] } },
    });
  });

  test('takes the only value that lies in the range', () => {
    expect(parseNumber('8.631', { decimals: 6, min: -90, max: 90 })).toEqual({ value: 8.631 });
  });

  test.each(['abc', '1e3', '0x10', '.', '1..2', '1.20.000', '1,250,5', '12 5', '--1', '5-'])(
    'refuses %j as not a number',
    (text) => {
      expect(parseNumber(text, WEIGHT)).toEqual({ error: { code: 'not_a_number' } });
    },
  );

  test.each(['', '  ', '-', null, undefined])('reads %j as blank', (text) => {
    expect(parseNumber(text, WEIGHT)).toEqual({ value: null });
  });

  test('does not question a prefilled number', () => {
    expect(parseNumber(12.345, WEIGHT)).toEqual({ value: 12.345 });
  });
});

test.each([
  ['vi', '1250,5'],
  ['en', '1250.5'],
])('toInputText writes a number in %s as %s', (locale, text) => {
  expect(toInputText(1250.5, locale)).toBe(text);
});

test.each([
  ['18', '-18'],
  ['-18', '18'],
  ['', '-'],
])('toggleSign turns %j into %j', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});

describe('quantities', () => {
  test('toGrams returns an integer', () => {
    expect(toGrams(1.005)).toBe(1005);
  });

  test('sumKilograms has no floating-point error', () => {
    expect(sumKilograms([0.1, 0.2])).toBe(0.3);
  });

  test('getYieldPercent divides the output by the input', () => {
    expect(getYieldPercent(420, 500)).toBe(84);
  });
});
