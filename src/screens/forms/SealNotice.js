import Lock from 'lucide-react-native/icons/lock';

import NoticeBanner from '../../components/cards/noticeBanner';
import { useTranslation } from '../../translations';

const SealNotice = () => {
  const { t } = useTranslation();
  return (
    <NoticeBanner
      icon={Lock}
      title={t('forms.review.finalTitle')}
      message={t('forms.review.finalMessage')}
    />
  );
};

export default SealNotice;
