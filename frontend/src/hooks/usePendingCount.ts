import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';

/** The number of the user's records that are waiting on this device to be uploaded. */
export function usePendingCount(): number {
  return useStore(useSession().clock.queue.store, (state) => state.operations.length);
}
