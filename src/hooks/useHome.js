import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isUnsent } from '../sync/operations';
import { requestSending } from '../sync/outbox';
import { selectDescribedOperations } from '../sync/projections/selectors';
import { refreshAllSnapshots } from '../sync/snapshots';
import useOfflineResult from './useOfflineResult';
import useSnapshot from './useSnapshot';

const MAX_EVENT_COUNT = 10;

/** The reply of GET /home, whose latest events include the queued work. `refetch` syncs everything. */
const useHome = () => {
  const dispatch = useDispatch();
  const snapshot = useSnapshot('home');
  const operations = useSelector(selectDescribedOperations);
  const { data: home, updatedAt } = snapshot;

  const data = useMemo(() => {
    if (!home) return undefined;
    const queuedEvents = operations
      .filter((operation) => isUnsent(operation) || operation.sentAt > updatedAt)
      .filter(({ event }) => !event.isOutsideLedger)
      .map((operation) => operation.event)
      .reverse();
    return { ...home, events: [...queuedEvents, ...home.events].slice(0, MAX_EVENT_COUNT) };
  }, [home, updatedAt, operations]);

  const refetch = () => {
    dispatch(requestSending());
    return dispatch(refreshAllSnapshots());
  };
  return useOfflineResult({ ...snapshot, data, refetch });
};

export default useHome;
