import type { DateRange } from '@finish-tally/core/calendar';
import { formatMoney, formatNumber } from '@finish-tally/core/formatting';
import { quickBooksPreviewSchema } from '@finish-tally/core/schemas/export';
import { DetailRow } from '@finish-tally/frontend/src/components/lists/DetailRow';
import { Notice } from '@finish-tally/frontend/src/components/states/Notice';
import { QueryPlaceholder } from '@finish-tally/frontend/src/components/states/QueryContent';
import { useApiQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPath } from '../../routes/buildPath';
import { DownloadButton } from './DownloadButton';

export function QuickBooksPreview({ period }: { period: DateRange }): ReactElement {
  const { t } = useTranslation();
  const params = { ...period };
  const query = useApiQuery('/exports/quickbooks/preview', quickBooksPreviewSchema, { params });
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { invoiceCount, totalCents, creditNumbers } = query.data;
  return (
    <>
      <DetailRow label={t('sections.invoices')} value={formatNumber(invoiceCount)} />
      <DetailRow label={t('common.total')} value={formatMoney(totalCents)} />
      {creditNumbers.map((number) => (
        <Notice key={number} tone="warning" message={t('quickBooks.credit', { number })} />
      ))}
      <DownloadButton path={buildPath('/exports/quickbooks', params)} disabled={invoiceCount === 0} />
    </>
  );
}
