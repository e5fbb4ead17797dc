import { useSearchFacilitiesInfiniteQuery } from '../../../api/facilities';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import FacilityRow from '../../../components/lists/facilityRow';
import EmptyState from '../../../components/states/emptyState';
import { useTranslation } from '../../../translations';
import QueryList from '../QueryList';

const PendingFacilityList = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useSearchFacilitiesInfiniteQuery({ status: 'pending' });
  return (
    <Screen
      isScrollable={false}
      header={<HeaderBand title={t('inspection.pending.title')} onBack={navigation.goBack} />}
    >
      <QueryList
        query={query}
        renderItem={(facility) => (
          <FacilityRow
            facility={facility}
            onPress={() => navigation.navigate('FacilityReview', { facilityId: facility.id })}
          />
        )}
        empty={
          <EmptyState
            title={t('inspection.pending.emptyTitle')}
            message={t('inspection.pending.empty')}
          />
        }
      />
    </Screen>
  );
};

export default PendingFacilityList;
