import StatusBadge from '../../../components/badges/statusBadge';
import SummaryCard from '../../../components/cards/summaryCard';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { formatQuantity, getCounterpart, getHandoverStatus } from '../../../domain/handovers';
import { useTranslation } from '../../../translations';
import { formatRelativeDateTime } from '../../../utils/dates';
import { listSubjectRows } from './controller';

const HandoverSummary = ({ handover, facilityId, showsStatus = false }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const { subjectType, sentQty, receivedQty, sentAt } = handover;
  const counterpart = getCounterpart(handover, facilityId);
  const isUnsent = Boolean(handover.localState) && !receivedQty;
  return (
    <SummaryCard
      type={counterpart.role}
      title={counterpart.name}
      subtitle={formatRelativeDateTime(sentAt, locale)}
    >
      {showsStatus && (
        <KeyValueRow
          label={t('handovers.status')}
          value={<StatusBadge status={getHandoverStatus(handover)} />}
        />
      )}
      {listSubjectRows(handover, translation).map(([label, value]) => (
        <KeyValueRow key={label} label={label} value={value} />
      ))}
      <KeyValueRow
        isTotal={!receivedQty}
        label={isUnsent ? t(`handovers.quantities.${subjectType}`) : t('handovers.sentQuantity')}
        value={formatQuantity(subjectType, sentQty, locale)}
      />
      {Boolean(receivedQty) && (
        <KeyValueRow
          isTotal
          label={t('handovers.receivedQuantity')}
          value={formatQuantity(subjectType, receivedQty, locale)}
        />
      )}
    </SummaryCard>
  );
};

export default HandoverSummary;
