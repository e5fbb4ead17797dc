import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { ALL_TAGS, baseApi } from '../api/baseApi';
import { connectionChanged } from '../api/client';
import { selectPreference } from '../redux/preferences';
import { selectToken } from '../redux/session';
import { restorePreferences } from '../redux/store';
import { selectFacility } from '../redux/userData';
import { setClockOffset } from '../utils/clock';
import { restoreSession } from './auth';
import { startFacilitySync, syncResumed } from './facilitySync';
import { retryDatabaseLoad } from './localDatabase';
import { maintainSnapshot } from './snapshots';

/**
 * Runs a task while `selectKey` returns a value, and restarts it when that value changes.
 * Like `startTask`, this returns a function that stops the task.
 */
const superviseTask = (store, selectKey, startTask) => {
  let stopTask;
  const restartTask = () => {
    stopTask?.();
    stopTask = selectKey(store.getState()) ? startTask() : undefined;
  };
  const hasKeyChanged = (action, state, previousState) =>
    selectKey(state) !== selectKey(previousState);
  const removeListener = store.dispatch(
    addListener({ predicate: hasKeyChanged, effect: restartTask }),
  );
  restartTask();
  return () => {
    removeListener();
    stopTask?.();
  };
};

const selectMembershipKey = (state) => {
  const token = selectToken(state);
  const facility = selectFacility(state);
  return token && facility ? `${facility.id} ${token}` : null;
};

const restoreState = async (store) => {
  await restorePreferences(store);
  setClockOffset(selectPreference(store.getState(), 'clockOffsetMs') ?? 0);
  await store.dispatch(restoreSession());
};

/** Restores the stored state and keeps it in step with the server until `stop` is called. */
export const startSync = (store, device, transport) => {
  const { dispatch } = store;
  const refreshQueries = () => dispatch(baseApi.util.invalidateTags(ALL_TAGS));
  const resumeSync = () => {
    dispatch(retryDatabaseLoad());
    dispatch(syncResumed());
    refreshQueries();
  };
  const startUserSync = () => {
    // A screen that stayed open while the session was expired holds a 401.
    refreshQueries();
    return maintainSnapshot(store, 'me');
  };

  let wasOnline = true;
  const handleNetworkChange = (isOnline) => {
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    if (isOnline) resumeSync();
    dispatch(connectionChanged(isOnline));
  };
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSync();
  });

  const stopFunctions = [
    () => appStateSubscription.remove(),
    device.network.subscribe(handleNetworkChange),
    superviseTask(store, selectToken, startUserSync),
    superviseTask(store, selectMembershipKey, () => startFacilitySync(store, device, transport)),
    () => dispatch(baseApi.util.resetApiState()),
  ];
  return {
    restored: restoreState(store),
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
};
