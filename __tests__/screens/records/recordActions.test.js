import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { renderRecordDetail } from '../../support/renderRecordDetail';
import { listIdempotencyKeys } from '../../support/requests';
import { TRACE_URL } from '../../support/traceFactories';

const RECORD_PARAMS = { recordId: 'record-1' };

test.each([
  [
    'seed_batch',
    'hand_over',
    'Hand over',
    'HandoverForm',
    { subjectType: 'seed', subjectId: 'record-1' },
  ],
  [
    'farm_cycle',
    'add_pond_log',
    'Pond log',
    'RecordForm',
    { kind: 'pond_log', initialValues: { cycleId: 'record-1' } },
  ],
  ['harvest_lot', 'correct', 'Correct', 'RecordCorrection', RECORD_PARAMS],
  ['harvest_lot', 'add_note', 'Add note', 'InspectionNote', RECORD_PARAMS],
  ['harvest_lot', 'recall', 'Recall', 'ForwardTrace', RECORD_PARAMS],
  ['trip', 'arrive', 'Record arrival', 'TripArrival', RECORD_PARAMS],
  ['product_lot', 'print_labels', 'Print labels', 'ProductLabels', RECORD_PARAMS],
  ['product_lot', 'dispatch', 'Record a dispatch', 'DispatchForm', RECORD_PARAMS],
  ['product_lot', 'export', 'Export the chain', 'RecordExport', RECORD_PARAMS],
])('on a %s, %s ("%s") opens %s', async (kind, action, label, name, params) => {
  const { navigations } = await renderRecordDetail(kind, { actions: [action] });

  await pressButton(label);

  expect(navigations).toEqual([{ name, params }]);
});

test('a released product shares its trace link', async () => {
  const { device } = await renderRecordDetail('product_lot', {
    status: 'released',
    traceUrl: TRACE_URL,
  });

  await pressButton('Share');

  expect(device.controls.sharedItems[0].message).toContain('https://goctom.test/t/K7M2Q9XW4A');
});

test('an unreleased product has no link to share', async () => {
  await renderRecordDetail('product_lot', { traceUrl: TRACE_URL });
  await screen.findByText('Not public yet.');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a failed release is retried with the same idempotency key', async () => {
  const { backend } = await renderRecordDetail(
    'product_lot',
    { actions: ['release'] },
    { role: 'plant' },
  );
  backend.refuse('POST /records/:id/release', 503, 'database_unavailable');
  const listKeys = () => listIdempotencyKeys(backend, 'POST /records/:id/release');

  await pressButton('Release');
  await pressButton('Release to customers');
  await pressButton('Release to customers');

  await waitFor(() => expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]));
});

test('closing a batch names the quantity that is written off', async () => {
  await renderRecordDetail(
    'seed_batch',
    { availableQty: 400_000, actions: ['close'] },
    { role: 'hatchery' },
  );

  await pressButton('Close batch');

  expect(
    await screen.findByText(/The remaining 400,000 post-larvae are written off/),
  ).toBeOnTheScreen();
});
