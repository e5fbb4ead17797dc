import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import Button from '../../../components/buttons/button';
import NoticeBanner from '../../../components/cards/noticeBanner';
import PagedList from '../../../components/lists/pagedList';
import BottomSheet from '../../../components/modals/bottomSheet';
import EmptyState from '../../../components/states/emptyState';
import useOperations from '../../../hooks/useOperations';
import useOutbox from '../../../hooks/useOutbox';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import OperationRow from './OperationRow';
import { createStyles } from './styles';

const OperationList = ({ isOnline, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const operations = useOperations();

  const openDraft = ({ id, kind }) => {
    onClose();
    navigation.navigate('RecordForm', { kind, recordId: id });
  };
  const offlineNotice = (
    <NoticeBanner icon={WifiOff} message={t('sync.offlineNotice')} style={styles.notice} />
  );

  return (
    <PagedList
      items={operations}
      renderItem={(operation) => <OperationRow operation={operation} onOpenDraft={openDraft} />}
      header={isOnline ? null : offlineNotice}
      empty={
        <EmptyState
          icon={CloudCheck}
          tone='success'
          title={t('sync.allSent')}
          message={t('sync.allSentMessage')}
        />
      }
    />
  );
};

const SyncSheet = ({ syncStatus, isVisible, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { requestSending } = useOutbox();
  const { isDatabaseLoaded, isOnline, isSending, waitingCount } = syncStatus;

  const retryButton = (
    <Button
      icon={RefreshCw}
      label={isDatabaseLoaded ? t('sync.sendNow') : t('common.actions.retry')}
      isBusy={isSending}
      onPress={() => requestSending()}
    />
  );

  return (
    <BottomSheet
      title={t('sync.title')}
      isVisible={isVisible}
      onClose={onClose}
      isScrollable={false}
      isPadded={false}
      footer={waitingCount > 0 || !isDatabaseLoaded ? retryButton : null}
    >
      {isDatabaseLoaded ? (
        <OperationList isOnline={isOnline} onClose={onClose} />
      ) : (
        <NoticeBanner tone='error' message={t('sync.storageNotice')} style={styles.notice} />
      )}
    </BottomSheet>
  );
};

export default SyncSheet;
