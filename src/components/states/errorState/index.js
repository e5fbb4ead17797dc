import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useTranslation } from '../../../translations';
import EmptyState from '../emptyState';

const ErrorState = ({ isOffline = false, message, onRetry }) => {
  const { t } = useTranslation();
  const content = isOffline
    ? {
        icon: WifiOff,
        title: t('common.states.offlineTitle'),
        message: message ?? t('common.states.offlineMessage'),
      }
    : {
        icon: TriangleAlert,
        tone: 'warning',
        title: t('common.states.errorTitle'),
        message: message ?? t('common.states.errorMessage'),
      };
  return (
    <EmptyState
      {...content}
      actionLabel={onRetry && t('common.actions.retry')}
      actionIcon={RotateCw}
      onAction={onRetry}
    />
  );
};

export default ErrorState;
