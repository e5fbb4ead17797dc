export const createStock = (lists) => ({
  seedBatches: [],
  seedBalances: [],
  cycles: [],
  lots: [],
  partners: [],
  ponds: [],
  ...lists,
});

export const createPond = (fields) => ({
  id: 'pond-1',
  name: 'East pond',
  areaM2: 50_000,
  lat: 8.631,
  lng: 104.952,
  mangroveCoverPct: 55,
  ...fields,
});

export const createSeedBalance = (fields) => ({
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

export const createCycle = (fields) => ({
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

export const createHeldLot = (fields) => ({
  id: 'lot-1',
  kind: 'harvest_lot',
  code: 'RG-1',
  status: 'received',
  species: 'black_tiger',
  availableKg: 500,
  harvestedOn: '2027-01-06',
  earliestDepartOn: '2027-01-06',
  earliestPackOn: '2027-01-07',
  facilityName: 'Rạch Gốc Farm',
  isRecalled: false,
  ...fields,
});

export const createHeldLots = (lotCount, fields) =>
  Array.from({ length: lotCount }, (_lot, index) =>
    createHeldLot({ id: `lot-${index + 1}`, code: `RG-${index + 1}`, ...fields }),
  );
