import { useSelector } from 'react-redux';

import { selectIsOnline } from '../redux/connection';

/**
 * Completes the result of a data hook. `error` stays only when there is nothing to show; otherwise
 * `isStale` says that `data` is the copy from `updatedAt`.
 */
const useOfflineResult = ({ data, error, updatedAt, ...result }) => {
  const isOnline = useSelector(selectIsOnline);
  return {
    ...result,
    data,
    updatedAt,
    error: data ? undefined : error,
    isLoading: !data && !error,
    isStale: Boolean(data && updatedAt && (error || !isOnline)),
  };
};

export default useOfflineResult;
