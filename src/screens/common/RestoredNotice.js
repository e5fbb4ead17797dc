import History from 'lucide-react-native/icons/history';

import NoticeBanner from '../../components/cards/noticeBanner';
import { useTranslation } from '../../translations';

const RestoredNotice = ({ actionLabel, onAction }) => {
  const { t } = useTranslation();
  return (
    <NoticeBanner
      icon={History}
      message={t('forms.restored.message')}
      actionLabel={actionLabel ?? t('forms.restored.discard')}
      onAction={onAction}
    />
  );
};

export default RestoredNotice;
