import {
  getAxisRange,
  projectSamples,
} from '../../../src/screens/records/recordDetail/cycle/controller';

const RANGE = { min: 0, max: 20 };
const AREA = { top: 10, width: 100, height: 40 };

test('rounds the axis outwards to the step', () => {
  expect(getAxisRange([17.5, 26], 5)).toEqual({ min: 15, max: 30 });
});

test('gives constant values an axis of one step', () => {
  expect(getAxisRange([20, 20], 5)).toEqual({ min: 20, max: 25 });
});

test('spaces samples by their dates', () => {
  const samples = [
    { date: '2027-01-01', value: 0 },
    { date: '2027-01-02', value: 10 },
    { date: '2027-01-11', value: 20 },
  ];

  expect(projectSamples(samples, RANGE, AREA)).toEqual([
    { x: 0, y: 50 },
    { x: 10, y: 30 },
    { x: 100, y: 10 },
  ]);
});

test('spreads the samples of a single date evenly', () => {
  const samples = [5, 10, 15].map((value) => ({ date: '2027-01-01', value }));

  expect(projectSamples(samples, RANGE, AREA).map(({ x }) => x)).toEqual([0, 50, 100]);
});
