import { useMemo } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatMonth } from '../../../utils/dates';
import StatusBadge from '../../badges/statusBadge';
import { describeFacility } from '../../lists/facilityRow/facilityText';
import KeyValueRow from '../../lists/keyValueRow';
import SiteMap from '../../maps/siteMap';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const FacilityProfile = ({ facility, children }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const pins = useMemo(() => [facility], [facility]);
  const { role, code, addressText, lat, createdAt } = facility;

  return (
    <>
      <View style={[styles.inset, styles.band]}>
        <AppText role='heading' variant='heading'>
          {facility.name}
        </AppText>
        <View style={styles.summary}>
          <StatusBadge status={facility.status} />
          <AppText>{describeFacility(facility, t)}</AppText>
        </View>
      </View>
      {lat !== null && <SiteMap pins={pins} style={styles.map} />}
      <View style={[styles.inset, styles.facts]}>
        {role === 'farm' && !addressText && (
          <AppText variant='caption' color='textSecondary' style={styles.pinNote}>
            {t('search.detail.approximatePin')}
          </AppText>
        )}
        <KeyValueRow label={t('search.detail.code')} value={code} />
        {Boolean(addressText) && (
          <KeyValueRow label={t('search.detail.address')} value={addressText} />
        )}
        {children}
        <KeyValueRow label={t('search.detail.joined')} value={formatMonth(createdAt, locale)} />
      </View>
    </>
  );
};

export default FacilityProfile;
