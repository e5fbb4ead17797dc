import { useNavigation } from '@react-navigation/native';

import { useCloseRecordMutation, useReleaseRecordMutation } from '../../../api/records';
import { showToast } from '../../../components/modals/toast';
import useOutbox from '../../../hooks/useOutbox';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';
import ActionConfirmation from '../../common/ActionConfirmation';
import { ACTIONS } from './actions';

/** The sheets of the actions that cannot be undone. `visibleName` names the open one. */
const Confirmations = ({ record, visibleName, onClose }) => {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const { archiveDraft } = useOutbox();
  const closeRecord = useSealingMutation(useCloseRecordMutation());
  const releaseRecord = useSealingMutation(useReleaseRecordMutation());

  const recordId = record.id;
  const requests = {
    archive: () => archiveDraft(recordId).then(() => navigation.goBack()),
    close: () => closeRecord({ recordId }),
    release: () => releaseRecord({ recordId }),
  };
  const quantity = formatNumber(record.availableQty ?? 0, locale);

  return Object.entries(requests).map(([name, sendRequest]) => (
    <ActionConfirmation
      key={name}
      isVisible={name === visibleName}
      title={t(`records.confirmations.${name}.title`)}
      message={t(`records.confirmations.${name}.message`, { quantity })}
      confirmLabel={t(`records.confirmations.${name}.confirm`)}
      confirmIcon={ACTIONS[name].icon}
      action={async () => {
        await sendRequest();
        showToast(t(`records.confirmations.${name}.done`));
      }}
      onClose={onClose}
    />
  ));
};

export default Confirmations;
