import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/basics/IconTile';
import { RowCard } from '../../../../components/layouts/Card';
import { ListRow } from '../../../../components/lists/ListRow';
import { Notice } from '../../../../components/states/Notice';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useOpenPath } from '../../../../hooks/useAppNavigation';
import { useFormat } from '../../../../hooks/useFormat';

export function ReviewNotice({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly: disabled } = useSession();
  const format = useFormat();
  const openPath = useOpenPath();
  const path = `/invoices/${invoice.id}`;
  const markReviewed = useAction(() => api.post(`${path}/review`, invoiceSchema));

  const isDraft = invoice.status === 'draft';
  const keepAction = {
    label: t('invoices.keepAsIs'),
    disabled,
    isLoading: markReviewed.isPending,
    onPress: markReviewed.run,
  };
  const updateAction = { label: t('invoices.updateDraft'), disabled, onPress: () => openPath(`${path}/edit`) };
  const changedItems = invoice.billedItems.filter((item) => item.isChanged);
  return (
    <>
      <Notice
        tone="warning"
        title={t('invoices.itemsChanged')}
        message={t(isDraft ? 'invoices.reviewDraft' : 'invoices.reviewSent')}
        actions={isDraft ? [updateAction, keepAction] : [keepAction]}
      />
      <RowCard>
        {changedItems.map(({ id, isReceipt, name, date, isDeleted }) => (
          <ListRow
            key={id}
            leading={<IconTile tone="warning" icon={isReceipt ? 'receipt-text-outline' : 'clock-edit-outline'} />}
            title={name ?? t('invoiceForm.materials')}
            subtitle={`${format.date(date)} · ${t(isDeleted ? 'flags.removed' : 'flags.edited')}`}
            onPress={isDeleted ? undefined : () => openPath(`/${isReceipt ? 'receipts' : 'time-entries'}/${id}`)}
          />
        ))}
      </RowCard>
    </>
  );
}
