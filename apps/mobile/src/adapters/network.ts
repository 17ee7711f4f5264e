import type { NetworkSignal } from '@ronde/client';
import { addNetworkStateListener } from 'expo-network';

export const network: NetworkSignal = {
  subscribe(listener) {
    // Not `isInternetReachable`: the server may be on the building's own network.
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? true),
    );
    return () => subscription.remove();
  },
};
