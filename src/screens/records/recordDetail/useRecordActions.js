import { useNavigation } from '@react-navigation/native';

import useSession from '../../../hooks/useSession';
import useSharing from '../../../hooks/useSharing';
import useStock from '../../../hooks/useStock';
import { useTranslation } from '../../../translations';
import { ACTIONS, listActionNames } from './actions';

/** Returns the actions of `record`. One that needs confirming calls `requestConfirmation(name)`. */
const useRecordActions = (record, requestConfirmation) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility } = useSession();
  const { data: stock } = useStock();
  const { shareText } = useSharing();
  if (!record) return [];

  const runAction = (name) => {
    const { getRoute } = ACTIONS[name];
    if (getRoute) {
      navigation.navigate(...getRoute(record));
    } else if (name === 'share') {
      const title = record.productType;
      shareText({
        title,
        message: t('trace.result.shareMessage', { title, url: record.traceUrl }),
      });
    } else {
      requestConfirmation(name);
    }
  };

  return listActionNames(record, facility, stock).map((name) => ({
    ...ACTIONS[name],
    label: t(`records.actions.${name}`),
    onPress: () => runAction(name),
  }));
};

export default useRecordActions;
