import { useEffect } from 'react';
import { Linking } from 'react-native';

import { parseTraceCode } from '../domain/traceCode';

/** Opens Trace result for a `/t/{code}` link, on top of the current screen. Ignores other links. */
const useTraceLinks = (navigation, isReady) => {
  useEffect(() => {
    if (!isReady) return undefined;

    const openLink = (url) => {
      const code = url && parseTraceCode(url);
      if (code) navigation.navigate('TraceResult', { code });
    };

    Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation, isReady]);
};

export default useTraceLinks;
