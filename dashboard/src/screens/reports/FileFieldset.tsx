import type { DateRange } from '@finish-tally/core/calendar';
import { formatNumber } from '@finish-tally/core/formatting';
import {
  EXPORT_FORMATS,
  MAX_EXPORT_ROW_COUNTS,
  MAX_QUICKBOOKS_INVOICE_COUNT,
  MAX_QUICKBOOKS_ROW_COUNT,
  REPORT_NAMES,
  type ExportFormat,
} from '@finish-tally/core/schemas/export';
import type { TimesheetFilter } from '@finish-tally/core/schemas/timesheet';
import { Fieldset } from '@finish-tally/frontend/src/components/forms/Fieldset';
import { ChoiceChips } from '@finish-tally/frontend/src/components/lists/ChoiceChips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPath } from '../../routes/buildPath';
import { DownloadButton } from './DownloadButton';
import { GustoPreview } from './GustoPreview';
import { QuickBooksPreview } from './QuickBooksPreview';

export const EXPORT_NAMES = [...REPORT_NAMES, 'gusto', 'quickbooks'] as const;

interface FileFieldsetProps {
  report: (typeof EXPORT_NAMES)[number];
  period: DateRange;
  filter: TimesheetFilter;
  format: ExportFormat;
  onChangeFormat: (format: ExportFormat) => void;
}

/** The last step: the format of a report, or the check of a vendor's file, and the download. */
export function FileFieldset({ report, period, filter, format, onChangeFormat }: FileFieldsetProps): ReactElement {
  const { t } = useTranslation();

  if (report === 'gusto') {
    return (
      <Fieldset stepNumber={3} title={t('reports.checkFile')} description={t('gusto.description')}>
        <GustoPreview period={period} />
      </Fieldset>
    );
  }

  if (report === 'quickbooks') {
    const limits = { invoiceLimit: MAX_QUICKBOOKS_INVOICE_COUNT, rowLimit: formatNumber(MAX_QUICKBOOKS_ROW_COUNT) };
    return (
      <Fieldset stepNumber={3} title={t('reports.checkFile')} description={t('quickBooks.description', limits)}>
        <QuickBooksPreview period={period} />
      </Fieldset>
    );
  }

  const limit = formatNumber(MAX_EXPORT_ROW_COUNTS[format]);
  return (
    <Fieldset stepNumber={3} title={t('reports.chooseFormat')} description={t('reports.rowLimit', { limit })}>
      <ChoiceChips
        label={t('reports.chooseFormat')}
        options={EXPORT_FORMATS.map((value) => ({ value, label: t(`reports.formats.${value}`) }))}
        value={format}
        onChange={onChangeFormat}
      />
      <DownloadButton path={buildPath(`/exports/${report}`, { ...period, ...filter, format })} />
    </Fieldset>
  );
}
