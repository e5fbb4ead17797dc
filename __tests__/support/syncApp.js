import { AppState } from 'react-native';

import { SIGN_IN_CODE } from '../../dev/fakes/backend';
import { createAppStore } from '../../src/redux/store';
import { selectOperations } from '../../src/redux/userData';
import { signIn } from '../../src/sync/auth';
import { isUnsent } from '../../src/sync/operations';
import { commitDrafts } from '../../src/sync/outbox';
import { selectLocalRecords } from '../../src/sync/projections/selectors';
import { startSync } from '../../src/sync/startSync';
import { advanceTime } from './clock';
import { createEnvironment } from './environment';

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

export const commitDraft = (draft) => commitDrafts([draft]);
