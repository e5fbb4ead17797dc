import { STATUS_APPEARANCES } from '../../../components/badges/statusBadge/appearances';
import NoticeBanner from '../../../components/cards/noticeBanner';
import SummaryCard from '../../../components/cards/summaryCard';
import ExpandableList from '../../../components/lists/expandableList';
import KeyValueRow from '../../../components/lists/keyValueRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import Skeleton from '../../../components/states/skeleton';
import { useTranslation } from '../../../translations';
import { formatRelativeDateTime } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import RetryNotice from '../RetryNotice';
import AuditFailureRow from './AuditFailureRow';

const COUNT_NAMES = ['eventCount', 'recordCount', 'photoCount'];

const AuditResult = ({ run }) => {
  const { t, locale } = useTranslation();
  const { failureCount, failures, finishedAt } = run;
  return (
    <>
      <SummaryCard
        {...STATUS_APPEARANCES[failureCount > 0 ? 'mismatch' : 'verified']}
        title={
          failureCount > 0
            ? t('reports.audit.failed', { count: failureCount })
            : t('reports.audit.passed')
        }
        subtitle={formatRelativeDateTime(finishedAt, locale)}
      >
        {COUNT_NAMES.map((name) => (
          <KeyValueRow
            key={name}
            label={t(`reports.audit.counts.${name}`)}
            value={formatNumber(run[name], locale)}
          />
        ))}
      </SummaryCard>
      <ExpandableList
        title={
          failureCount > failures.length
            ? t('reports.audit.firstFailures', { count: failures.length })
            : t('reports.audit.failures')
        }
        items={failures.map((failure, index) => ({ ...failure, id: index }))}
        renderItem={(failure) => <AuditFailureRow failure={failure} />}
      />
    </>
  );
};

const AuditSection = ({ query }) => {
  const { t } = useTranslation();
  const run = query.data?.run;
  return (
    <>
      <SectionHeader variant='flush' title={t('reports.audit.latest')} />
      <RetryNotice query={query} />
      {query.isLoading && <Skeleton rowCount={2} />}
      {run === null && (
        <NoticeBanner
          title={t('reports.audit.noRunTitle')}
          message={t('reports.audit.noRunMessage')}
        />
      )}
      {run && <AuditResult run={run} />}
    </>
  );
};

export default AuditSection;
