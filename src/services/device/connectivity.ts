import { requireNativeModule } from 'expo';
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

/** Another phone's hotspot counts too, which expo-network takes for any other Wi-Fi. */
export async function isOnMobileData() {
  if ((await getNetworkStateAsync()).type === NetworkStateType.CELLULAR) return true;
  return requireNativeModule<{ isMetered: () => Promise<boolean> }>('MeteredNetwork').isMetered();
}
