import SearchX from 'lucide-react-native/icons/search-x';

import { useListRecordsInfiniteQuery } from '../../../api/records';
import EmptyState from '../../../components/states/emptyState';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import FacilityRecordRow from '../FacilityRecordRow';
import QueryList from '../QueryList';

const RecordResults = ({ filters, onClearFilters }) => {
  const { t, locale } = useTranslation();
  const query = useListRecordsInfiniteQuery(filters);

  const emptyState =
    filters.q || filters.kind ? (
      <EmptyState
        icon={SearchX}
        title={t('records.list.noMatchTitle')}
        message={t('inspection.lots.noMatch')}
        actionLabel={t('records.list.clearFilters')}
        onAction={onClearFilters}
      />
    ) : (
      <EmptyState title={t('records.list.emptyTitle')} message={t('inspection.lots.empty')} />
    );

  return (
    <QueryList
      query={query}
      renderItem={(record) => <FacilityRecordRow record={record} subtitle={record.facility.name} />}
      getSectionTitle={({ recordDate }) => formatRelativeDay(recordDate, locale)}
      empty={emptyState}
    />
  );
};

export default RecordResults;
