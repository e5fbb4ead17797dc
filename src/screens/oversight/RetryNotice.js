import NoticeBanner from '../../components/cards/noticeBanner';
import useErrorText from '../../hooks/useErrorText';
import { useTranslation } from '../../translations';

/** Reports a failed request beside content that stays on screen. It renders nothing on success. */
const RetryNotice = ({ query, title, style }) => {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  if (!query.error) return null;
  return (
    <NoticeBanner
      tone='warning'
      title={title ?? t('inspection.notRefreshed')}
      message={getErrorText(query.error)}
      actionLabel={t('common.actions.retry')}
      onAction={() => query.refetch()}
      style={style}
    />
  );
};

export default RetryNotice;
