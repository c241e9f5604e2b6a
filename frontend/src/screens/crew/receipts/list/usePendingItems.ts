import { getLocalDate } from '@finish-tally/core/calendar';
import { receiptPageSchema } from '@finish-tally/core/schemas/receipt';
import { differenceBy, orderBy, uniqBy } from 'es-toolkit/array';
import { useStore } from 'zustand';
import { useSession } from '../../../../contexts/SessionContext';
import { useApiQuery, type PagedQueryState } from '../../../../hooks/useApiQuery';
import { useProjectOptions } from '../../../../hooks/useOptions';
import { listLocalReceipts, type LocalReceipt } from '../../../../services/receipts/localReceipts';
import type { ReceiptItem } from './receiptItem';

type ItemQuery = PagedQueryState<{ items: ReceiptItem[] }>;

function getPendingState({ error, details }: LocalReceipt): ReceiptItem['pendingState'] {
  if (error) return 'rejected';
  return details ? 'queued' : 'unfinished';
}

/** Returns `query` with the user's unsent and unfinished receipts, of `projectId` if given, ahead of its items. */
export function usePendingItems(query: ItemQuery, projectId?: string): ItemQuery {
  const { receipts, user, company } = useSession();
  const projectOptions = useProjectOptions();
  const localReceipts = listLocalReceipts(useStore(receipts.queue.store));
  const uploadQuery = useApiQuery('/receipts', receiptPageSchema, {
    params: { view: 'unfinished' },
    enabled: !projectId,
  });
  const uploads = uploadQuery.data?.items ?? [];

  function toItem(local: LocalReceipt): ReceiptItem {
    const { id, capturedAt, photoFileName, details } = local;
    return {
      id,
      userName: user.name,
      vendor: null,
      amountCents: null,
      purchaseDate: getLocalDate(capturedAt, company.timeZone),
      ...uploads.find((upload) => upload.id === id),
      ...details,
      projectName: projectOptions.find(({ value }) => value === details?.projectId)?.label ?? null,
      pendingState: getPendingState(local),
      photoFileName,
    };
  }

  const pendingItems = [
    ...orderBy(localReceipts, ['capturedAt'], ['desc']).map(toItem),
    ...uploads.map((upload): ReceiptItem => ({ ...upload, pendingState: 'unfinished' })),
  ].filter((item) => !projectId || item.projectId === projectId);
  const allItems = [...pendingItems, ...(query.data?.items ?? [])];
  const getId = ({ id }: { id: string }): string => id;
  const discardedReceipts = localReceipts.filter(({ isDiscarded }) => isDiscarded);
  const items = differenceBy(uniqBy(allItems, getId), discardedReceipts, getId);
  return query.data || items.length > 0 ? { ...query, data: { items } } : query;
}
