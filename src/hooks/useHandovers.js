import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useListHandoversInfiniteQuery } from '../api/handovers';
import { getPageItems, getPagingControls } from '../api/paging';
import { selectFacility, selectOperations } from '../redux/userData';
import { projectHandovers } from '../sync/projections/handovers';
import { SNAPSHOT_QUERIES } from '../sync/snapshots';
import useOfflineResult from './useOfflineResult';
import useSnapshot from './useSnapshot';

const matchesFilters = (handover, { direction, status }, facilityId) =>
  (handover.toFacilityId === facilityId) === (direction === 'incoming') &&
  (!status || status.includes(handover.status));

/** @param {'openHandovers'|'decidedHandovers'|'sentHandovers'} listName */
const useHandovers = (listName) => {
  const filters = SNAPSHOT_QUERIES[listName].argument;
  const query = useListHandoversInfiniteQuery(filters, { refetchOnMountOrArgChange: false });
  const snapshot = useSnapshot(listName);
  const operations = useSelector(selectOperations);
  const facilityId = useSelector((state) => selectFacility(state)?.id);
  const list = query.currentData ?? snapshot.data;

  const data = useMemo(
    () =>
      list &&
      projectHandovers(getPageItems(list), operations, snapshot.updatedAt).filter((handover) =>
        matchesFilters(handover, filters, facilityId),
      ),
    [list, operations, snapshot.updatedAt, filters, facilityId],
  );
  return useOfflineResult({ ...snapshot, data, ...getPagingControls(query) });
};

export default useHandovers;
