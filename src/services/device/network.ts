import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '../../types/services';

export const network: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateObsolete = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(state.isConnected !== false);
    });
    // An unknown state counts as connected, because a failed request also puts the app offline.
    void getNetworkStateAsync()
      .catch(() => ({ isConnected: true }))
      .then((state) => {
        if (!isInitialStateObsolete) {
          listener(state.isConnected !== false);
        }
      });
    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
