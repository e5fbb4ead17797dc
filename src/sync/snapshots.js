import { addListener } from '@reduxjs/toolkit';

import { handoversApi } from '../api/handovers';
import { homeApi } from '../api/home';
import { meApi } from '../api/me';
import { MAX_PAGE_SIZE } from '../api/paging';
import { pondsApi } from '../api/ponds';
import { recordsApi } from '../api/records';
import { openUserDatabase } from '../db/userDatabase';
import { selectUserId } from '../redux/session';
import {
  itemsDeleted,
  itemsSaved,
  selectFacility,
  selectOperations,
  selectSnapshot,
} from '../redux/userData';
import { retryDatabaseLoad } from './localDatabase';

// Android cannot read back a value of more than 2 MB.
const MAX_SNAPSHOT_LENGTH = 600_000;

const { listHandovers } = handoversApi.endpoints;

/** The replies that are kept on the phone for use offline, by snapshot name. */
export const SNAPSHOT_QUERIES = {
  me: { endpoint: meApi.endpoints.getMe },
  home: { endpoint: homeApi.endpoints.getHome },
  balances: { endpoint: homeApi.endpoints.getBalances },
  ponds: { endpoint: pondsApi.endpoints.listPonds },
  records: { endpoint: recordsApi.endpoints.listRecords, argument: {} },
  openHandovers: {
    endpoint: listHandovers,
    argument: { direction: 'incoming', status: ['sent'], limit: MAX_PAGE_SIZE },
  },
  decidedHandovers: {
    endpoint: listHandovers,
    argument: { direction: 'incoming', status: ['accepted', 'rejected', 'cancelled'] },
  },
  sentHandovers: { endpoint: listHandovers, argument: { direction: 'sent' } },
};

const STOCK_SNAPSHOTS = ['home', 'balances', 'records'];
const RECEIVER_SNAPSHOTS = ['openHandovers', 'decidedHandovers'];

export const SNAPSHOT_NAMES_BY_ROLE = {
  hatchery: [...STOCK_SNAPSHOTS, 'sentHandovers'],
  farm: [...STOCK_SNAPSHOTS, ...RECEIVER_SNAPSHOTS, 'sentHandovers', 'ponds'],
  transport: [...STOCK_SNAPSHOTS, ...RECEIVER_SNAPSHOTS, 'sentHandovers'],
  plant: [...STOCK_SNAPSHOTS, ...RECEIVER_SNAPSHOTS],
  agency: ['home'],
};

/** Returns the sent operations whose effect every snapshot includes. */
const listObsoleteOperations = (state) => {
  const names = SNAPSHOT_NAMES_BY_ROLE[selectFacility(state)?.role] ?? [];
  const requestTimes = names.map((name) => selectSnapshot(state, name)?.requestedAt ?? 0);
  const oldestRequestTime = Math.min(...requestTimes);
  // A `sentAt` in the future means that the phone's clock has been set back since.
  return selectOperations(state).filter(
    ({ sentAt }) => sentAt <= oldestRequestTime || sentAt > Date.now(),
  );
};

/** Returns the snapshots of a facility that, according to `snapshot`, the user has left. */
const listRevokedSnapshotNames = (state, snapshot) => {
  const facility = selectFacility(state);
  const hasLeft = snapshot.id === 'me' && facility && snapshot.data.facility?.id !== facility.id;
  return hasLeft ? SNAPSHOT_NAMES_BY_ROLE[facility.role] : [];
};

const saveSnapshot =
  (snapshot) =>
  (dispatch, getState, { device, runExclusive }) => {
    const revokedNames = listRevokedSnapshotNames(getState(), snapshot);
    dispatch(itemsDeleted({ collection: 'snapshots', ids: revokedNames }));
    dispatch(itemsSaved({ collection: 'snapshots', items: [snapshot] }));
    const obsoleteIds = listObsoleteOperations(getState()).map((operation) => operation.id);
    dispatch(itemsDeleted({ collection: 'operations', ids: obsoleteIds }));

    const { snapshots, operations } = openUserDatabase(device.storage, selectUserId(getState()));
    const write = runExclusive(async () => {
      if (revokedNames.length > 0) await snapshots.deleteItems(revokedNames);
      const isStorable = JSON.stringify(snapshot).length <= MAX_SNAPSHOT_LENGTH;
      await (isStorable ? snapshots.writeItems([snapshot]) : snapshots.deleteItems([snapshot.id]));
      if (obsoleteIds.length > 0) await operations.deleteItems(obsoleteIds);
    });
    // The server has all of this, so a failed write loses nothing.
    return Promise.allSettled([write]);
  };

/**
 * Requests a snapshot's query now and whenever its tags are invalidated, and saves each reply; of a
 * paged list, the first page. Returns a function that stops this.
 */
export const maintainSnapshot = ({ dispatch, getState }, name) => {
  const { endpoint, argument } = SNAPSHOT_QUERIES[name];
  const selectEntry = endpoint.select(argument);
  const saveReply = (action) => {
    const { requestId, startedTimeStamp, data: reply } = selectEntry(getState());
    if (requestId !== action.meta.requestId) return;
    const data = reply.pages ? { pages: reply.pages.slice(0, 1) } : reply;
    const isNextPage = Boolean(action.meta.arg.direction);
    if (!isNextPage) dispatch(saveSnapshot({ id: name, data, requestedAt: startedTimeStamp }));
  };

  const removeListener = dispatch(
    addListener({ matcher: endpoint.matchFulfilled, effect: saveReply }),
  );
  const subscription = dispatch(endpoint.initiate(argument));
  return () => {
    removeListener();
    subscription.unsubscribe();
  };
};

/** Also reads the stored copy again, if that read failed at start-up. */
export const refreshSnapshot = (name) => (dispatch) => {
  const { endpoint, argument } = SNAPSHOT_QUERIES[name];
  dispatch(retryDatabaseLoad());
  return dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true }));
};

const listSnapshotNames = (state) => ['me', ...SNAPSHOT_NAMES_BY_ROLE[selectFacility(state).role]];

export const refreshAllSnapshots = () => (dispatch, getState) =>
  Promise.all(listSnapshotNames(getState()).map((name) => dispatch(refreshSnapshot(name))));

export const refreshFailedSnapshots = () => (dispatch, getState) => {
  for (const name of listSnapshotNames(getState())) {
    const { endpoint, argument } = SNAPSHOT_QUERIES[name];
    if (endpoint.select(argument)(getState()).isError) dispatch(refreshSnapshot(name));
  }
};
