import { AppState } from 'react-native';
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
  { push, network }: AppServices,
  { token, synchronize, onConnectivityChange }: SyncTriggerOptions,
): Unsubscribe {
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let unregisterPush: Unsubscribe | undefined;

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
    scheduleSynchronization();
  }

  void synchronize();
  const unsubscribeFromPush = push.onReceive(scheduleSynchronization);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') restartPush();
  });
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    onConnectivityChange(isConnected);
    if (isConnected) restartPush();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    unsubscribeFromPush();
    unregisterPush?.();
    clearTimeout(batchTimer);
  };
}
