import ExpandableList from '../../../../components/lists/expandableList';
import { useTranslation } from '../../../../translations';
import { listHistoryEntries } from './controller';
import HistoryEntry from './HistoryEntry';

const History = ({ record }) => {
  const { t } = useTranslation();
  return (
    <ExpandableList
      title={t('records.history.title')}
      items={listHistoryEntries(record)}
      initialCount={6}
      renderItem={(entry, { isLast }) => (
        <HistoryEntry entry={entry} kind={record.kind} isLast={isLast} />
      )}
    />
  );
};

export default History;
