import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import StatusBadge from '../../../components/badges/statusBadge';
import SummaryCard from '../../../components/cards/summaryCard';
import { describeFacility } from '../../../components/lists/facilityRow/facilityText';
import KeyValueRow from '../../../components/lists/keyValueRow';
import ListRow from '../../../components/lists/listRow';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const FacilitySection = ({ facility, isOwner }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { navigate } = useNavigation();
  return (
    <>
      <View style={styles.facility}>
        <SummaryCard
          type={facility.role}
          title={facility.name}
          subtitle={describeFacility(facility, t)}
          actionLabel={isOwner && facility.status !== 'suspended' && t('common.actions.edit')}
          onAction={() => navigate('FacilityEdit')}
        >
          <KeyValueRow
            label={t('profile.facility.status')}
            value={<StatusBadge status={facility.status} />}
          />
          <KeyValueRow label={t('profile.facility.code')} value={facility.code} />
          {Boolean(facility.addressText) && (
            <KeyValueRow label={t('access.facility.address')} value={facility.addressText} />
          )}
          <KeyValueRow
            label={t('profile.facility.membership')}
            value={isOwner ? t('profile.staff.owner') : t('profile.staff.member')}
          />
        </SummaryCard>
      </View>
      {isOwner && (
        <ListRow
          icon={UsersRound}
          title={t('profile.staff.title')}
          subtitle={t('profile.staff.description')}
          hasChevron
          onPress={() => navigate('StaffList')}
        />
      )}
      {facility.role === 'farm' && (
        <ListRow
          type='pond'
          title={t('home.links.ponds')}
          hasChevron
          onPress={() => navigate('PondList')}
        />
      )}
      {facility.role !== 'agency' && (
        <ListRow
          icon={Scale}
          title={t('reports.balance.title')}
          hasChevron
          onPress={() => navigate('MassBalance', { facilityId: facility.id })}
        />
      )}
    </>
  );
};

export default FacilitySection;
