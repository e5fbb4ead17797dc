import NetInfo from '@react-native-community/netinfo';

/** Reports whether the API is reachable. Unconfigured, NetInfo would probe a Google host. */
export const createNetwork = (apiUrl) => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // 503 is the API's own reply while its database is down, so the phone is not offline.
    reachabilityTest: async ({ status }) => status === 200 || status === 503,
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) => {
      let wasOnline;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both flags are null until they are known.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
  };
};
