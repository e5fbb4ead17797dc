import { listBadgeStatuses } from '../../../src/screens/records/recordDetail/controller';
import { buildDetail, buildRecordEvent } from '../../support/recordFactories';

const events = [buildRecordEvent(2, 'correct')];

test('Corrected replaces Sealed', () => {
  expect(listBadgeStatuses(buildDetail('harvest_lot', { events }))).toEqual([
    'verified',
    'corrected',
  ]);
});

test('Corrected follows any other status', () => {
  const lot = buildDetail('harvest_lot', { events, status: 'received', expiresOn: null });

  expect(listBadgeStatuses(lot)).toEqual(['verified', 'received', 'corrected']);
});

test('a product past its expiry date is marked Expired', () => {
  const product = buildDetail('product_lot', { status: 'released', expiresOn: '2020-01-01' });

  expect(listBadgeStatuses(product)).toEqual(['verified', 'released', 'expired']);
});
