import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { isUnsent } from '../sync/operations';
import { requestSending } from '../sync/outbox';
import { selectDescribedOperations } from '../sync/projections/selectors';
import { refreshAllSnapshots } from '../sync/snapshots';
import useOfflineResult from './useOfflineResult';
import useSnapshot from './useSnapshot';

const MAX_EVENT_COUNT = 10;

/** Returns the newest queued events that a reply requested at `requestedAt` lacks. */
const selectQueuedEvents = (state, requestedAt) =>
  selectDescribedOperations(state)
    .filter((operation) => isUnsent(operation) || operation.sentAt > requestedAt)
    .map((operation) => operation.event)
    .filter((event) => !event.isOutsideLedger)
    .slice(-MAX_EVENT_COUNT)
    .reverse();

/** The reply of GET /home, whose latest events include the queued work. `refetch` syncs everything. */
const useHome = () => {
  const dispatch = useDispatch();
  const snapshot = useSnapshot('home');
  const { data: home, updatedAt } = snapshot;
  const queuedEvents = useSelector((state) => selectQueuedEvents(state, updatedAt), shallowEqual);

  const data = useMemo(
    () => home && { ...home, events: [...queuedEvents, ...home.events].slice(0, MAX_EVENT_COUNT) },
    [home, queuedEvents],
  );

  const refetch = () => {
    dispatch(requestSending());
    return dispatch(refreshAllSnapshots());
  };
  return useOfflineResult({ ...snapshot, data, refetch });
};

export default useHome;
