import { useTranslation } from '../../../../translations';
import Section from '../Section';
import { listHistoryEntries } from './controller';
import HistoryEntry from './HistoryEntry';

const History = ({ record }) => {
  const { t } = useTranslation();
  return (
    <Section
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
