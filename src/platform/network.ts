import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/network';

export function createNetwork(apiUrl: string): Network {
  // The app's own requests show whether the server is reachable, so no third party is probed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    // `isConnected` is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
