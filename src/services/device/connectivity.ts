import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

export interface Connectivity {
  /** Returns the function that stops listening. */
  onReconnect: (listener: () => void) => () => void;
}

export const connectivity: Connectivity = {
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

export const isOnMobileData = async () =>
  (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR;
