import {
  applyTypedText,
  parseCoordinate,
} from '../../../src/components/maps/pinPicker/coordinates';

test.each([
  ['8.76', 'lat', 8.76],
  ['8,76', 'lat', 8.76],
  [' 8,76° ', 'lat', 8.76],
  ['104.990', 'lng', 104.99],
  ['105,000', 'lng', 105],
  ['-8.1234567', 'lat', -8.123457],
  ['0', 'lat', 0],
  ['104.99', 'lat', null],
  ['180.1', 'lng', null],
  ['8.7.6', 'lat', null],
  ['', 'lat', null],
])('parseCoordinate reads %p for %s as %p', (text, axis, expectedDegrees) => {
  expect(parseCoordinate(text, axis)).toBe(expectedDegrees);
});

test.each([
  ['8.7591, 104.9936', { lat: '8.7591', lng: '104.9936' }],
  ['8,7591, 104,9936', { lat: '8,7591', lng: '104,9936' }],
  ['8,7591', { lat: '8,7591', lng: '' }],
])('applyTypedText turns %p in the latitude field into %p', (text, expectedTexts) => {
  expect(applyTypedText({ lat: '', lng: '' }, 'lat', text)).toEqual(expectedTexts);
});
