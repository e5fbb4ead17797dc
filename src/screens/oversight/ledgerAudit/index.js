import Download from 'lucide-react-native/icons/download';

import { buildLedgerDownload, useGetLatestAuditQuery } from '../../../api/audit';
import SubmitButton from '../../../components/buttons/submitButton';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import SectionHeader from '../../../components/lists/sectionHeader';
import AppText from '../../../components/text/appText';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useCheckpoint from '../../../hooks/useCheckpoint';
import useDownload from '../../../hooks/useDownload';
import { useTranslation } from '../../../translations';
import { getToday } from '../../../utils/dates';
import AuditSection from './AuditSection';
import CheckpointSection from './CheckpointSection';

const LedgerAudit = ({ navigation }) => {
  const { t } = useTranslation();
  const audit = useGetLatestAuditQuery();
  const comparison = useCheckpoint();
  const shareDownload = useDownload();
  const download = useAsyncAction(() => shareDownload(buildLedgerDownload(getToday())));
  const hasFailed = comparison.hasConflict || audit.data?.run?.failureCount > 0;

  return (
    <Screen
      header={
        <HeaderBand
          title={t('reports.audit.title')}
          tone={hasFailed ? 'error' : 'default'}
          onBack={navigation.goBack}
        />
      }
      footer={
        <SubmitButton
          icon={Download}
          label={t('reports.audit.download')}
          isBusy={download.isBusy}
          error={download.errorText}
          onPress={download.runAction}
        />
      }
      onRefresh={() => Promise.all([audit.refetch(), comparison.refetch()])}
    >
      {comparison.hasConflict && <CheckpointSection comparison={comparison} />}
      <AuditSection query={audit} />
      {!comparison.hasConflict && <CheckpointSection comparison={comparison} />}
      <SectionHeader variant='flush' title={t('reports.audit.repeatTitle')} />
      <AppText color='textSecondary'>{t('reports.audit.repeatMessage')}</AppText>
    </Screen>
  );
};

export default LedgerAudit;
