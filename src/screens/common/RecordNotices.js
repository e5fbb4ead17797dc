import { STATUS_APPEARANCES } from '../../components/badges/statusBadge/appearances';
import FailureCard from '../../components/cards/failureCard';
import NoticeBanner from '../../components/cards/noticeBanner';
import useErrorText from '../../hooks/useErrorText';
import { useTranslation } from '../../translations';
import { formatDate } from '../../utils/dates';

const APPEARANCES = {
  draft: { icon: STATUS_APPEARANCES.draft.icon },
  archived: { icon: STATUS_APPEARANCES.archived.icon },
  unreleased: { icon: STATUS_APPEARANCES.released.icon },
  waiting: STATUS_APPEARANCES.waiting,
  refused: STATUS_APPEARANCES.refused,
  mismatch: STATUS_APPEARANCES.mismatch,
  failedTest: STATUS_APPEARANCES.fail,
};

const getNoticeName = ({ kind, status, localState, badge, testResult, isRecalled }) => {
  if (badge === 'mismatch') return 'mismatch';
  if (localState) return localState;
  if (status === 'draft' || status === 'archived') return status;
  if (testResult === 'fail') return 'failedTest';
  return kind === 'product_lot' && status === 'sealed' && !isRecalled ? 'unreleased' : null;
};

const nameFailure = (failure, record) =>
  ['handover', 'facility'].includes(failure.subjectType)
    ? { ...failure, kind: failure.subjectType }
    : {
        ...failure,
        ...(failure.subjectId === record.id && { kind: record.kind, label: record.code }),
      };

/** Explains the record's state, each verification failure and each recall that reaches it. */
const RecordNotices = ({ record }) => {
  const { t, locale } = useTranslation();
  const { getErrorText } = useErrorText();
  const { failures = [], recalls = [], lastError } = record;
  const name = getNoticeName(record);

  return (
    <>
      {recalls.map(({ id, facility, recalledAt, reason }) => (
        <NoticeBanner
          key={id}
          {...STATUS_APPEARANCES.recalled}
          title={t('records.notices.recalled', {
            name: facility.name,
            date: formatDate(recalledAt, locale),
          })}
          message={reason}
        />
      ))}
      {name && (
        <NoticeBanner
          {...APPEARANCES[name]}
          title={t(`records.notices.${name}.title`)}
          message={lastError ? getErrorText(lastError) : t(`records.notices.${name}.message`)}
        />
      )}
      {failures.map((failure) => (
        <FailureCard
          key={`${failure.reason}:${failure.subjectId}:${failure.eventSeq}`}
          failure={nameFailure(failure, record)}
        />
      ))}
    </>
  );
};

export default RecordNotices;
