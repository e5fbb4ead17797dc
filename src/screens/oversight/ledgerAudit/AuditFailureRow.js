import { useNavigation } from '@react-navigation/native';

import { STATUS_APPEARANCES } from '../../../components/badges/statusBadge/appearances';
import ListRow from '../../../components/lists/listRow';
import { formatEventNumber } from '../../../domain/eventFormat';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import { getSubjectRoute } from '../subjectRoute';

const AuditFailureRow = ({ failure }) => {
  const translation = useTranslation();
  const { t } = translation;
  const navigation = useNavigation();
  const { reason, eventSeq, subjectType, subjectId } = failure;
  const canOpen = Boolean(subjectType && subjectId) && reason !== 'record_missing';
  const subjectName =
    subjectType &&
    (subjectType === 'lot' ? t('fields.labels.lotId') : t(`common.kinds.${subjectType}`));

  return (
    <ListRow
      variant='flush'
      {...STATUS_APPEARANCES.mismatch}
      title={
        joinDetails(subjectName, eventSeq && formatEventNumber(eventSeq, translation)) ||
        t('trace.failures.unknownRecord')
      }
      subtitle={t(`reports.audit.reasons.${reason}`, {
        defaults: [{ scope: `trace.failures.reasons.${reason}` }],
      })}
      hasChevron={canOpen}
      onPress={canOpen ? () => navigation.navigate(...getSubjectRoute(failure)) : undefined}
    />
  );
};

export default AuditFailureRow;
