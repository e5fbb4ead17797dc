import { isConnectionError } from '../../../domain/connectionErrors';
import { useTranslation } from '../../../translations';
import { translateError } from '../../../translations/errorText';
import ErrorState from '../errorState';
import Skeleton from '../skeleton';

/**
 * Renders `children(data)`, or the loading, empty, error or offline state of `query`.
 * Data takes precedence over an error, so a failed refetch keeps the cached content.
 */
const QueryState = ({ query, skeleton, isEmpty = false, empty, children }) => {
  const translation = useTranslation();
  const { data, error, isFetching, refetch } = query;

  if (data !== undefined && data !== null) return isEmpty ? empty : children(data);
  if (!error || isFetching) return <Skeleton variant={skeleton} />;
  if (isConnectionError(error)) return <ErrorState isOffline onRetry={refetch} />;
  return <ErrorState message={translateError(error, translation)} onRetry={refetch} />;
};

export default QueryState;
