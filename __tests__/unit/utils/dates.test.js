import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatMonth,
  formatRelativeDateTime,
  formatRelativeDay,
  formatShortDate,
  getToday,
  toInstant,
} from '../../../src/utils/dates';
import { START_TIME } from '../../support/clock';

test('today is the date in Vietnam, not in UTC', () => {
  expect(getToday()).toBe('2027-01-08');
});

test('a date and time in Vietnam converts to a UTC instant', () => {
  expect(toInstant('2027-01-08', '06:00')).toBe('2027-01-07T23:00:00.000Z');
});

test.each([
  [formatDate, '8 Jan 2027', '08/01/2027'],
  [formatShortDate, '8 Jan', '08/01'],
  [formatMonth, 'Jan 2027', '01/2027'],
  [formatDateTime, '8 Jan 2027, 05:30', '08/01/2027, 05:30'],
  [formatRelativeDateTime, 'Today, 05:30', 'Hôm nay, 05:30'],
])('%p gives "%s" and "%s"', (formatValue, expectedEnglish, expectedVietnamese) => {
  expect(formatValue(START_TIME, 'en')).toBe(expectedEnglish);
  expect(formatValue(START_TIME, 'vi')).toBe(expectedVietnamese);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07T17:00:00Z', 'Today'],
  ['2027-01-07T16:59:59Z', 'Yesterday'],
  ['2027-01-06', '6 Jan 2027'],
  ['2027-01-09', '9 Jan 2027'],
])('the relative day of %s is "%s"', (value, expectedText) => {
  expect(formatRelativeDay(value, 'en')).toBe(expectedText);
});

test.each([
  [45, 'en', '45 min'],
  [119.7, 'en', '2 h'],
  [200, 'en', '3 h 20 min'],
  [200, 'vi', '3 giờ 20 phút'],
])('%d minutes in %s is "%s"', (minuteCount, locale, expectedText) => {
  expect(formatDuration(minuteCount, locale)).toBe(expectedText);
});
