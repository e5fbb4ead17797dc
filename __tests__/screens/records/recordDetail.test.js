import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { buildRecordEvent, buildRow, HASH } from '../../support/recordFactories';
import { renderRecordDetail } from '../../support/renderRecordDetail';

const buildSources = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `lot-${index}`,
    kind: 'harvest_lot',
    code: `LOT-${index}`,
    weightKg: 18,
  }));

test('a sealed record shows its badge, seal time in Vietnam and whole hash', async () => {
  await renderRecordDetail('harvest_lot');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('Sealed 14 Dec 2026, 14:05')).toBeOnTheScreen();
  expect(
    screen.getByText('9f2c41d7 0b6e83aa 5c17e4f0 d2983b6c 71a0fe35 c84d19b2 6e07a3d1 48bc52e9'),
  ).toBeOnTheScreen();
});

test('shares the hash', async () => {
  const { device } = await renderRecordDetail('harvest_lot');

  await pressButton('Share hash');

  expect(device.controls.sharedItems[0].message).toBe(
    `Harvest · RG-261214-1\nSealed 14 Dec 2026, 14:05\nSHA-256: ${HASH}`,
  );
});

test('a mortality of zero is shown as a value', async () => {
  await renderRecordDetail('pond_log');

  expect(await screen.findByText('0%')).toBeOnTheScreen();
});

test('a corrected value is struck through in the fields and in the history', async () => {
  const events = [
    buildRecordEvent(1, 'commit', { weightKg: '185.000' }),
    buildRecordEvent(2, 'correct', { weightKg: '18.500', reason: 'Missed the comma' }),
  ];
  await renderRecordDetail('harvest_lot', { events });

  const [fieldValue, historyValue] = await screen.findAllByText('185 kg');

  expect(fieldValue).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(historyValue).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('the history shows an inspection note', async () => {
  await renderRecordDetail('harvest_lot', {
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
  await renderRecordDetail('harvest_lot', { badge: 'mismatch', failures: [failure] });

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
    await renderRecordDetail('buyer_lot', { badge: 'mismatch', failures });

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
  await renderRecordDetail('harvest_lot', { isRecalled: true, recalls: [recall] });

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
  await renderRecordDetail('seed_batch', { availableQty: 40_000, handovers: [handover] });

  expect(await screen.findByText('40,000')).toBeOnTheScreen();
  expect(screen.getByText('of 100,000')).toBeOnTheScreen();
});

test("a cycle's chart leaves draft logs out", async () => {
  const rows = [
    buildRow('pond_log', { id: 'log-3', salinityPpt: 44, status: 'draft', hash: null }),
    buildRow('pond_log', { id: 'log-2', salinityPpt: 24 }),
    buildRow('pond_log', { id: 'log-1', salinityPpt: 18 }),
  ];
  await renderRecordDetail('farm_cycle', {}, { rows });

  expect(await screen.findByLabelText('Salinity: lowest 18 ppt, highest 24 ppt')).toBeOnTheScreen();
});

test("a lot's trip opens its own detail", async () => {
  const { navigations } = await renderRecordDetail(
    'buyer_lot',
    {},
    { rows: [buildRow('trip', { id: 'trip-1' })] },
  );

  await pressButton(/69C-123.45/);

  expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId: 'trip-1' } }]);
});

test('25 sources are collapsed until more are requested', async () => {
  await renderRecordDetail('buyer_lot', { sources: buildSources(25) });
  expect(await screen.findAllByText(/^LOT-/)).toHaveLength(3);

  await pressButton('Show more');

  expect(screen.getAllByText(/^LOT-/)).toHaveLength(25);
});

test('a photo opens in the viewer and cannot be removed', async () => {
  const { navigations } = await renderRecordDetail('harvest_lot', {
    photos: [{ id: 'photo-1', uri: '/photos/photo-1' }],
  });

  await pressButton('Open photo 1');

  expect(navigations).toEqual([
    { name: 'PhotoViewer', params: { uris: ['http://api.test/photos/photo-1'], index: 0 } },
  ]);
  expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
});
