import type { PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { TableHeader } from '../../../components/lists/Table';
import { EmptyState } from '../../../components/states/EmptyState';
import { PreviewRow } from './PreviewRow';
import { getPreviewStatus, PREVIEW_STATUSES } from './previewStatus';
import { usePreviewColumns } from './usePreviewColumns';

const MIN_TABLE_WINDOW_WIDTH = 1024;

export function PayRunList({ previews }: { previews: PayStatementPreview[] }): ReactElement {
  const { t } = useTranslation();
  const tableColumns = usePreviewColumns();
  const fitsTable = useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH;
  if (previews.length === 0) {
    return (
      <EmptyState icon="calendar-blank-outline" title={t('payRun.emptyTitle')} message={t('payRun.emptyMessage')} />
    );
  }

  const sections = PREVIEW_STATUSES.map((status) => {
    const sectionPreviews = previews.filter((preview) => getPreviewStatus(preview) === status);
    if (sectionPreviews.length === 0) return null;
    const columns = fitsTable && status !== 'issued' ? tableColumns : undefined;
    return (
      <Section key={status} title={t(`payRun.${status}`)}>
        <RowCard>
          {sectionPreviews.map((preview, index) => (
            <Fragment key={preview.userId}>
              {columns && index === 0 && <TableHeader columns={columns} />}
              <PreviewRow preview={preview} columns={columns} />
            </Fragment>
          ))}
        </RowCard>
      </Section>
    );
  });
  return <>{sections}</>;
}
