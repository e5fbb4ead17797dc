import { STATUS_APPEARANCES } from '../../../src/components/badges/statusBadge/appearances';
import en from '../../../src/translations/en';
import vi from '../../../src/translations/vi';
import { listSourceMatches } from '../../support/sourceFiles';

/** Returns `[key, message]` pairs. A plural message is represented by its `other` form. */
const listMessages = (catalog, prefix = '') =>
  Object.entries(catalog).flatMap(([name, value]) => {
    if (typeof value === 'string') return [[prefix + name, value]];
    const isPlural =
      'other' in value &&
      Object.keys(value).every((form) => ['zero', 'one', 'other'].includes(form));
    return isPlural ? [[prefix + name, value.other]] : listMessages(value, `${prefix}${name}.`);
  });

const getPlaceholders = (message) => [...new Set(message.match(/%\{\w+\}/g))].sort().join();

const englishMessages = new Map(listMessages(en));
const vietnameseMessages = new Map(listMessages(vi));

test('both languages have the same keys', () => {
  expect([...vietnameseMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
});

test('both languages use the same placeholders in each message', () => {
  const differingMessages = [...englishMessages].filter(
    ([key, message]) =>
      getPlaceholders(message) !== getPlaceholders(vietnameseMessages.get(key) ?? ''),
  );

  expect(differingMessages).toEqual([]);
});

test('every literal key in the source has a message', () => {
  const keys = listSourceMatches(/\bt\(\s*'([\w.]+)'/g);

  expect(keys).toContain('access.welcome.tagline');
  expect(keys.filter((key) => !englishMessages.has(key))).toEqual([]);
});

test('Vietnamese messages are in Unicode form NFC', () => {
  expect(
    [...vietnameseMessages].filter(([, message]) => message !== message.normalize('NFC')),
  ).toEqual([]);
});

test('every status has both an icon and a word', () => {
  expect(Object.keys(STATUS_APPEARANCES).sort()).toEqual(Object.keys(en.common.statuses).sort());
});
