import {
  getComment,
  listHistoryEntries,
} from '../../../src/screens/records/recordDetail/history/controller';
import { buildRecordEvent } from '../../support/recordFactories';

test('compares a correction with the version before it, skipping other events', () => {
  const events = [
    buildRecordEvent(1, 'commit', { weightKg: '185.000', sizeCount: 20 }),
    buildRecordEvent(2, 'correct', { weightKg: '18.500', sizeCount: 20 }),
    buildRecordEvent(3, 'note', { note: 'Checked' }),
    buildRecordEvent(4, 'correct', { weightKg: '19.000', sizeCount: 20 }),
  ];

  expect(listHistoryEntries({ kind: 'harvest_lot', events })[0].changes).toMatchObject([
    { field: { name: 'weightKg' }, oldValue: '18.500', newValue: '19.000' },
  ]);
});

test('drops the data of an altered event', () => {
  const events = [
    buildRecordEvent(1, 'commit', { inputs: [] }),
    buildRecordEvent(2, 'correct', { inputs: 7, reason: { forged: true } }),
  ];
  const failures = [{ eventId: 'event-2', reason: 'event_altered' }];

  const [{ data, changes, isFailing }] = listHistoryEntries({
    kind: 'buyer_lot',
    events,
    failures,
  });

  expect({ data, changes, isFailing }).toEqual({ data: {}, changes: [], isFailing: true });
});

test.each([
  ['commit', { note: 'Natural feed' }, undefined],
  ['correct', { note: 'Natural feed', reason: 'Typo' }, 'Typo'],
  ['accept', { note: 'Ice melted', reason: null }, 'Ice melted'],
])('the comment of a %s event with %j is %s', (action, data, expected) => {
  expect(getComment({ action, data })).toBe(expected);
});
