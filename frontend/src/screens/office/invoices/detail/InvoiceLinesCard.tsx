import { formatDuration, formatMoney } from '@finish-tally/core/formatting';
import type { Invoice, InvoiceLine } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { RowCard } from '../../../../components/layouts/Card';
import { InvoiceTotals } from '../../../../components/lists/InvoiceTotals';
import { ListRow } from '../../../../components/lists/ListRow';

function LineRow({ description, durationMs, billRateCents, amountCents }: InvoiceLine): ReactElement {
  const isLabor = durationMs !== undefined && billRateCents !== undefined;
  return (
    <ListRow
      title={description}
      subtitle={isLabor ? `${formatDuration(durationMs)} × ${formatMoney(billRateCents)}` : null}
      value={formatMoney(amountCents)}
    />
  );
}

export function InvoiceLinesCard({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <RowCard footer={<InvoiceTotals amounts={invoice} />}>
      {invoice.lines.map((line, index) => (
        <LineRow key={index} {...line} />
      ))}
    </RowCard>
  );
}
