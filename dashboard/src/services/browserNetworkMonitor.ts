import type { NetworkMonitor } from '@finish-tally/frontend/src/services/deviceInterfaces';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();

    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
