import { useEffect } from 'react';
import { Linking } from 'react-native';

import { parseTraceCode } from '../domain/traceCode';

const openTrace = (navigation, code) => {
  if (navigation.getRootState().routeNames.includes('CustomerTabs')) {
    // `initial: false` keeps the scanner below the result.
    const params = { screen: 'TraceResult', params: { code }, initial: false };
    navigation.navigate('CustomerTabs', { screen: 'Trace', params });
  } else {
    navigation.navigate('TraceResult', { code });
  }
};

/** Opens Trace result for a `/t/{code}` link. Ignores other links. */
const useTraceLinks = (navigation, isReady) => {
  useEffect(() => {
    if (!isReady) return undefined;

    const openLink = (url) => {
      const code = url && parseTraceCode(url);
      if (code) openTrace(navigation, code);
    };

    Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation, isReady]);
};

export default useTraceLinks;
