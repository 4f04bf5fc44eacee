import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // The library's default reachability URL is Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
    addListener(listener) {
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
