import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getPageItems, getPagingControls } from '../api/paging';
import { useListRecordsInfiniteQuery } from '../api/records';
import { selectIsOnline } from '../redux/connection';
import { selectOperations, selectSnapshot } from '../redux/userData';
import { listUnappliedOperations } from '../sync/operations';
import { matchesRecordFilters, projectRecords } from '../sync/projections/records';
import { selectLocalRecords } from '../sync/projections/selectors';
import useOfflineResult from './useOfflineResult';

/** Drops empty and default filters, so that the unfiltered list shares the snapshot's request. */
const serializeFilters = (filters) =>
  JSON.stringify(filters, (name, value) =>
    !value || value.length === 0 || (name === 'sort' && value === 'newest') ? undefined : value,
  );

const filterSavedRows = (snapshot, filters) => {
  const rows = getPageItems(snapshot.data).filter((row) => matchesRecordFilters(row, filters));
  return filters.sort === 'oldest' ? rows.reverse() : rows;
};

const mergeRecords = ({ rows, requestedAt }, localRecords, allOperations, filters) => {
  const operations = listUnappliedOperations(allOperations, requestedAt);
  const unlistedRecords = localRecords.filter(({ sentAt }) => !sentAt || sentAt > requestedAt);
  const localIds = new Set(unlistedRecords.map((record) => record.id));
  const serverRows = rows.filter((row) => !localIds.has(row.id));
  return [
    ...projectRecords(unlistedRecords, operations).filter((record) =>
      matchesRecordFilters(record, filters),
    ),
    ...projectRecords(serverRows, operations).filter((row) =>
      matchesRecordFilters(row, { status: filters.status }),
    ),
  ];
};

/**
 * Drafts and queued records, then the server's list. Offline, the saved first page is filtered.
 *
 * @param {{status?, kind?, q?, sort?, cycleId?, lotId?}} requestedFilters As for GET /records.
 */
const useRecords = (requestedFilters = {}) => {
  const filtersText = serializeFilters(requestedFilters);
  const filters = useMemo(() => JSON.parse(filtersText), [filtersText]);
  const query = useListRecordsInfiniteQuery(filters);
  const snapshot = useSelector((state) => selectSnapshot(state, 'records'));
  const localRecords = useSelector(selectLocalRecords);
  const operations = useSelector(selectOperations);
  const isOnline = useSelector(selectIsOnline);

  const { currentData, fulfilledTimeStamp, error, refetch } = query;
  const isUnfiltered = filtersText === '{}';
  const usesSnapshot = isUnfiltered || !isOnline || Boolean(error);
  const list = useMemo(() => {
    if (currentData) {
      const requestedAt = (isUnfiltered && snapshot?.requestedAt) || fulfilledTimeStamp;
      return { rows: getPageItems(currentData), requestedAt };
    }
    return usesSnapshot && snapshot
      ? { rows: filterSavedRows(snapshot, filters), requestedAt: snapshot.requestedAt }
      : undefined;
  }, [currentData, fulfilledTimeStamp, isUnfiltered, usesSnapshot, snapshot, filters]);

  const data = useMemo(() => {
    if (list) return mergeRecords(list, localRecords, operations, filters);
    const records = mergeRecords({ rows: [], requestedAt: 0 }, localRecords, operations, filters);
    return error && records.length > 0 ? records : undefined;
  }, [list, error, localRecords, operations, filters]);

  const updatedAt = list?.requestedAt;
  return useOfflineResult({ data, error, updatedAt, refetch, ...getPagingControls(query) });
};

export default useRecords;
