import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';

/** The number of the user's records that are waiting on this device to be uploaded. */
export function usePendingCount(): number {
  const { clock, receipts } = useSession();
  const entryCount = useStore(clock.queue.store, ({ operations }) => operations.length);
  const receiptCount = useStore(
    receipts.queue.store,
    ({ operations }) => operations.filter(({ payload }) => !payload.isDiscarded).length,
  );
  return entryCount + receiptCount;
}
