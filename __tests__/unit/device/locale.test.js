import { locale } from '../../../src/device/locale';

test.each([
  ['vi-VN', 'vi'],
  ['en_US', 'en'],
  ['fr', 'fr'],
])('reads the phone locale %s as %s', (tag, expected) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale: tag });

  expect(locale.getLanguage()).toBe(expected);
});
