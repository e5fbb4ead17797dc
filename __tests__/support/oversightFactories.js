import { AGENCY, COLLECTOR } from './facilityFactories';

export const LEDGER_HEAD = { seq: 120, hash: 'a'.repeat(64) };

export const buildFlag = (overrides) => ({
  kind: 'trip_temperature',
  subjectId: 'trip-1',
  recordId: 'trip-1',
  label: 'CL-261214-1',
  flaggedOn: '2026-12-14',
  value: 11,
  threshold: 4,
  facility: COLLECTOR,
  ...overrides,
});

export const buildRecall = (overrides) => ({
  id: 'recall-1',
  recordId: 'record-1',
  recordKind: 'seed_batch',
  recordCode: 'PL15-0412',
  reason: 'White spot virus in the seed',
  status: 'active',
  recalledAt: '2026-12-20T02:00:00.000Z',
  facility: AGENCY,
  liftedAt: null,
  liftReason: null,
  ...overrides,
});

export const buildAuditRun = (failures = [], failureCount = failures.length) => ({
  startedAt: '2026-12-20T06:00:00.000Z',
  finishedAt: '2026-12-20T06:01:00.000Z',
  eventCount: 1250,
  recordCount: 480,
  photoCount: 36,
  head: LEDGER_HEAD,
  failureCount,
  failures,
});

export const buildMaterialBalance = (overrides) => ({
  material: 'raw_shrimp',
  opening: 0,
  received: 0,
  produced: 0,
  used: 0,
  sent: 0,
  lost: 0,
  closing: 0,
  ...overrides,
});
