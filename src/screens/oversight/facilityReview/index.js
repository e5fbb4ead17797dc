import { View } from 'react-native';

import { combineQueries } from '../../../api/combineQueries';
import { useGetFacilityQuery, useListFacilityCertificatesQuery } from '../../../api/facilities';
import { useListInspectionsInfiniteQuery } from '../../../api/inspections';
import { getPageItems, getPagingControls } from '../../../api/paging';
import { useListFlagsInfiniteQuery } from '../../../api/reports';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import CertificateSection from '../../../components/lists/certificateSection';
import QueryState from '../../../components/states/queryState';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import DecisionHistory from './DecisionHistory';
import Decisions from './Decisions';
import FacilityFacts from './FacilityFacts';
import FlagSection from './FlagSection';
import OversightLinks from './OversightLinks';
import { createStyles } from './styles';

const FacilityReview = ({ navigation, route }) => {
  const { facilityId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inspectionsQuery = useListInspectionsInfiniteQuery(facilityId);
  const query = combineQueries({
    facility: useGetFacilityQuery(facilityId),
    certificates: useListFacilityCertificatesQuery(facilityId),
    flags: useListFlagsInfiniteQuery({ facilityId }),
    inspections: inspectionsQuery,
  });

  return (
    <Screen
      header={
        <HeaderBand
          title={t('search.detail.review')}
          hasWave={!query.data}
          onBack={navigation.goBack}
        />
      }
      footer={query.data && <Decisions facility={query.data.facility} />}
      isPadded={false}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton='detail'>
        {({ facility, certificates, flags, inspections }) => (
          <View>
            <FacilityFacts facility={facility} query={query} />
            <FlagSection facilityId={facilityId} flags={getPageItems(flags)} />
            <CertificateSection certificates={certificates} />
            {facility.status !== 'pending' && <OversightLinks facility={facility} />}
            <View style={styles.history}>
              <DecisionHistory
                inspections={getPageItems(inspections)}
                onShowMore={getPagingControls(inspectionsQuery).loadMore}
              />
            </View>
          </View>
        )}
      </QueryState>
    </Screen>
  );
};

export default FacilityReview;
