import { formatQuantity, getCounterpart, getHandoverStatus } from '../../../domain/handovers';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import AppText from '../../text/appText';
import ListRow from '../listRow';

const describeSubject = ({ subjectType, subject }, t) =>
  subjectType === 'seed'
    ? joinDetails(t('handovers.seed'), t(`handovers.testResults.${subject.testResult}`))
    : (subject.code ?? t(`common.kinds.${subject.kind}`));

/** A handover as the facility `facilityId` sees it. */
const HandoverRow = ({ handover, facilityId, ...rowProps }) => {
  const { t, locale } = useTranslation();
  const counterpart = getCounterpart(handover, facilityId);
  const status = getHandoverStatus(handover);
  const awaitsDecision = status === 'sent' && handover.toFacilityId === facilityId;
  const prompt = (
    <AppText variant='label' color='link'>
      {t('handovers.review')}
    </AppText>
  );
  return (
    <ListRow
      type={counterpart.role}
      title={counterpart.name}
      subtitle={describeSubject(handover, t)}
      value={formatQuantity(handover.subjectType, handover.receivedQty ?? handover.sentQty, locale)}
      {...(awaitsDecision ? { detail: prompt } : { status })}
      {...rowProps}
    />
  );
};

export default HandoverRow;
