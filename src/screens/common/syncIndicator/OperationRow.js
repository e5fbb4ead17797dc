import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import LinkButton from '../../../components/buttons/linkButton';
import EventRow from '../../../components/lists/eventRow';
import { getEventSubtitle, getEventTitle } from '../../../components/lists/eventRow/eventText';
import AppText from '../../../components/text/appText';
import { isConnectionError } from '../../../domain/connectionErrors';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useErrorText from '../../../hooks/useErrorText';
import useOutbox from '../../../hooks/useOutbox';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import { createStyles } from './styles';

const RefusalActions = ({ operation, onOpenDraft }) => {
  const { t } = useTranslation();
  const { retryOperation, discardOperation } = useOutbox();
  const { runAction, errorText } = useAsyncAction((updateQueue) => updateQueue(operation));

  if (operation.kind === 'commit') {
    return (
      <LinkButton
        icon={Pencil}
        label={t('sync.openDraft')}
        onPress={() => onOpenDraft(operation.body)}
      />
    );
  }
  return (
    <>
      <LinkButton
        icon={RefreshCw}
        label={t('common.actions.retry')}
        onPress={() => runAction(retryOperation)}
      />
      <LinkButton
        icon={Trash}
        color='error'
        label={t('sync.discard')}
        onPress={() => runAction(discardOperation)}
      />
      {errorText && (
        <AppText role='alert' color='error'>
          {errorText}
        </AppText>
      )}
    </>
  );
};

/** One unsent operation, with the reason why it has not been sent. */
const OperationRow = ({ operation, onOpenDraft }) => {
  const translation = useTranslation();
  const { t } = translation;
  const styles = useStyles(createStyles);
  const { getErrorText } = useErrorText();
  const { event, blocker, lastError } = operation;
  const isRefused = operation.status === 'refused';

  const getReason = () => {
    if (blocker && !isRefused) {
      const title = getEventTitle(blocker.event, t);
      const name = joinDetails(title, getEventSubtitle(blocker.event, translation));
      return t('sync.waitsFor', { name });
    }
    return lastError && !isConnectionError(lastError) ? getErrorText(lastError) : null;
  };
  const reason = getReason();

  return (
    <View style={styles.operation}>
      <EventRow event={event} variant='plain' />
      {reason && (
        <View style={styles.explanation}>
          <AppText color={isRefused ? 'error' : 'textSecondary'}>{reason}</AppText>
          <View style={styles.actions}>
            {isRefused && <RefusalActions operation={operation} onOpenDraft={onOpenDraft} />}
          </View>
        </View>
      )}
    </View>
  );
};

export default OperationRow;
