import { View } from 'react-native';

import { getPageItems, getPagingControls } from '../../../api/paging';
import { useListTraceEventsInfiniteQuery } from '../../../api/trace';
import FailureCard from '../../../components/cards/failureCard';
import PagedList from '../../../components/lists/pagedList';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { createStyles } from './styles';
import TraceEventRow from './TraceEventRow';

const EventList = ({ filters, failures }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const query = useListTraceEventsInfiniteQuery(filters);

  const failureCards = (
    <View style={styles.failures}>
      {failures.map((failure) => (
        <FailureCard key={failure.id} failure={failure} />
      ))}
    </View>
  );

  return (
    <QueryState query={query}>
      {(data) => (
        <PagedList
          items={getPageItems(data)}
          renderItem={(event) => <TraceEventRow event={event} />}
          getSectionTitle={({ createdAt }) => createdAt && formatDate(createdAt, locale)}
          header={failures.length > 0 ? failureCards : undefined}
          empty={<EmptyState title={t('trace.stage.noEvents')} />}
          onEndReached={getPagingControls(query).loadMore}
          isLoadingMore={query.isFetchingNextPage}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
};

export default EventList;
