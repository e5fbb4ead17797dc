export const HASH = '9f2c41d70b6e83aa5c17e4f0d2983b6c71a0fe35c84d19b26e07a3d148bc52e9';

const FIELDS_BY_KIND = {
  seed_batch: {
    code: 'PL15-0412',
    batchCode: 'PL15-0412',
    broodstockOrigin: 'Rạch Gốc',
    species: 'black_tiger',
    testResult: 'pass',
    producedOn: '2026-12-14',
    quantity: 2_000_000,
    amount: 2_000_000,
    availableQty: 2_000_000,
  },
  farm_cycle: {
    pondName: 'East pond',
    stockedOn: '2026-12-14',
    stockedQty: 60_000,
    amount: 60_000,
  },
  pond_log: {
    pondName: 'East pond',
    date: '2026-12-14',
    salinityPpt: 22,
    waterLevelCm: 80,
    mortalityPct: 0,
  },
  harvest_lot: {
    code: 'RG-261214-1',
    pondName: 'East pond',
    harvestedOn: '2026-12-14',
    weightKg: 18.5,
    amount: 18.5,
  },
  buyer_lot: {
    code: 'CL-261214-1',
    inputs: [{ lotId: 'lot-1', weightKg: 450 }],
    weightKg: 450,
    amount: 450,
  },
  trip: { code: 'CL-261214-1', vehiclePlate: '69C-123.45', departAt: '2026-12-13T22:10:00.000Z' },
  product_lot: {
    productType: 'Frozen black tiger',
    productForm: 'whole',
    traceCode: 'K7M2Q9XW4A',
    inputs: [{ lotId: 'lot-1', weightKg: 450 }],
    packedOn: '2026-12-14',
    expiresOn: '2028-12-14',
    netKg: 420,
    amount: 420,
  },
};

/** Builds a sealed row of GET /records, authored by the fake backend's facility. */
export const buildRow = (kind, overrides) => ({
  id: 'record-1',
  kind,
  status: 'sealed',
  recordDate: '2026-12-14',
  hash: HASH,
  sealedAt: '2026-12-14T07:05:00.000Z',
  photos: [],
  facility: { id: 'facility-1', name: 'Rạch Gốc Mangrove Farm' },
  isRecalled: false,
  ...FIELDS_BY_KIND[kind],
  ...overrides,
});

export const buildRecordEvent = (seq, action, data = {}) => ({
  id: `event-${seq}`,
  seq,
  action,
  data,
  createdAt: '2026-12-14T07:05:00.000Z',
  facilityName: 'Rạch Gốc Mangrove Farm',
});

/** Builds a reply of GET /records/{id}. */
export const buildDetail = (kind, overrides) => ({
  ...buildRow(kind),
  badge: 'verified',
  failures: [],
  events: [buildRecordEvent(1, 'commit')],
  handovers: [],
  sources: [],
  dispatches: [],
  recalls: [],
  actions: [],
  ...overrides,
});
