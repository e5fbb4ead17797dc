import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Scale from 'lucide-react-native/icons/scale';

import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import { useTranslation } from '../../../translations';

const OversightLinks = ({ facility }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const facilityId = facility.id;
  return (
    <>
      <SectionHeader title={t('inspection.review.oversight')} />
      <ListRow
        icon={NotebookText}
        title={t('inspection.review.records')}
        hasChevron
        onPress={() => navigate('FacilityRecords', { facilityId, title: facility.name })}
      />
      <ListRow
        icon={Scale}
        title={t('reports.balance.title')}
        hasChevron
        onPress={() => navigate('MassBalance', { facilityId })}
      />
      {facility.status !== 'pending' && (
        <ListRow
          icon={Award}
          title={t('inspection.certificate.title')}
          hasChevron
          onPress={() => navigate('CertificateForm', { facilityId })}
        />
      )}
    </>
  );
};

export default OversightLinks;
