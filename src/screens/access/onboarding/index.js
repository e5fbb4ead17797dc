import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';

import IconButton from '../../../components/buttons/iconButton';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import AppText from '../../../components/text/appText';
import apiContract from '../../../domain/apiContract.json';
import { useTranslation } from '../../../translations';

/** The first screen of a signed-in user who belongs to no facility. */
const Onboarding = ({ navigation }) => {
  const { t } = useTranslation();

  const header = (
    <HeaderBand
      title={t('access.onboarding.title')}
      right={
        <IconButton
          icon={UserRound}
          label={t('common.tabs.profile')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      <AppText>{t('access.onboarding.message')}</AppText>
    </HeaderBand>
  );

  return (
    <Screen header={header} isHeaderScrollable isPadded={false}>
      <ListRow
        icon={Ticket}
        title={t('access.onboarding.joinTitle')}
        subtitle={t('access.onboarding.joinDescription')}
        hasChevron
        onPress={() => navigation.navigate('JoinFacility')}
      />
      <SectionHeader title={t('access.onboarding.registerTitle')} />
      {apiContract.enums.FacilityRole.map((role) => (
        <ListRow
          key={role}
          type={role}
          title={t(`common.roles.${role}`)}
          subtitle={t(`access.onboarding.roleDescriptions.${role}`)}
          hasChevron
          onPress={() => navigation.navigate('FacilityRegistration', { role })}
        />
      ))}
    </Screen>
  );
};

export default Onboarding;
