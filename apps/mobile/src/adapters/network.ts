import type { NetworkSignal } from '@ronde/client';
import { addNetworkStateListener } from 'expo-network';

export const network: NetworkSignal = {
  subscribe(listener) {
    let last: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state whenever the link's quality moves, and each report sets off calls.
      const state = [type, isConnected, isInternetReachable].join();
      if (state === last) return;
      last = state;
      // Not `isInternetReachable`: the server may be on the building's own network.
      listener(isConnected ?? true);
    });
    return () => subscription.remove();
  },
};
