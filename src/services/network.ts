import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface Network {
  isOnline: () => Promise<boolean>;
  /** Returns a function that ends the subscription. */
  subscribeToReconnection: (listener: () => void) => () => void;
}

// Android decides `isInternetReachable` by probing a host that China blocks, so only
// `isConnected === false` counts as offline.
export const expoNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribeToReconnection: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== false) listener();
    });
    return () => subscription.remove();
  },
};
