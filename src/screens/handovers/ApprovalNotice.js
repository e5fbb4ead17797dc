import NoticeBanner from '../../components/cards/noticeBanner';
import { useTranslation } from '../../translations';

const ERROR_CODES = { pending: 'facility_not_approved', suspended: 'facility_suspended' };

/** Says why a facility that is not approved cannot send or decide a handover. */
const ApprovalNotice = ({ facility }) => {
  const { t } = useTranslation();
  const errorCode = ERROR_CODES[facility.status];
  return errorCode ? <NoticeBanner tone='warning' title={t(`errors.${errorCode}`)} /> : null;
};

export default ApprovalNotice;
