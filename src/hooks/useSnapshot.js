import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSnapshot } from '../redux/userData';
import { refreshSnapshot, SNAPSHOT_QUERIES } from '../sync/snapshots';

const selectRequestState = ({ error }) => ({ error });

/** Returns a snapshot of src/sync/snapshots.js with the error of its latest request. */
const useSnapshot = (name) => {
  const dispatch = useDispatch();
  const { endpoint, argument } = SNAPSHOT_QUERIES[name];
  const snapshot = useSelector((state) => selectSnapshot(state, name));
  const { error } = endpoint.useQueryState(argument, { selectFromResult: selectRequestState });
  const refetch = useCallback(() => dispatch(refreshSnapshot(name)), [dispatch, name]);
  return { data: snapshot?.data, updatedAt: snapshot?.requestedAt, error, refetch };
};

export default useSnapshot;
