import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';

import { combineQueries } from '../../../api/combineQueries';
import {
  useGetFacilityQuery,
  useListFacilityCertificatesQuery,
  useListFacilityProductsQuery,
} from '../../../api/facilities';
import Button from '../../../components/buttons/button';
import FacilityProfile from '../../../components/cards/facilityProfile';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import CertificateSection from '../../../components/lists/certificateSection';
import QueryState from '../../../components/states/queryState';
import useSession from '../../../hooks/useSession';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import ProductLotSection from './ProductLotSection';
import { createStyles } from './styles';

const FacilityDetail = ({ navigation, route }) => {
  const { facilityId } = route.params;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { isInspector } = useSession();
  const query = combineQueries({
    facility: useGetFacilityQuery(facilityId),
    certificates: useListFacilityCertificatesQuery(facilityId),
    products: useListFacilityProductsQuery(facilityId),
  });

  const reviewButton = (
    <Button
      icon={ClipboardCheck}
      label={t('search.detail.review')}
      onPress={() => navigation.navigate('FacilityReview', { facilityId })}
    />
  );

  return (
    <Screen
      header={
        <HeaderBand
          title={t('common.kinds.facility')}
          hasWave={!query.data}
          onBack={navigation.goBack}
        />
      }
      footer={isInspector && query.data ? reviewButton : undefined}
      isPadded={false}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton='detail'>
        {({ facility, certificates, products }) => (
          <View style={styles.content}>
            <FacilityProfile facility={facility} />
            <CertificateSection certificates={certificates} />
            <ProductLotSection
              products={products}
              onOpen={(code) => navigation.navigate('TraceResult', { code })}
            />
          </View>
        )}
      </QueryState>
    </Screen>
  );
};

export default FacilityDetail;
