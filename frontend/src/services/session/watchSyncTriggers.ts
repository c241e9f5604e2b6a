import type { AppServices } from '../AppServices';
import type { Unsubscribe } from '../deviceInterfaces';

/** One save can announce several changes; those within this interval cause one synchronization. */
const BATCH_INTERVAL_MS = 150;

interface SyncTriggerOptions {
  token: string | null;
  synchronize: () => Promise<void>;
  onConnectivityChange: (isConnected: boolean) => void;
}

/** Synchronizes now, and then on each push, reconnection and return to the foreground. */
export function watchSyncTriggers(
  { push, network, subscribeToForeground }: AppServices,
  { token, synchronize, onConnectivityChange }: SyncTriggerOptions,
): Unsubscribe {
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let unregisterPush: Unsubscribe | undefined;
  let hasNetworkState = false;

  function scheduleSynchronization(): void {
    batchTimer ??= setTimeout(() => {
      batchTimer = undefined;
      void synchronize();
    }, BATCH_INTERVAL_MS);
  }

  // A socket can be dead without knowing it after the app was suspended or the network changed.
  function restartPush(): void {
    unregisterPush?.();
    unregisterPush = push.register(token);
    // The first network state is no change, and the first synchronization is still running.
    if (hasNetworkState) scheduleSynchronization();
  }

  void synchronize();
  const unsubscribeFromPush = push.onReceive(scheduleSynchronization);
  const unsubscribeFromForeground = subscribeToForeground(restartPush);
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    onConnectivityChange(isConnected);
    if (isConnected) restartPush();
    hasNetworkState = true;
  });

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    unsubscribeFromPush();
    unregisterPush?.();
    clearTimeout(batchTimer);
  };
}
