import { getPageItems, getPagingControls } from '../../api/paging';
import PagedList from '../../components/lists/pagedList';
import QueryState from '../../components/states/queryState';
import { useStyles } from '../../themes';
import RetryNotice from './RetryNotice';
import { createStyles } from './styles';

/** Lists the infinite `query`, with its loading, empty, error and offline states. */
const QueryList = ({ query, header, empty, ...listProps }) => {
  const styles = useStyles(createStyles);
  const { loadMore, isLoadingMore } = getPagingControls(query);
  const { currentData } = query;
  return (
    <PagedList
      items={getPageItems(currentData)}
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
      onRefresh={query.refetch}
      header={
        <>
          {currentData && <RetryNotice query={query} style={styles.banner} />}
          {header}
        </>
      }
      empty={<QueryState query={{ ...query, data: currentData }} isEmpty empty={empty} />}
      {...listProps}
    />
  );
};

export default QueryList;
