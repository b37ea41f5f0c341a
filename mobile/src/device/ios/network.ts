import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../system';

export function iosNetwork(netInfo: typeof NetInfo): Network {
  // Its own reachability check polls a third party. The link's state is all that is needed.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: listener => netInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
