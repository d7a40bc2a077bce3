import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../types';

// The default reachability probe polls a Google host. The connection state is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
};
