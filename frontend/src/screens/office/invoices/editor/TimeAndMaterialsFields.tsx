import { listItemIds } from '@finish-tally/core/billing/invoiceLines';
import { findEffectiveRate } from '@finish-tally/core/pricing/workSegments';
import type { Project } from '@finish-tally/core/schemas/project';
import type { UnbilledEntry, UnbilledWork } from '@finish-tally/core/schemas/projectBilling';
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { Card } from '../../../../components/layouts/Card';
import { EmptyState } from '../../../../components/states/EmptyState';
import { Notice } from '../../../../components/states/Notice';
import { QueryPlaceholder } from '../../../../components/states/QueryContent';
import { useOpenPath } from '../../../../hooks/useAppNavigation';
import { useFormat } from '../../../../hooks/useFormat';
import { usePayRateHistory } from '../../crew/useUser';
import type { InvoiceFormState } from './invoiceFormSchema';
import type { WorkSelection } from './useWorkSelection';
import { WorkChecklist } from './WorkChecklist';

const SKIPPED_ITEM_COUNTS = ['openEntryCount', 'unconfirmedEntryCount', 'blankReceiptCount'] as const;

function SkippedItemsNotice({ unbilledWork }: { unbilledWork: UnbilledWork }): ReactElement | null {
  const { t } = useTranslation();
  const parts = SKIPPED_ITEM_COUNTS.filter((name) => unbilledWork[name] > 0).map((name) =>
    t(`invoiceForm.skipped.${name}`, { count: unbilledWork[name] }),
  );
  return parts.length > 0 ? (
    <Notice tone="warning" title={t('invoiceForm.skipped.title')} message={`${parts.join(', ')}.`} />
  ) : null;
}

function MissingRateNotice({ entry }: { entry: UnbilledEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openPath = useOpenPath();
  const history = usePayRateHistory(entry.userId).data;
  const rate = history && findEffectiveRate(history.items, entry.date);
  const ratePath = rate ? `/crew/${entry.userId}/rate/${rate.id}` : `/crew/${entry.userId}/rate`;
  return (
    <Notice
      tone="warning"
      message={t('invoiceForm.rateMissing', { name: entry.userName, date: format.date(entry.date) })}
      actions={[{ label: t('invoiceForm.addBillRate'), disabled: !history, onPress: () => openPath(ratePath) }]}
    />
  );
}

interface TimeAndMaterialsFieldsProps {
  form: InvoiceFormState;
  project: Project;
  work: WorkSelection;
}

export function TimeAndMaterialsFields({ form, project, work }: TimeAndMaterialsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const unbilledWork = work.query.data;
  const unpricedEntries = work.selectedItems.entries.filter((entry) => entry.billRateCents === null);
  const openChangeOrderForm = (): void => openPath(`/change-orders/new?projectId=${project.id}`);

  return (
    <>
      {project.contractValueCents > 0 && (
        <Notice
          tone="info"
          message={t('invoiceForm.contractCoversWork')}
          actions={[{ label: t('invoiceForm.writeChangeOrder'), onPress: openChangeOrderForm }]}
        />
      )}
      <Card>
        <DateTimeField control={form.control} name="throughDate" mode="date" label={t('invoiceForm.throughDate')} />
      </Card>
      {uniqBy(unpricedEntries, (entry) => entry.userId).map((entry) => (
        <MissingRateNotice key={entry.userId} entry={entry} />
      ))}
      {unbilledWork ? (
        <>
          <SkippedItemsNotice unbilledWork={unbilledWork} />
          <WorkChecklist items={unbilledWork} markupPct={project.markupPct} work={work} />
          {listItemIds(unbilledWork).length === 0 && (
            <Card>
              <EmptyState icon="check" title={t('invoiceForm.noWorkTitle')} message={t('invoiceForm.noWorkMessage')} />
            </Card>
          )}
        </>
      ) : (
        <QueryPlaceholder query={work.query} />
      )}
    </>
  );
}
