import { useDispatch, useSelector } from 'react-redux';

import { advanceCheckpoint, selectCheckpoint, useCompareCheckpointQuery } from '../sync/checkpoint';

/** Compares this phone's ledger checkpoint with the server. A conflict persists while offline. */
const useCheckpoint = () => {
  const dispatch = useDispatch();
  const checkpoint = useSelector(selectCheckpoint);
  const { data: head, error, isFetching, refetch } = useCompareCheckpointQuery();
  return {
    checkpoint,
    hasConflict: Boolean(checkpoint) && checkpoint.status !== 'matches',
    isComparing: isFetching,
    error,
    refetch,
    replaceCheckpoint: head && (() => dispatch(advanceCheckpoint(head))),
  };
};

export default useCheckpoint;
