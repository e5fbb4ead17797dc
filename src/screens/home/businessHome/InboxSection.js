import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import HandoverRow from '../../../components/lists/handoverRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import Skeleton from '../../../components/states/skeleton';
import AppText from '../../../components/text/appText';
import useHandovers from '../../../hooks/useHandovers';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from '../../common/homeStyles';

const MAX_ROW_COUNT = 3;

const InboxSection = ({ facilityId }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: handovers, error } = useHandovers('openHandovers');
  const count = handovers?.length;

  return (
    <>
      <SectionHeader
        title={t('home.waitingForYou')}
        actionLabel={count > MAX_ROW_COUNT ? t('home.viewInbox', { count }) : t('home.inbox')}
        onAction={() => navigation.navigate('HandoverInbox')}
      />
      {!handovers && !error && <Skeleton rowCount={1} />}
      <View style={styles.inbox}>
        {!handovers && error && <AppText color='textSecondary'>{t('home.inboxError')}</AppText>}
        {count === 0 && <AppText color='textSecondary'>{t('home.emptyInbox')}</AppText>}
        {handovers?.slice(0, MAX_ROW_COUNT).map((handover) => (
          <HandoverRow
            key={handover.id}
            variant='card'
            handover={handover}
            facilityId={facilityId}
            onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}
          />
        ))}
      </View>
    </>
  );
};

export default InboxSection;
