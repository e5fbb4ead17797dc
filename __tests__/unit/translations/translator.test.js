import { createTranslator } from '../../../src/translations';

test.each([
  ['en', 1, '1 item has not been sent.'],
  ['en', 1200, '1,200 items have not been sent.'],
  ['vi', 1, 'Còn 1 mục chưa gửi.'],
  ['vi', 1200, 'Còn 1.200 mục chưa gửi.'],
])('in %s, a count of %d gives "%s"', (locale, count, expectedText) => {
  expect(createTranslator(locale)('profile.unsentWork', { count })).toBe(expectedText);
});

test('a replacement pattern in a value stays text', () => {
  expect(createTranslator('en')('profile.staff.remove', { name: '$& <b>' })).toBe('Remove $& <b>');
});
