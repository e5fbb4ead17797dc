import { getPageItems, getPagingControls } from '../../api/paging';
import PagedList from '../../components/lists/pagedList';
import QueryState from '../../components/states/queryState';
import { useStyles } from '../../themes';
import { useTranslation } from '../../translations';
import RetryNotice from './RetryNotice';
import { createStyles } from './styles';

/** Lists the infinite `query`, with its loading, empty, error and offline states. */
const QueryList = ({ query, header, footer, empty, ...listProps }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { loadMore, isLoadingMore } = getPagingControls(query);
  const { currentData, isFetchNextPageError } = query;
  return (
    <PagedList
      items={getPageItems(currentData)}
      onEndReached={isFetchNextPageError ? undefined : loadMore}
      isLoadingMore={isLoadingMore}
      onRefresh={query.refetch}
      header={
        <>
          {currentData && !isFetchNextPageError && (
            <RetryNotice query={query} style={styles.banner} />
          )}
          {header}
        </>
      }
      footer={
        isFetchNextPageError ? (
          <RetryNotice
            query={{ error: query.error, refetch: loadMore }}
            title={t('inspection.listIncomplete')}
            style={styles.banner}
          />
        ) : (
          footer
        )
      }
      empty={<QueryState query={{ ...query, data: currentData }} isEmpty empty={empty} />}
      {...listProps}
    />
  );
};

export default QueryList;
