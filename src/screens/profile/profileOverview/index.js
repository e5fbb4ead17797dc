import Info from 'lucide-react-native/icons/info';

import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import AccountSection from './AccountSection';
import FacilitySection from './FacilitySection';
import LanguageRow from './LanguageRow';
import UserHeader from './UserHeader';

/** A tab for members, and a screen above Onboarding for a user with no facility. */
const ProfileOverview = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, facility, isOwner, refetch } = useSession();
  return (
    <Screen
      header={<UserHeader user={user} onBack={facility ? undefined : navigation.goBack} />}
      isHeaderScrollable
      isPadded={false}
      onRefresh={refetch}
    >
      {facility && <FacilitySection facility={facility} isOwner={isOwner} />}
      <SectionHeader title={t('profile.appSection')} />
      <LanguageRow />
      <ListRow
        icon={Info}
        title={t('profile.about.title')}
        hasChevron
        onPress={() => navigation.navigate('About')}
      />
      <AccountSection />
    </Screen>
  );
};

export default ProfileOverview;
