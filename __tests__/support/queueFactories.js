import { createMemoryDevice } from '../../dev/fakes/device/memoryDevice';
import { openUserDatabase } from '../../src/db/userDatabase';
import { FARM } from './facilityFactories';

const DRAFT_FIELDS = {
  farm_cycle: {
    pondId: 'pond-1',
    seedBatchId: 'batch-1',
    stockedOn: '2026-09-01',
    stockedQty: 60_000,
  },
  pond_log: {
    cycleId: 'cycle-1',
    date: '2027-01-07',
    salinityPpt: 22,
    waterLevelCm: 80,
    mortalityPct: 0,
  },
  harvest_lot: { sourceCycleIds: ['cycle-1'], harvestedOn: '2027-01-07', weightKg: 18.5 },
};

export const buildDraft = (kind, id, fields, photos = []) => ({
  id,
  kind,
  values: {},
  fields: { ...DRAFT_FIELDS[kind], ...fields },
  photos,
});

export const buildOperation = (kind, body, overrides) => ({
  id: `${kind}-${body.id}`,
  facilityId: FARM.id,
  kind,
  body,
  status: 'waiting',
  attempts: 0,
  lastError: null,
  createdAt: '2027-01-08T01:00:00.000Z',
  ...overrides,
});

export const importPhoto = async (device) => ({
  ...(await device.photoFiles.importPhoto('file:///cache/capture.jpg')),
  takenAt: '2027-01-07T23:00:00.000Z',
});

/** Returns a device on which the fake backend's first user has queued `operations`. */
export const createDeviceWithQueue = async (operations) => {
  const device = createMemoryDevice();
  const database = openUserDatabase(device.storage, 'user-1');
  await database.drafts.writeItems(
    operations
      .filter(({ kind }) => kind === 'commit')
      .map(({ body, createdAt }) => ({ ...body, isListed: true, updatedAt: createdAt })),
  );
  await database.operations.writeItems(
    operations.map((operation, index) => ({ ...operation, sequence: index + 1 })),
  );
  return device;
};
