import { buildTimeAndMaterialsLines, selectItems, sumLines } from '@finish-tally/core/billing/invoiceLines';
import { formatDuration, formatMoney, formatNumber } from '@finish-tally/core/formatting';
import type { BillableItems, UnbilledEntry, UnbilledReceipt } from '@finish-tally/core/schemas/projectBilling';
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { ChecklistGroup, type ChecklistItem } from './ChecklistGroup';
import type { WorkSelection } from './useWorkSelection';

interface WorkChecklistProps {
  items: BillableItems;
  markupPct: number;
  work: WorkSelection;
}

/** One group for each worker, and one for the receipts. */
export function WorkChecklist({ items: { entries, receipts }, markupPct, work }: WorkChecklistProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const priceSelection = (group: BillableItems): number =>
    sumLines(buildTimeAndMaterialsLines(selectItems(group, work.selectedIds), markupPct, 'en'));
  const toEntryItem = ({ id, date, durationMs, billRateCents }: UnbilledEntry): ChecklistItem => ({
    id,
    label: format.date(date),
    description:
      billRateCents === null
        ? t('invoiceForm.billRateNeeded')
        : t('invoiceForm.hourlyRate', { amount: formatMoney(billRateCents) }),
    value: formatDuration(durationMs),
  });
  const toReceiptItem = ({ id, vendor, date, amountCents }: UnbilledReceipt): ChecklistItem => ({
    id,
    label: vendor ?? t('invoiceForm.materials'),
    description: format.date(date),
    value: formatMoney(amountCents),
  });

  return (
    <>
      {uniqBy(entries, (entry) => entry.userId).map(({ userId, userName }) => {
        const workerEntries = entries.filter((entry) => entry.userId === userId);
        const isRateMissing = workerEntries.some(
          ({ id, billRateCents }) => billRateCents === null && work.selectedIds.has(id),
        );
        const amountCents = isRateMissing ? null : priceSelection({ entries: workerEntries, receipts: [] });
        return (
          <ChecklistGroup
            key={userId}
            title={userName}
            items={workerEntries.map(toEntryItem)}
            amountCents={amountCents}
            work={work}
          />
        );
      })}
      {receipts.length > 0 && (
        <ChecklistGroup
          title={t('invoiceForm.materials') + (markupPct > 0 ? ` + ${formatNumber(markupPct)}%` : '')}
          items={receipts.map(toReceiptItem)}
          amountCents={priceSelection({ entries: [], receipts })}
          work={work}
        />
      )}
    </>
  );
}
