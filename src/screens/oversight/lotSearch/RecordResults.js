import SearchX from 'lucide-react-native/icons/search-x';

import { useListRecordsInfiniteQuery } from '../../../api/records';
import LinkButton from '../../../components/buttons/linkButton';
import RecordRow from '../../../components/lists/recordRow';
import EmptyState from '../../../components/states/emptyState';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import { formatTraceCode, joinDetails } from '../../../utils/text';
import useOpenRecord from '../../records/useOpenRecord';
import QueryList from '../QueryList';

const RecordResults = ({ filters, onClearFilters }) => {
  const { t, locale } = useTranslation();
  const openRecord = useOpenRecord();
  const query = useListRecordsInfiniteQuery(filters);

  const renderRecord = (record) =>
    filters.facilityId ? (
      <RecordRow record={record} onPress={openRecord} />
    ) : (
      <RecordRow
        record={record}
        subtitle={joinDetails(
          record.traceCode && formatTraceCode(record.traceCode),
          record.facility.name,
        )}
        onPress={openRecord}
      />
    );

  const emptyState =
    filters.q || filters.kind ? (
      <EmptyState
        icon={SearchX}
        title={t('records.list.noMatchTitle')}
        message={t('inspection.lots.noMatch')}
      >
        <LinkButton label={t('records.list.clearFilters')} onPress={onClearFilters} />
      </EmptyState>
    ) : (
      <EmptyState title={t('records.list.emptyTitle')} message={t('inspection.lots.empty')} />
    );

  return (
    <QueryList
      query={query}
      renderItem={renderRecord}
      getSectionTitle={({ recordDate }) => formatRelativeDay(recordDate, locale)}
      empty={emptyState}
    />
  );
};

export default RecordResults;
