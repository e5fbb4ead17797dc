import { useNavigation } from '@react-navigation/native';

import NoticeBanner from '../../../components/cards/noticeBanner';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useErrorText from '../../../hooks/useErrorText';
import useOutbox from '../../../hooks/useOutbox';
import { useTranslation } from '../../../translations';

/** Shows why the server refused the queued operation `refusal`, and lets the user discard it. */
const RefusedOperationNotice = ({ refusal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getErrorText } = useErrorText();
  const { discardOperation } = useOutbox();
  const { runAction, errorText } = useAsyncAction(async () => {
    await discardOperation(refusal);
    if (refusal.kind === 'send') navigation.goBack();
  });
  return (
    <NoticeBanner
      tone='error'
      title={t(`handovers.refusals.${refusal.kind}`)}
      message={errorText ?? getErrorText(refusal.lastError)}
      actionLabel={t('sync.discard')}
      onAction={runAction}
    />
  );
};

export default RefusedOperationNotice;
