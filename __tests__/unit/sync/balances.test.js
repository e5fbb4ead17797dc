import { EMPTY_BALANCES } from '../../../dev/fakes/backend';
import { listUnappliedOperations } from '../../../src/sync/operations';
import { projectBalances } from '../../../src/sync/projections/balances';
import { buildHandover, buildSeedHandover } from '../../support/handoverFactories';
import { buildDraft, buildOperation } from '../../support/queueFactories';
import { buildHeldLot, buildOpenBatch } from '../../support/stockFactories';

const SEED_BALANCE = { seedBatchId: 'batch-1', species: 'whiteleg', availableQty: 100_000 };
const STOCKING = buildOperation('commit', buildDraft('farm_cycle', 'cycle-1'));

const applyOperations = (balances, operations) =>
  projectBalances({ ...EMPTY_BALANCES, ...balances }, operations, {
    ponds: [{ id: 'pond-1', name: 'East pond' }],
  });

test('a queued stocking uses seed and becomes a cycle', () => {
  const { seedBalances, cycles } = applyOperations({ seedBalances: [SEED_BALANCE] }, [STOCKING]);

  expect(seedBalances).toMatchObject([{ availableQty: 40_000 }]);
  expect(cycles).toMatchObject([{ id: 'cycle-1', pondName: 'East pond', species: 'whiteleg' }]);
});

test('a queued harvest of a queued stocking is a held lot', () => {
  const harvest = buildOperation('commit', buildDraft('harvest_lot', 'lot-1'));

  const { lots } = applyOperations({ seedBalances: [SEED_BALANCE] }, [STOCKING, harvest]);

  expect(lots).toMatchObject([
    { id: 'lot-1', availableKg: 18.5, pondName: 'East pond', species: 'whiteleg' },
  ]);
});

test('a queued merge uses its inputs to the gram', () => {
  const heldLots = [buildHeldLot(), buildHeldLot({ id: 'lot-2', availableKg: 0.3 })];
  const inputs = [
    { lotId: 'lot-1', weightKg: 18.5 },
    { lotId: 'lot-2', weightKg: 0.1 },
  ];
  const merge = buildOperation(
    'commit',
    buildDraft('buyer_lot', 'lot-3', { inputs, weightKg: 18 }),
  );

  expect(applyOperations({ lots: heldLots }, [merge]).lots).toMatchObject([
    { id: 'lot-3', availableKg: 18, earliestDepartOn: '2027-01-07' },
    { id: 'lot-2', availableKg: 0.2 },
  ]);
});

test('a queued seed handover lowers the remainder of the batch', () => {
  const operations = [buildOperation('send', buildSeedHandover())];

  const { seedBatches } = applyOperations({ seedBatches: [buildOpenBatch()] }, operations);

  expect(seedBatches).toMatchObject([{ availableQty: 1_900_000 }]);
});

test('a queued cancellation reopens a batch that was handed over in full', () => {
  const { seedBatches } = applyOperations({}, [buildOperation('cancel', buildSeedHandover())]);

  expect(seedBatches).toMatchObject([
    { id: 'batch-1', batchCode: 'NC-0412', availableQty: 100_000 },
  ]);
});

test('a queued handover puts its lot in transit', () => {
  const { lots } = applyOperations({ lots: [buildHeldLot()] }, [
    buildOperation('send', buildHandover()),
  ]);

  expect(lots).toMatchObject([{ status: 'in_transit' }]);
});

test('a queued acceptance adds the received seed to the balance of its batch', () => {
  const acceptance = buildOperation('accept', buildSeedHandover({ receivedQty: 95_000 }));

  const { seedBalances } = applyOperations({ seedBalances: [SEED_BALANCE] }, [acceptance]);

  expect(seedBalances).toMatchObject([{ availableQty: 195_000 }]);
});

test('a queued acceptance adds the lot at its received weight', () => {
  const { lots } = applyOperations({}, [
    buildOperation('accept', buildHandover({ receivedQty: 450 })),
  ]);

  expect(lots).toMatchObject([{ id: 'lot-1', code: 'CL-270108-2', availableKg: 450 }]);
});

test.each([
  ['a waiting operation', { status: 'waiting' }, 1],
  ['a refused operation', { status: 'refused' }, 0],
  ['an operation sent before the request', { status: 'sent', sentAt: 999 }, 0],
  ['an operation sent after the request', { status: 'sent', sentAt: 1_001 }, 1],
])('%s with %j is applied %i times to a reply', (description, fields, expectedCount) => {
  expect(listUnappliedOperations([{ ...STOCKING, ...fields }], 1_000)).toHaveLength(expectedCount);
});
