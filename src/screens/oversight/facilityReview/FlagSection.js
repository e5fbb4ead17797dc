import { useNavigation } from '@react-navigation/native';

import SectionHeader from '../../../components/lists/sectionHeader';
import { useTranslation } from '../../../translations';
import FlagRow from '../FlagRow';

const MAX_ROW_COUNT = 2;

const FlagSection = ({ facilityId, flags }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (flags.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('reports.flags.title')}
        actionLabel={flags.length > MAX_ROW_COUNT && t('common.actions.viewAll')}
        onAction={() => navigation.navigate('FlagList', { facilityId })}
      />
      {flags.slice(0, MAX_ROW_COUNT).map((flag) => (
        <FlagRow key={flag.subjectId} flag={flag} />
      ))}
    </>
  );
};

export default FlagSection;
