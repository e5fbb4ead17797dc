import CalendarX from 'lucide-react-native/icons/calendar-x';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import NoticeBanner from '../../../components/cards/noticeBanner';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { hasFailedSeedTest } from './controller';

const ProductWarnings = ({ trace }) => {
  const { t, locale } = useTranslation();
  const { isExpired, expiresOn } = trace.product;
  return (
    <>
      {isExpired && (
        <NoticeBanner
          tone='warning'
          icon={CalendarX}
          title={t('trace.result.expiredTitle')}
          message={t('trace.result.expiredMessage', { date: formatDate(expiresOn, locale) })}
        />
      )}
      {hasFailedSeedTest(trace) && (
        <NoticeBanner
          tone='error'
          icon={FlaskConical}
          title={t('trace.result.failedTestTitle')}
          message={t('trace.result.failedTestMessage')}
        />
      )}
    </>
  );
};

export default ProductWarnings;
