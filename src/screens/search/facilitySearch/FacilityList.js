import { useSearchFacilitiesInfiniteQuery } from '../../../api/facilities';
import { getPageItems, getPagingControls } from '../../../api/paging';
import FacilityRow from '../../../components/lists/facilityRow';
import PagedList from '../../../components/lists/pagedList';
import QueryState from '../../../components/states/queryState';
import { dropStaleResults } from './controller';

const FacilityList = ({ params, showsStatus, empty, onOpen }) => {
  const query = useSearchFacilitiesInfiniteQuery(params);
  return (
    <QueryState query={dropStaleResults(query)}>
      {(data) => (
        <PagedList
          items={getPageItems(data)}
          renderItem={(facility) => (
            <FacilityRow
              facility={facility}
              showsStatus={showsStatus}
              onPress={() => onOpen(facility)}
            />
          )}
          empty={empty}
          onEndReached={getPagingControls(query).loadMore}
          isLoadingMore={query.isFetchingNextPage}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
};

export default FacilityList;
