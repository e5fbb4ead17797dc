import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import { createHttpClient } from '../api/client';
import { createMutex } from '../db/mutex';
import { connectionSlice } from './connection';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { userDataSlice } from './userData';

const rootReducer = combineSlices(
  baseApi,
  connectionSlice,
  preferencesSlice,
  sessionSlice,
  userDataSlice,
);

// redux-persist overwrites its key after a failed read, so it holds the preferences only.
const PERSIST_OPTIONS = { key: 'root', version: 1, timeout: 0, whitelist: [preferencesSlice.name] };

export const createAppStore = (device, transport) => {
  const extraArgument = {
    device,
    httpClient: createHttpClient(device.settings.apiUrl, transport.httpAdapter),
    runExclusive: createMutex(),
  };
  return configureStore({
    reducer: persistReducer({ ...PERSIST_OPTIONS, storage: device.storage }, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every cached list on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
    // The default batches by animation frame, and frames stop while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
};

export const restorePreferences = (store) =>
  new Promise((resolve) => {
    persistStore(store, null, resolve);
  });
