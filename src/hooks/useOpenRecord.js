import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openRecord({ id })`. It pushes a route, so Back returns through linked records. */
const useOpenRecord = () => {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => {
      // A second tap during the transition would push the record twice.
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.push('RecordDetail', { recordId: id }));
    },
    [navigation],
  );
};

export default useOpenRecord;
