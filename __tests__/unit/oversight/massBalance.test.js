import {
  buildWaterfall,
  formatStep,
  getPresetPeriod,
} from '../../../src/screens/oversight/massBalance/controller';
import { buildMaterialBalance } from '../../support/oversightFactories';

test.each([
  ['last30Days', '2027-01-08', '2026-12-10', '2027-01-08'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last12Months', '2027-01-08', '2026-01-09', '2027-01-08'],
])('%s on %s runs from %s to %s', (presetName, today, startDate, endDate) => {
  expect(getPresetPeriod(presetName, today)).toEqual({ startDate, endDate });
});

test('each flow starts where the previous step ends', () => {
  const balance = buildMaterialBalance({
    opening: 100,
    received: 400,
    used: 250,
    lost: 50,
    closing: 200,
  });

  expect(buildWaterfall(balance)).toEqual([
    { term: 'opening', change: 100, start: 0, end: 20 },
    { term: 'received', change: 400, start: 20, end: 100 },
    { term: 'produced', change: 0, start: 100, end: 100 },
    { term: 'used', change: -250, start: 100, end: 50 },
    { term: 'sent', change: 0, start: 50, end: 50 },
    { term: 'lost', change: -50, start: 50, end: 40 },
    { term: 'closing', change: 200, start: 0, end: 40 },
  ]);
});

test('a negative stock stays inside the chart', () => {
  const balance = buildMaterialBalance({ opening: -50, received: 200, closing: 150 });

  expect(buildWaterfall(balance)[0]).toMatchObject({ start: 25, end: 0 });
});

test.each([
  ['opening', 1250.5, '1.250,5'],
  ['received', 400, '+400'],
  ['lost', -0.5, '−0,5'],
  ['sent', 0, '0'],
])('%s of %d reads %s in Vietnamese', (term, change, expected) => {
  expect(formatStep({ term, change }, 'vi')).toBe(expected);
});
