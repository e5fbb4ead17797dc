import NoticeBanner from '../../../components/cards/noticeBanner';
import RecordRow from '../../../components/lists/recordRow';
import useErrorText from '../../../hooks/useErrorText';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import { sortByRecordDate } from '../recordOrder';
import useOpenRecord from '../useOpenRecord';
import Section from './Section';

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
    <Section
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
