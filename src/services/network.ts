import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface Network {
  isOnline: () => Promise<boolean>;
  /** Returns a function that ends the subscription. */
  subscribeToReconnection: (listener: () => void) => () => void;
}

// An undefined `isConnected` means that the state is unknown, which counts as online.
export const expoNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribeToReconnection: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== false) listener();
    });
    return () => subscription.remove();
  },
};
