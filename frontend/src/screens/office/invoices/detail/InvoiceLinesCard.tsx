import { formatDuration, formatMoney } from '@finish-tally/core/formatting';
import type { Invoice, InvoiceLine } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { AppText } from '../../../../components/basics/AppText';
import { Card } from '../../../../components/layouts/Card';
import { Column } from '../../../../components/layouts/Stack';
import { DetailRow } from '../../../../components/lists/DetailRow';
import { InvoiceTotals } from '../InvoiceTotals';

function LineRow({ description, durationMs, billRateCents, amountCents }: InvoiceLine): ReactElement {
  return (
    <Column gap={0}>
      <DetailRow label={description} value={formatMoney(amountCents)} />
      {durationMs !== undefined && billRateCents !== undefined && (
        <AppText variant="secondary">{`${formatDuration(durationMs)} × ${formatMoney(billRateCents)}`}</AppText>
      )}
    </Column>
  );
}

export function InvoiceLinesCard({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <Card>
      {invoice.lines.map((line, index) => (
        <LineRow key={index} {...line} />
      ))}
      {invoice.lines.length > 0 && <Divider bold />}
      <InvoiceTotals amounts={invoice} />
    </Card>
  );
}
