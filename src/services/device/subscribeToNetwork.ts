import { addNetworkStateListener } from 'expo-network';

import type { Unsubscribe } from './services';

/** Drops repeated states, which Android sends for every change of signal strength or bandwidth. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  let previousStateKey = '';
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const stateKey = [type, isConnected, isInternetReachable].join();
    if (stateKey === previousStateKey) return;
    previousStateKey = stateKey;
    listener(isConnected === true);
  });
  return () => subscription.remove();
}
