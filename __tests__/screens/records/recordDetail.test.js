import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import RecordDetail from '../../../src/screens/records/recordDetail';
import { pressButton } from '../../support/interactions';
import { buildDetail, buildRecordEvent, buildRow, HASH } from '../../support/recordFactories';
import { renderScreen } from '../../support/renderScreen';
import { listIdempotencyKeys } from '../../support/requests';
import { TRACE_URL } from '../../support/traceFactories';

const RECORD_PARAMS = { recordId: 'record-1' };

const renderDetail = (kind, overrides, { role = 'farm', rows = [] } = {}) => {
  const backend = createFakeBackend();
  backend.reply('GET /records/:id', buildDetail(kind, overrides));
  backend.reply('GET /records', ({ query }) => ({
    items: rows.filter((row) => !query.kind || row.kind === query.kind),
    nextCursor: null,
  }));
  return renderScreen(RecordDetail, {
    backend,
    account: { facility: { role } },
    params: RECORD_PARAMS,
  });
};

const buildSources = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `lot-${index}`,
    kind: 'harvest_lot',
    code: `LOT-${index}`,
    weightKg: 18,
  }));

test('a sealed record shows its badge, seal time in Vietnam and whole hash', async () => {
  await renderDetail('harvest_lot');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('Sealed 14 Dec 2026, 14:05')).toBeOnTheScreen();
  expect(
    screen.getByText('9f2c41d7 0b6e83aa 5c17e4f0 d2983b6c 71a0fe35 c84d19b2 6e07a3d1 48bc52e9'),
  ).toBeOnTheScreen();
});

test('shares the hash', async () => {
  const { device } = await renderDetail('harvest_lot');

  await pressButton('Share hash');

  expect(device.controls.sharedItems[0].message).toBe(
    `Harvest · RG-261214-1\nSealed 14 Dec 2026, 14:05\nSHA-256: ${HASH}`,
  );
});

test('a mortality of zero is shown as a value', async () => {
  await renderDetail('pond_log');

  expect(await screen.findByText('0%')).toBeOnTheScreen();
});

test('a corrected value is struck through in the fields and in the history', async () => {
  const events = [
    buildRecordEvent(1, 'commit', { weightKg: '185.000' }),
    buildRecordEvent(2, 'correct', { weightKg: '18.500', reason: 'Missed the comma' }),
  ];
  await renderDetail('harvest_lot', { events });

  const [fieldValue, historyValue] = await screen.findAllByText('185 kg');

  expect(fieldValue).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(historyValue).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('the history shows an inspection note', async () => {
  await renderDetail('harvest_lot', {
    events: [buildRecordEvent(2, 'note', { note: 'Sample taken' })],
  });

  expect(await screen.findByText('Sample taken')).toBeOnTheScreen();
});

test('a mismatch shows the sealed value and marks the failing event', async () => {
  const failure = {
    reason: 'record_altered',
    subjectId: 'record-1',
    eventId: 'event-1',
    eventSeq: 1,
    differences: [{ field: 'weightKg', sealed: '12.000', stored: '18.500' }],
  };
  await renderDetail('harvest_lot', { badge: 'mismatch', failures: [failure] });

  expect(await screen.findByText('12 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('History')).toHaveTextContent(/Mismatch/);
});

test.each(['inputs', 'sourceCycleIds', 'holderFacilityId', 'photos'])(
  'an altered %s is explained without its ids',
  async (field) => {
    const differences = [{ field, sealed: 'sealed-id', stored: 'forged-id' }];
    const failures = [
      { reason: 'record_altered', subjectId: 'record-1', eventSeq: 1, differences },
    ];
    await renderDetail('buyer_lot', { badge: 'mismatch', failures });

    expect(await screen.findByText(/differs from its seal/)).toBeOnTheScreen();
    expect(screen.queryByText('forged-id')).toBeNull();
  },
);

test('a recall names who ordered it and why', async () => {
  const recall = {
    id: 'recall-1',
    facility: { name: 'Fisheries Office' },
    recalledAt: '2026-12-20T02:00:00Z',
    reason: 'Residue found',
  };
  await renderDetail('harvest_lot', { isRecalled: true, recalls: [recall] });

  expect(
    await screen.findByText('Recalled by Fisheries Office on 20 Dec 2026. Residue found'),
  ).toBeOnTheScreen();
});

test("a farm's seed balance is measured against what it received", async () => {
  const handover = {
    id: 'handover-1',
    subjectType: 'seed',
    subject: { testResult: 'pass' },
    status: 'accepted',
    fromFacility: { name: 'Năm Căn Hatchery', role: 'hatchery' },
    toFacilityId: 'facility-1',
    receivedQty: 100_000,
    sentAt: '2026-12-15T02:00:00Z',
  };
  await renderDetail('seed_batch', { availableQty: 40_000, handovers: [handover] });

  expect(await screen.findByText('40,000')).toBeOnTheScreen();
  expect(screen.getByText('of 100,000')).toBeOnTheScreen();
});

test("a cycle's chart leaves draft logs out", async () => {
  const rows = [
    buildRow('pond_log', { id: 'log-3', salinityPpt: 44, status: 'draft', hash: null }),
    buildRow('pond_log', { id: 'log-2', salinityPpt: 24 }),
    buildRow('pond_log', { id: 'log-1', salinityPpt: 18 }),
  ];
  await renderDetail('farm_cycle', {}, { rows });

  expect(await screen.findByLabelText('Salinity: lowest 18 ppt, highest 24 ppt')).toBeOnTheScreen();
});

test("a lot's trip opens its own detail", async () => {
  const { navigations } = await renderDetail(
    'buyer_lot',
    {},
    { rows: [buildRow('trip', { id: 'trip-1' })] },
  );

  await pressButton(/69C-123.45/);

  expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId: 'trip-1' } }]);
});

test('25 sources are collapsed until more are requested', async () => {
  await renderDetail('buyer_lot', { sources: buildSources(25) });
  expect(await screen.findAllByText(/^LOT-/)).toHaveLength(3);

  await pressButton('Show more');

  expect(screen.getAllByText(/^LOT-/)).toHaveLength(25);
});

test('a photo opens in the viewer and cannot be removed', async () => {
  const { navigations } = await renderDetail('harvest_lot', {
    photos: [{ id: 'photo-1', uri: '/photos/photo-1' }],
  });

  await pressButton('Open photo 1');

  expect(navigations).toEqual([
    { name: 'PhotoViewer', params: { uris: ['http://api.test/photos/photo-1'], index: 0 } },
  ]);
  expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
});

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
  const { navigations } = await renderDetail(kind, { actions: [action] });

  await pressButton(label);

  expect(navigations).toEqual([{ name, params }]);
});

test('a released product shares its trace link', async () => {
  const { device } = await renderDetail('product_lot', { status: 'released', traceUrl: TRACE_URL });

  await pressButton('Share');

  expect(device.controls.sharedItems[0].message).toContain('https://goctom.test/t/K7M2Q9XW4A');
});

test('an unreleased product has no link to share', async () => {
  await renderDetail('product_lot', { traceUrl: TRACE_URL });
  await screen.findByText('Not public yet.');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a failed release is retried with the same idempotency key', async () => {
  const { backend } = await renderDetail(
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
  await renderDetail(
    'seed_batch',
    { availableQty: 400_000, actions: ['close'] },
    { role: 'hatchery' },
  );

  await pressButton('Close batch');

  expect(
    await screen.findByText(/The remaining 400,000 post-larvae are written off/),
  ).toBeOnTheScreen();
});
