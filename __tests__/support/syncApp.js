import { AppState } from 'react-native';

import { SIGN_IN_CODE } from '../../dev/fakes/backend';
import { createMemoryDevice } from '../../dev/fakes/device/memoryDevice';
import { openUserDatabase } from '../../src/db/userDatabase';
import { createAppStore } from '../../src/redux/store';
import { selectOperations } from '../../src/redux/userData';
import { signIn } from '../../src/sync/auth';
import { isUnsent } from '../../src/sync/operations';
import { selectLocalRecords } from '../../src/sync/projections/selectors';
import { startSync } from '../../src/sync/startSync';
import { advanceTime } from './clock';
import { createEnvironment } from './environment';
import { FARM } from './handoverFactories';

const NEVER = new Promise(() => {});

/** Returns `functions` as a process sees them: once it is killed, no call starts or returns. */
const bindToProcess = (process, functions) =>
  Object.fromEntries(
    Object.keys(functions).map((name) => [
      name,
      (...args) =>
        process.isKilled
          ? NEVER
          : Promise.resolve(functions[name](...args)).finally(() => process.isKilled && NEVER),
    ]),
  );

/**
 * Runs the store and the sync engine without React, for a signed-in farm. It needs Jest's fake
 * timers. `options` are those of `createEnvironment`.
 */
export const startSyncApp = async (options) => {
  const { device, backend } = await createEnvironment({ account: {}, ...options });
  let process;

  const launch = async () => {
    process = { isKilled: false };
    const processDevice = {
      ...device,
      storage: bindToProcess(process, device.storage),
      photoFiles: bindToProcess(process, device.photoFiles),
    };
    const { httpAdapter } = bindToProcess(process, backend.transport);
    const transport = { ...backend.transport, httpAdapter };
    process.store = createAppStore(processDevice, transport);
    process.sync = startSync(process.store, processDevice, transport);
    [, process.onAppStateChange] = AppState.addEventListener.mock.lastCall;
    await advanceTime();
  };

  const kill = () => {
    process.isKilled = true;
    process.sync.stop();
  };

  /** Dispatches `thunk`, and lets everything that it starts run as far as it can without time. */
  const dispatch = async (thunk) => {
    await process.store.dispatch(thunk);
    await advanceTime();
  };

  const select = (selector) => selector(process.store.getState());

  await launch();
  return {
    device,
    backend,
    dispatch,
    select,
    kill,
    isKilled: () => process.isKilled,
    restart: () => {
      kill();
      return launch();
    },
    resume: () => {
      process.onAppStateChange('active');
      return advanceTime();
    },
    /** Changes both the phone's network flag and whether requests arrive. */
    setOnline: (isOnline) => {
      backend.setOnline(isOnline);
      device.controls.setOnline(isOnline);
      return advanceTime();
    },
    signIn: (email = 'owner@example.test') => dispatch(signIn({ email, code: SIGN_IN_CODE })),
    listUnsentOperations: () => select(selectOperations).filter(isUnsent),
    findLocalRecord: (recordId) => select(selectLocalRecords).find(({ id }) => id === recordId),
    listSealedIds: () => backend.events.map((event) => event.subjectId),
  };
};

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
