import NoticeBanner from '../../../components/cards/noticeBanner';
import ExpandableList from '../../../components/lists/expandableList';
import RecordRow from '../../../components/lists/recordRow';
import useErrorText from '../../../hooks/useErrorText';
import useOpenRecord from '../../../hooks/useOpenRecord';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import { sortByRecordDate } from '../recordOrder';

/** Lists the records of `query`, a result of useRecords, newest first. */
const RecordSection = ({ title, query }) => {
  const { t, locale } = useTranslation();
  const { getErrorText } = useErrorText();
  const openRecord = useOpenRecord();

  if (query.error) {
    return (
      <NoticeBanner
        tone='warning'
        title={`${title}:`}
        message={getErrorText(query.error)}
        actionLabel={t('common.actions.retry')}
        onAction={query.refetch}
      />
    );
  }
  return (
    <ExpandableList
      title={title}
      items={sortByRecordDate(query.data ?? [])}
      onShowMore={query.loadMore}
      renderItem={(record) => (
        <RecordRow
          variant='flush'
          record={record}
          subtitle={formatRelativeDay(record.recordDate, locale)}
          onPress={openRecord}
        />
      )}
    />
  );
};

export default RecordSection;
