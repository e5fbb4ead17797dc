import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import FacilityRow from '../../../components/lists/facilityRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from '../../common/homeStyles';

const MAX_ROW_COUNT = 5;

const PendingSection = ({ facilities, count }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('inspection.pending.title')}
        actionLabel={count > MAX_ROW_COUNT && t('common.actions.viewAll')}
        onAction={() => navigation.navigate('PendingFacilityList')}
      />
      <View style={styles.inbox}>
        {count === 0 && <AppText color='textSecondary'>{t('inspection.pending.empty')}</AppText>}
        {facilities.slice(0, MAX_ROW_COUNT).map((facility) => (
          <FacilityRow
            key={facility.id}
            variant='card'
            facility={facility}
            onPress={() => navigation.navigate('FacilityReview', { facilityId: facility.id })}
          />
        ))}
      </View>
    </>
  );
};

export default PendingSection;
