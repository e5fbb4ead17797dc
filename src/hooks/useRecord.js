import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { isTransientError } from '../api/errors';
import { getPageItems } from '../api/paging';
import { useGetRecordQuery } from '../api/records';
import { selectOperations, selectSnapshot } from '../redux/userData';
import { listUnappliedOperations } from '../sync/operations';
import { projectRecords } from '../sync/projections/records';
import { selectLocalRecords } from '../sync/projections/selectors';
import useOfflineResult from './useOfflineResult';

const skipRefetch = async () => {};

/**
 * A draft or queued record from the phone, or else the server's detail. Until the detail arrives,
 * and offline, it is the saved list row, which has no `badge`, `events` or `actions`.
 */
const useRecord = (recordId) => {
  const hasRecordId = (record) => record.id === recordId;
  const localRecord = useSelector((state) => selectLocalRecords(state).find(hasRecordId));
  const snapshot = useSelector((state) => selectSnapshot(state, 'records'));
  const operations = useSelector(selectOperations);

  const skip = !recordId || Boolean(localRecord?.localState);
  const query = useGetRecordQuery(recordId, { skip });
  const detail = skip ? undefined : query.currentData;
  const isRefused = query.error && !isTransientError(query.error);
  const savedRow = isRefused ? undefined : getPageItems(snapshot?.data).find(hasRecordId);
  const record = detail ?? localRecord ?? savedRow;
  const updatedAt = detail ? query.fulfilledTimeStamp : snapshot?.requestedAt;

  const data = useMemo(
    () => record && projectRecords([record], listUnappliedOperations(operations, updatedAt))[0],
    [record, operations, updatedAt],
  );
  return useOfflineResult(
    skip
      ? { data, refetch: skipRefetch }
      : { data, error: query.error, updatedAt, refetch: query.refetch },
  );
};

export default useRecord;
