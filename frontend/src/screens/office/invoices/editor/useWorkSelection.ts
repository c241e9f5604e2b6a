import { listItemIds, selectItems } from '@finish-tally/core/billing/invoiceLines';
import { unbilledWorkSchema, type BillableItems, type UnbilledWork } from '@finish-tally/core/schemas/projectBilling';
import { useWatch } from 'react-hook-form';
import { useApiQuery, type QueryState } from '../../../../hooks/useApiQuery';
import type { InvoiceFormState } from './invoiceFormSchema';

interface WorkSelectionOptions {
  projectId: string;
  draftId?: string;
  isSelectedByDefault: boolean;
}

export interface WorkSelection {
  query: QueryState<UnbilledWork>;
  selectedIds: ReadonlySet<string>;
  selectedItems: BillableItems;
  setSelected: (itemIds: string[], isSelected: boolean) => void;
}

/** The unbilled work through the form's date, and the part of it that goes on the invoice. */
export function useWorkSelection(
  { control, setValue }: InvoiceFormState,
  { projectId, draftId, isSelectedByDefault }: WorkSelectionOptions,
): WorkSelection {
  const [type, throughDate, selection] = useWatch({ control, name: ['type', 'throughDate', 'selection'] });
  const query = useApiQuery(`/projects/${projectId}/unbilled-work`, unbilledWorkSchema, {
    params: { throughDate, excludedInvoiceId: draftId },
    enabled: type === 'tm' && Boolean(throughDate),
  });
  const items = query.data ?? { entries: [], receipts: [] };
  const selectedIds = new Set(listItemIds(items).filter((id) => selection[id] ?? isSelectedByDefault));

  function setSelected(itemIds: string[], isSelected: boolean): void {
    const changes = Object.fromEntries(itemIds.map((id) => [id, isSelected]));
    setValue('selection', { ...selection, ...changes }, { shouldDirty: true });
  }

  return { query, selectedIds, selectedItems: selectItems(items, selectedIds), setSelected };
}
