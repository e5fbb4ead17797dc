import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';
import StatusBadge from '../../../components/badges/statusBadge';
import Button from '../../../components/buttons/button';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import QueryState from '../../../components/states/queryState';
import AppText from '../../../components/text/appText';
import useSession from '../../../hooks/useSession';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import CertificateSection from './CertificateSection';
import FacilityProfile from './FacilityProfile';
import ProductLotSection from './ProductLotSection';
import { createStyles } from './styles';
import useFacilityDetail from './useFacilityDetail';

const FacilityDetail = ({ navigation, route }) => {
  const { facilityId } = route.params;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { isInspector } = useSession();
  const query = useFacilityDetail(facilityId);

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
            <View style={[styles.inset, styles.band]}>
              <AppText role='heading' variant='heading'>
                {facility.name}
              </AppText>
              <View style={styles.summary}>
                <StatusBadge status={facility.status} />
                <AppText>
                  {joinDetails(t(`common.roles.${facility.role}`), facility.district)}
                </AppText>
              </View>
            </View>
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
