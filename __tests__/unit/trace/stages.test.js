import { getStagePeriod, getStageSummary, getStageTitle } from '../../../src/screens/trace/stages';
import { createTranslator } from '../../../src/translations';
import { buildStage } from '../../support/traceFactories';

const ENGLISH = { t: createTranslator('en'), locale: 'en' };

test.each([
  [{ tripCount: 1, minTempC: 0, maxTempC: 0 }, 'Carried at 0 °C'],
  [{ tripCount: 2, minTempC: 1, maxTempC: 3.5 }, 'Carried at 1 to 3.5 °C'],
  [{ tripCount: 2, minTempC: -20, maxTempC: -18 }, 'Carried at −20 to −18 °C'],
  [{ tripCount: 1 }, 'Carried'],
  [{ tripCount: 0 }, 'No trip recorded'],
])('a transport stage with %j has the title %p', (facts, expectedTitle) => {
  expect(getStageTitle(buildStage('transport', facts), ENGLISH)).toBe(expectedTitle);
});

test.each([
  ['farm', { facilityNames: ['Rạch Gốc Farm'] }, 'Rạch Gốc Farm'],
  ['farm', { facilityCount: 25, districts: ['Ngọc Hiển'] }, '25 farms in Ngọc Hiển'],
  [
    'farm',
    { facilityCount: 2, districts: ['Năm Căn', 'Đầm Dơi'] },
    '2 farms in Năm Căn and Đầm Dơi',
  ],
  ['farm', { facilityCount: 200, districts: ['A', 'B', 'C'] }, '200 farms in 3 districts'],
  ['hatchery', { testResult: 'fail' }, 'Năm Căn hatchery · test failed'],
  ['transport', { tripCount: 1, tripMinutes: 200 }, 'Năm Căn transport · 3 h 20 min'],
  [
    'transport',
    { tripCount: 1, lotsWithoutTripCount: 2 },
    'Năm Căn transport · no trip recorded for 2 lots',
  ],
  ['transport', { facilityCount: 0 }, 'Delivered straight from farm to plant'],
])('a %s stage with %j has the summary %p', (stage, facts, expectedSummary) => {
  expect(getStageSummary(buildStage(stage, facts), ENGLISH)).toBe(expectedSummary);
});

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan 2027'],
  ['2026-08-02', '2026-08-20', 'Aug 2026'],
  ['2026-09-02', '2027-01-07', 'Sep 2026 – Jan 2027'],
  [null, null, ''],
])('a stage from %p to %p has the period %p', (startedOn, endedOn, expectedPeriod) => {
  expect(getStagePeriod({ startedOn, endedOn }, 'en')).toBe(expectedPeriod);
});
