import { buildLabel } from '../../../src/screens/labels/productLabels/controller';
import { buildLabelDocument } from '../../../src/screens/labels/productLabels/labelDocument';
import { buildLabelRecord } from '../../support/traceFactories';

const buildDocument = (overrides, formatName = 'single') =>
  buildLabelDocument(buildLabel(buildLabelRecord(overrides), 'en'), formatName);

test.each([
  ['sheet', 36],
  ['single', 1],
])('the %s format has %i QR codes', (formatName, expectedCount) => {
  expect(buildDocument({}, formatName).match(/<svg/g)).toHaveLength(expectedCount);
});

test('markup in the plant name is escaped', () => {
  expect(buildDocument({ facility: { name: '<script>' } })).toContain('>&#60;script&#62;</p>');
});

test('markup in the product name is escaped', () => {
  expect(buildDocument({ productType: 'A & "B"' })).toContain('>A &#38; &#34;B&#34;</p>');
});

test('a long product name gets a smaller font and more lines', () => {
  const { product } = buildLabel(buildLabelRecord({ productType: 'x'.repeat(80) }), 'en');

  expect(product).toMatchObject({ fontSize: 1.8, lineCount: 5 });
});
