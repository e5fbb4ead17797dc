import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSnapshot } from '../redux/userData';
import { refreshSnapshot, SNAPSHOT_QUERIES } from '../sync/snapshots';

/** Returns a snapshot of src/sync/snapshots.js with the error of its latest request. */
const useSnapshot = (name) => {
  const dispatch = useDispatch();
  const { endpoint, argument } = SNAPSHOT_QUERIES[name];
  const selectEntry = useMemo(() => endpoint.select(argument), [endpoint, argument]);
  const snapshot = useSelector((state) => selectSnapshot(state, name));
  const error = useSelector((state) => {
    const entry = selectEntry(state);
    // With nothing to show, a retry counts as loading.
    return entry.isLoading && !snapshot ? undefined : entry.error;
  });
  const refetch = useCallback(() => dispatch(refreshSnapshot(name)), [dispatch, name]);
  return { data: snapshot?.data, updatedAt: snapshot?.requestedAt, error, refetch };
};

export default useSnapshot;
