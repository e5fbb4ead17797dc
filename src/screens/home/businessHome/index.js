import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import Screen from '../../../components/layout/screen';
import EventRow from '../../../components/lists/eventRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import EmptyState from '../../../components/states/emptyState';
import LastUpdated from '../../../components/states/lastUpdated';
import QueryState from '../../../components/states/queryState';
import { listDirections } from '../../../domain/handovers';
import useHome from '../../../hooks/useHome';
import useSession from '../../../hooks/useSession';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { getEventRoute } from '../../common/eventRoute';
import FacilityNotices from '../../common/FacilityNotices';
import HomeHeader from '../../common/homeHeader';
import HomeLinks from '../../common/homeLinks';
import { createStyles } from '../../common/homeStyles';
import { getLayout } from './controller';
import InboxSection from './InboxSection';

const LinkedEventRow = memo(({ event }) => {
  const navigation = useNavigation();
  const route = getEventRoute(event);
  return <EventRow event={event} onPress={route && (() => navigation.navigate(...route))} />;
});

const BusinessHome = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { facility } = useSession();
  const home = useHome();
  const { countNames, actions, shortcuts } = getLayout(facility);

  return (
    <Screen
      header={
        <HomeHeader facility={facility} countNames={countNames} serverCounts={home.data?.counts} />
      }
      isHeaderScrollable
      isPadded={false}
      onRefresh={home.refetch}
    >
      <LastUpdated query={home} />
      <View style={styles.actions}>
        <FacilityNotices facility={facility} recalls={home.data?.recalls} />
        <HomeLinks actions={actions} shortcuts={shortcuts} />
      </View>
      {facility.status !== 'pending' && listDirections(facility.role).includes('incoming') && (
        <InboxSection facilityId={facility.id} />
      )}
      <SectionHeader title={t('home.latestEvents')} />
      <QueryState
        query={home}
        isEmpty={home.data?.events.length === 0}
        empty={<EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} />}
      >
        {({ events }) => events.map((event) => <LinkedEventRow key={event.id} event={event} />)}
      </QueryState>
    </Screen>
  );
};

export default BusinessHome;
