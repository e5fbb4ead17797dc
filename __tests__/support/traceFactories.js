export const TRACE_CODE = 'K7M2Q9XW4A';
export const TRACE_URL = `https://goctom.test/t/${TRACE_CODE}`;

export const buildSite = (overrides) => ({
  id: 'farm-1',
  code: 'RACHGOC1',
  name: 'Rạch Gốc Farm',
  role: 'farm',
  district: 'Ngọc Hiển',
  lat: 8.62,
  lng: 105.01,
  badge: 'verified',
  ...overrides,
});

export const buildPublicFacility = (overrides) =>
  buildSite({
    status: 'approved',
    addressText: null,
    createdAt: '2026-08-01T02:00:00Z',
    ...overrides,
  });

export const buildStage = (stage, overrides) => ({
  stage,
  badge: 'verified',
  startedOn: '2027-01-08',
  endedOn: '2027-01-08',
  eventCount: 3,
  correctionCount: 0,
  facilityCount: 1,
  facilityNames: [`Năm Căn ${stage}`],
  districts: ['Năm Căn'],
  testResult: null,
  harvestCount: 0,
  harvestKg: null,
  tripCount: 0,
  tripMinutes: null,
  minTempC: null,
  maxTempC: null,
  lotsWithoutTripCount: 0,
  ...overrides,
});

export const buildFailure = (overrides) => ({
  reason: 'record_altered',
  stage: 'farm',
  kind: 'harvest_lot',
  label: 'RG-270107-1',
  facilityName: 'Rạch Gốc Farm',
  eventSeq: 48_112,
  differences: [{ field: 'weightKg', sealed: '18.500', stored: '185.000' }],
  ...overrides,
});

export const buildTraceEvent = (overrides) => ({
  id: 'event-1',
  seq: 41,
  hash: '9f2c41d7'.repeat(8),
  action: 'commit',
  kind: 'harvest_lot',
  label: 'RG-270107-1',
  stage: 'farm',
  facilityName: 'Rạch Gốc Farm',
  createdAt: '2027-01-07T02:00:00.000Z',
  badge: 'verified',
  fields: [{ field: 'weightKg', value: '18.500' }],
  ...overrides,
});

/** `product` overrides single fields, and `stages` maps a stage name to its overrides. */
export const buildTrace = ({ product, stages = {}, failures = [], ...overrides } = {}) => ({
  badge: failures.length > 0 ? 'mismatch' : 'verified',
  failureCount: failures.length,
  failures,
  eventCount: 214,
  shareUrl: TRACE_URL,
  product: {
    traceCode: TRACE_CODE,
    productType: 'Whole black tiger, frozen',
    productForm: 'whole',
    species: 'black_tiger',
    netKg: 420,
    processedOn: null,
    packedOn: '2027-01-08',
    expiresOn: '2029-01-08',
    isExpired: false,
    photos: [],
    ...product,
  },
  recall: null,
  certificateSchemes: [],
  mangroveCover: null,
  stages: [
    buildStage('hatchery', { testResult: 'pass', ...stages.hatchery }),
    buildStage('farm', { harvestCount: 1, harvestKg: 500, ...stages.farm }),
    buildStage('transport', { tripCount: 1, minTempC: 2, maxTempC: 2, ...stages.transport }),
    buildStage('plant', stages.plant),
  ],
  sites: [
    buildSite(),
    buildSite({ id: 'plant-1', name: 'Đất Mũi Plant', role: 'plant', lat: 9.15 }),
  ],
  legs: [{ fromSiteId: 'farm-1', toSiteId: 'plant-1' }],
  ...overrides,
});

export const buildLabelRecord = (overrides) => ({
  id: 'product-1',
  kind: 'product_lot',
  status: 'released',
  traceCode: TRACE_CODE,
  traceUrl: TRACE_URL,
  productType: 'Whole black tiger, frozen',
  facility: { name: 'Đất Mũi Plant' },
  packedOn: '2027-01-08',
  expiresOn: '2029-01-08',
  ...overrides,
});
