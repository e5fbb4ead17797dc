import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectSnapshot } from '../redux/userData';
import { isUnsent, omitIncludedOperations } from '../sync/operations';
import { requestSending } from '../sync/outbox';
import { selectDescribedOperations } from '../sync/projections/selectors';
import { refreshAllSnapshots } from '../sync/snapshots';
import useOfflineResult from './useOfflineResult';
import useSnapshot from './useSnapshot';

const MAX_EVENT_COUNT = 10;

/** Returns the newest queued events that the Home snapshot lacks. */
const selectQueuedEvents = (state) => {
  const snapshot = selectSnapshot(state, 'home');
  if (!snapshot) return [];
  return omitIncludedOperations(selectDescribedOperations(state), snapshot)
    .filter((operation) => isUnsent(operation) || operation.sentAt > snapshot.requestedAt)
    .map((operation) => operation.event)
    .filter((event) => !event.isOutsideLedger)
    .slice(-MAX_EVENT_COUNT)
    .reverse();
};

/** The reply of GET /home, whose latest events include the queued work. `refetch` syncs everything. */
const useHome = () => {
  const dispatch = useDispatch();
  const snapshot = useSnapshot('home');
  const { data: home } = snapshot;
  const queuedEvents = useSelector(selectQueuedEvents, shallowEqual);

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
