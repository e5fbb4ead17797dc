import apiContract from '../../../src/domain/apiContract.json';
import { createTranslator } from '../../../src/translations';
import englishErrors from '../../../src/translations/en/errors';
import { translateError } from '../../../src/translations/errorText';
import vietnameseErrors from '../../../src/translations/vi/errors';

const translate = (error, locale) => translateError(error, { t: createTranslator(locale), locale });

test.each([
  ['English', englishErrors],
  ['Vietnamese', vietnameseErrors],
])('every error code of the server has a text in %s', (language, texts) => {
  expect(apiContract.enums.ErrorCode.filter((code) => !texts[code])).toEqual([]);
});

test.each([
  ['exceeds_available', { available: 100_000 }, 'en', 'Only 100,000 available'],
  ['exceeds_available', { available: 1250.5 }, 'vi', 'Chỉ còn 1.250,5'],
  ['date_too_early', { earliest: '2027-01-06' }, 'vi', 'Không được trước ngày 06/01/2027'],
  ['rate_limited', { retryAfterSeconds: 61 }, 'en', 'Too many attempts. Try again in 2 min.'],
])('%s with %j is formatted for %s', (code, params, locale, expectedText) => {
  expect(translate({ code, params }, locale)).toBe(expectedText);
});

test('a code from a newer server gets the general text', () => {
  expect(translate({ code: 'quota_exceeded' }, 'en')).toBe(
    'Something went wrong. Please try again.',
  );
});
