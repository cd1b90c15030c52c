import NetInfo from '@react-native-community/netinfo';
import { createNetworkStore, type NetworkStore } from '../platform/network';

export function createNativeNetwork(): NetworkStore {
  const network = createNetworkStore();
  // By default the library polls a Google host, whose reachability does not imply that of `serverUrl`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // An unknown status is null, and must not prevent a request.
  NetInfo.addEventListener(({ isConnected }) => network.setState({ isOnline: isConnected !== false }));
  return network;
}
