import { useMemo } from 'react';
import { View } from 'react-native';
import KeyValueRow from '../../../components/lists/keyValueRow';
import SiteMap from '../../../components/maps/siteMap';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatMonth } from '../../../utils/dates';
import { createStyles } from './styles';

const FacilityProfile = ({ facility }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const pins = useMemo(() => [facility], [facility]);
  const { role, code, addressText, lat, createdAt } = facility;

  return (
    <>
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
        <KeyValueRow label={t('search.detail.joined')} value={formatMonth(createdAt, locale)} />
      </View>
    </>
  );
};

export default FacilityProfile;
