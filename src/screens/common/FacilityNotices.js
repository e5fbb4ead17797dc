import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';

import NoticeBanner from '../../components/cards/noticeBanner';
import { useTranslation } from '../../translations';

const FacilityNotices = ({ facility, recalls = [] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {facility.status === 'pending' && (
        <NoticeBanner
          tone='warning'
          icon={Clock}
          title={t('home.pendingTitle')}
          message={t('home.pendingMessage')}
        />
      )}
      {facility.status === 'suspended' && (
        <NoticeBanner
          tone='error'
          icon={Ban}
          title={t('errors.facility_suspended')}
          message={facility.statusReason && t('home.reason', { reason: facility.statusReason })}
        />
      )}
      {recalls.length > 0 && (
        <NoticeBanner
          tone='error'
          icon={OctagonAlert}
          title={t('home.recallTitle')}
          message={t('home.reason', { reason: recalls[0].reason })}
          actionLabel={t('home.viewRecalls')}
          onAction={() => navigation.navigate('RecallList')}
        />
      )}
    </>
  );
};

export default FacilityNotices;
