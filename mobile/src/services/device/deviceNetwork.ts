import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../Services';

export function createDeviceNetwork(): NetworkService {
  // The default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which is not offline.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
