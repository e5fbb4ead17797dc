import { useNavigation } from '@react-navigation/native';

import FloatingButton from '../../../components/buttons/floatingButton';
import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import HandoverRow from '../../../components/lists/handoverRow';
import PagedList from '../../../components/lists/pagedList';
import EmptyState from '../../../components/states/emptyState';
import LastUpdated from '../../../components/states/lastUpdated';
import QueryState from '../../../components/states/queryState';
import useHandovers from '../../../hooks/useHandovers';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';

const HandoverList = ({ listName, facility }) => {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const query = useHandovers(listName);
  const canSend = listName === 'sentHandovers' && facility.status === 'approved';
  const subjectType = facility.role === 'hatchery' ? 'seed' : 'lot';

  const renderHandover = (handover) => (
    <HandoverRow
      handover={handover}
      facilityId={facility.id}
      onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}
    />
  );

  return (
    <>
      <LastUpdated query={query} />
      <QueryState query={query}>
        {(handovers) => (
          <PagedList
            items={handovers}
            renderItem={renderHandover}
            getSectionTitle={(handover) => formatRelativeDay(handover.sentAt, locale)}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
            onRefresh={query.refetch}
            hasFloatingButton={canSend}
            empty={
              <EmptyState
                title={t(`handovers.${listName}.emptyTitle`)}
                message={t(`handovers.${listName}.emptyMessage`)}
              />
            }
          />
        )}
      </QueryState>
      {canSend && (
        <FloatingButton
          icon={TYPE_ICONS.handover}
          label={t('handovers.handOver')}
          onPress={() => navigation.navigate('HandoverForm', { subjectType })}
        />
      )}
    </>
  );
};

export default HandoverList;
