import { STATUS_APPEARANCES } from '../../../components/badges/statusBadge/appearances';
import FacilityProfile from '../../../components/cards/facilityProfile';
import NoticeBanner from '../../../components/cards/noticeBanner';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import RetryNotice from '../RetryNotice';
import { createStyles } from '../styles';

const FacilityFacts = ({ facility, query }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { status, statusReason, lat, lng } = facility;
  return (
    <>
      <FacilityProfile facility={facility}>
        <KeyValueRow label={t('inspection.review.position')} value={`${lat}, ${lng}`} />
      </FacilityProfile>
      <RetryNotice query={query} style={styles.banner} />
      {status === 'suspended' && (
        <NoticeBanner
          {...STATUS_APPEARANCES.suspended}
          message={t('home.reason', { reason: statusReason })}
          style={styles.banner}
        />
      )}
      {status === 'pending' && (
        <NoticeBanner message={t('inspection.review.pendingHint')} style={styles.banner} />
      )}
    </>
  );
};

export default FacilityFacts;
