import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../deviceInterfaces';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let reportedState: NetworkState | null = null;
    let isSubscribed = true;

    function reportState(state: NetworkState): void {
      // Android also emits an event for each change of signal strength or bandwidth.
      if (reportedState?.type === state.type && reportedState?.isConnected === state.isConnected) return;
      reportedState = state;
      listener(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then((initialState) => {
      // An event that arrived in the meantime is newer than `initialState`.
      if (isSubscribed && !reportedState) reportState(initialState);
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
