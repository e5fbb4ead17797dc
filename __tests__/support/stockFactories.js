import { EMPTY_BALANCES } from '../../dev/fakes/backend';
import { FARM } from './facilityFactories';

export const buildStock = (lists) => ({
  ...EMPTY_BALANCES,
  ponds: [],
  ...lists,
});

export const buildPond = (fields) => ({
  id: 'pond-1',
  name: 'East pond',
  areaM2: 50_000,
  lat: 8.631,
  lng: 104.952,
  mangroveCoverPct: 55,
  ...fields,
});

export const buildSeedBalance = (fields) => ({
  seedBatchId: 'batch-1',
  batchCode: 'PL15-0412',
  hatcheryName: 'Năm Căn Hatchery',
  species: 'black_tiger',
  testResult: 'pass',
  producedOn: '2026-08-01',
  availableQty: 100_000,
  isRecalled: false,
  ...fields,
});

export const buildCycle = (fields) => ({
  id: 'cycle-1',
  pondId: 'pond-1',
  pondName: 'East pond',
  seedBatchId: 'batch-1',
  batchCode: 'PL15-0412',
  species: 'black_tiger',
  stockedOn: '2026-08-10',
  stockedQty: 60_000,
  status: 'growing',
  isRecalled: false,
  ...fields,
});

export const buildOpenBatch = (fields) => ({
  id: 'batch-1',
  batchCode: 'NC-0412',
  species: 'black_tiger',
  testResult: 'pass',
  producedOn: '2026-08-02',
  availableQty: 2_000_000,
  isRecalled: false,
  ...fields,
});

export const buildHeldLot = (fields) => ({
  id: 'lot-1',
  kind: 'harvest_lot',
  code: 'RG-270107-1',
  status: 'sealed',
  species: 'black_tiger',
  availableKg: 18.5,
  harvestedOn: '2027-01-07',
  facilityName: FARM.name,
  isRecalled: false,
  ...fields,
});

export const buildReceivedLot = (fields) =>
  buildHeldLot({
    code: 'RG-1',
    status: 'received',
    availableKg: 500,
    harvestedOn: '2027-01-06',
    earliestDepartOn: '2027-01-06',
    earliestPackOn: '2027-01-07',
    ...fields,
  });

export const buildReceivedLots = (lotCount, fields) =>
  Array.from({ length: lotCount }, (_lot, index) =>
    buildReceivedLot({ id: `lot-${index + 1}`, code: `RG-${index + 1}`, ...fields }),
  );
