import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../DeviceServices';

export function createNetworkService(apiBaseUrl: string): NetworkService {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    // A 5xx is a fault on our side, which the app must not show as being offline.
    reachabilityTest: async ({ status }) => status === 200 || status >= 500,
    // Android would otherwise use the system's check, which says nothing about our server.
    useNativeReachability: false,
  });

  return {
    // Both fields are null until they are known, and a request is worth trying until then.
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
