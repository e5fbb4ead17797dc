import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../themes';

/** Returns a `refreshControl` element that spins until the result of `onRefresh` settles. */
const useRefreshControl = (onRefresh) => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
};

export default useRefreshControl;
