import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetHandoverQuery } from '../api/handovers';
import { getPageItems } from '../api/paging';
import { selectOperations, selectSnapshot } from '../redux/userData';
import { findOperation, isUnsent } from '../sync/operations';
import { projectHandovers } from '../sync/projections/handovers';
import useOfflineResult from './useOfflineResult';

const LIST_NAMES = ['decidedHandovers', 'openHandovers', 'sentHandovers'];

/** One handover, from the latest reply that holds it, with its queued changes. */
const useHandover = (handoverId) => {
  const hasHandoverId = (handover) => handover.id === handoverId;
  const operations = useSelector(selectOperations);
  const snapshot = useSelector((state) =>
    LIST_NAMES.map((name) => selectSnapshot(state, name)).find((list) =>
      getPageItems(list?.data).some(hasHandoverId),
    ),
  );
  const skip = Boolean(findOperation(operations.filter(isUnsent), 'send', handoverId));
  const query = useGetHandoverQuery(handoverId, { skip });

  const isDetailLatest = query.fulfilledTimeStamp >= (snapshot?.requestedAt ?? 0);
  const updatedAt = isDetailLatest ? query.fulfilledTimeStamp : snapshot?.requestedAt;
  const handover = isDetailLatest
    ? query.currentData
    : getPageItems(snapshot?.data).find(hasHandoverId);

  const data = useMemo(
    () =>
      projectHandovers(handover ? [handover] : [], operations, updatedAt).find(
        ({ id }) => id === handoverId,
      ),
    [handover, operations, updatedAt, handoverId],
  );
  return useOfflineResult(
    skip ? { data } : { data, error: query.error, updatedAt, refetch: query.refetch },
  );
};

export default useHandover;
