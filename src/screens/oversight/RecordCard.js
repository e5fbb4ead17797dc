import SummaryCard from '../../components/cards/summaryCard';
import { describeRecord } from '../../components/lists/recordRow/recordText';
import { RECORD_KINDS } from '../../domain/recordKinds';
import { useTranslation } from '../../translations';

const RecordCard = ({ record, children }) => {
  const translation = useTranslation();
  const { title, subtitle } = describeRecord(record, translation);
  return (
    <SummaryCard
      type={record.kind}
      tone={RECORD_KINDS[record.kind].role}
      title={title}
      subtitle={subtitle}
    >
      {children}
    </SummaryCard>
  );
};

export default RecordCard;
