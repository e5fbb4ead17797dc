import {
  foldText,
  formatHash,
  formatTraceCode,
  joinDetails,
  preventLineBreaks,
} from '../../../src/utils/text';

test.each(['Đầm Dơi', '  ĐẦM   DƠI ', 'Đầm Dơi'.normalize('NFD')])(
  '%j folds to "dam doi"',
  (text) => {
    expect(foldText(text)).toBe('dam doi');
  },
);

test('a trace code is two groups of five characters', () => {
  expect(formatTraceCode('K7M2Q9XW4A')).toBe('K7M2Q 9XW4A');
});

test('a hash is groups of eight characters', () => {
  expect(formatHash('9f2c41d70b6e83aa5c17e4f0')).toBe('9f2c41d7 0b6e83aa 5c17e4f0');
});

test('joined details skip empty parts', () => {
  expect(joinDetails('Farm', null, '', 'Ngọc Hiển')).toBe('Farm · Ngọc Hiển');
});

test('preventLineBreaks replaces every space with a no-break space', () => {
  expect(preventLineBreaks('1 Dec 2026')).toBe('1\u00a0Dec\u00a02026');
});
