import NetInfo from '@react-native-community/netinfo';

/** Reachability is tested against the Ascent server, not against NetInfo's default third-party URL. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    /** Calls `listener` with the current state and after each change. An unknown state counts as online. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          isOnline: state.isConnected !== false && state.isInternetReachable !== false,
          isMetered: state.details?.isConnectionExpensive === true,
        }),
      ),
  };
}
