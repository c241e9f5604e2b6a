import { receiptSchema, type Receipt } from '@finish-tally/core/schemas/receipt';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../../../contexts/SessionContext';
import type { QueryState } from '../../../../hooks/useApiQuery';
import { getQueryOptions } from '../../../../services/api/getQueryOptions';
import { isPhotoError, listLocalReceipts, type LocalReceipt } from '../../../../services/receipts/localReceipts';

/** A push announces the end of a reading. Polling covers a socket that is down. */
const READING_POLL_INTERVAL_MS = 2000;

/** A receipt that is being captured: what waits on the phone, and what the server has. */
export interface Draft {
  local?: LocalReceipt;
  query: QueryState<Receipt>;
  /** False for a photo that the server has refused. */
  hasUsablePhoto: boolean;
}

export function useDraft(receiptId: string | undefined): Draft {
  const { api, receipts } = useSession();
  const local = listLocalReceipts(useStore(receipts.queue.store)).find(({ id }) => id === receiptId);
  const query = useQuery({
    ...getQueryOptions(api, `/receipts/${receiptId}`, receiptSchema),
    enabled: receiptId !== undefined && !local?.photoFileName,
    refetchInterval: ({ state }) => state.data?.status === 'reading' && READING_POLL_INTERVAL_MS,
  });
  const hasPhoto = Boolean(local?.photoFileName ?? query.data?.imageKey);
  return { local, query, hasUsablePhoto: hasPhoto && !isPhotoError(local?.error) };
}
