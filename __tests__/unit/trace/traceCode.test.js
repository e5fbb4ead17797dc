import { parseScannedCode, parseTraceCode } from '../../../src/domain/traceCode';

test.each([
  ['K7M2Q9XW4A', 'K7M2Q9XW4A'],
  [' k7m2q 9xw4a\n', 'K7M2Q9XW4A'],
  ['K7M2Q–9XW-4A', 'K7M2Q9XW4A'],
  ['OoIiLl2345', '0011112345'],
  ['https://goctom.test/t/K7M2Q9XW4A', 'K7M2Q9XW4A'],
  ['goctom.test/t/k7m2q9xw4a/?lang=vi', 'K7M2Q9XW4A'],
  ['', null],
  ['K7M2Q9XW4', null],
  ['K7M2Q9XW4U', null],
  ['../../me/x', null],
])('parseTraceCode reads %p as %p', (text, expectedCode) => {
  expect(parseTraceCode(text)).toBe(expectedCode);
});

test.each([
  ['https://goctom.test/t/K7M2Q9XW4A', 'K7M2Q9XW4A'],
  ['HTTPS://GOCTOM.TEST/T/K7M2Q9XW4A', 'K7M2Q9XW4A'],
  ['https://other.test/t/K7M2Q9XW4A', null],
  ['https://goctom.test.other.test/t/K7M2Q9XW4A', null],
  ['https://goctom.test/about', null],
  ['0123456789', null],
])('parseScannedCode reads %p as %p', (text, expectedCode) => {
  expect(parseScannedCode(text, 'https://goctom.test')).toBe(expectedCode);
});
