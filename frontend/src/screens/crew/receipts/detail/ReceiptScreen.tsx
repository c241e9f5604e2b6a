import { formatMoney } from '@finish-tally/core/formatting';
import { receiptFieldsSchema, receiptSchema, type Receipt } from '@finish-tally/core/schemas/receipt';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/basics/AppText';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { Card } from '../../../../components/layouts/Card';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { Screen } from '../../../../components/layouts/Screen';
import { ScrollContent } from '../../../../components/layouts/ScrollContent';
import { Column } from '../../../../components/layouts/Stack';
import { DetailRow } from '../../../../components/lists/DetailRow';
import { LoadingScreen } from '../../../../components/states/LoadingScreen';
import { StaleDataNotice } from '../../../../components/states/StaleDataNotice';
import { useSession } from '../../../../contexts/SessionContext';
import { useApiQuery, type QueryState } from '../../../../hooks/useApiQuery';
import { useRouteParams } from '../../../../hooks/useAppNavigation';
import { useFormat } from '../../../../hooks/useFormat';
import { useEditForm } from '../../../../hooks/useSchemaForm';
import { getTypedDetails } from '../../../../services/receipts/getTypedDetails';
import { ReadingStatus } from '../form/ReadingStatus';
import { ReceiptFieldsCard } from '../form/ReceiptFieldsCard';
import { StatusLine } from '../form/StatusLine';
import { useDeleteCommand } from '../form/useDeleteCommand';
import { ReceiptPhoto } from '../photo/ReceiptPhoto';
import { usePhotoSource } from '../photo/usePhotoSource';
import { ReceiptNotices } from './ReceiptNotices';

interface ReceiptProps {
  receipt: Receipt;
  query: QueryState<Receipt>;
}

function ReceiptLayout({ receipt, query, children }: ReceiptProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const source = usePhotoSource(receipt.imageKey);
  return (
    <>
      <StaleDataNotice query={query} />
      <AppText variant="secondary">
        {t('receiptDetail.addedBy', { name: receipt.userName, time: format.dateTime(receipt.createdAt) })}
      </AppText>
      <ResponsiveColumns>
        {source && <ReceiptPhoto source={source} receipt={receipt} />}
        <Column>
          <ReceiptNotices receipt={receipt} />
          {children}
        </Column>
      </ResponsiveColumns>
    </>
  );
}

function EditableReceipt({ receipt, query }: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const path = `/receipts/${receipt.id}`;
  const { projectId, amountCents, vendor, purchaseDate, note, isReimbursable } = receipt;
  const storedValues = { projectId: projectId ?? '', amountCents, vendor, purchaseDate, note, isReimbursable };
  const form = useEditForm(receiptFieldsSchema, storedValues);
  const deleteCommand = useDeleteCommand(form, () => api.delete(path));

  return (
    <FormScreen
      title={t('receipts.receipt')}
      isNarrow={!receipt.imageKey}
      menuItems={[deleteCommand]}
      form={form}
      submitLabel={t(receipt.needsReview ? 'receiptDetail.confirm' : 'common.save')}
      successMessage={t('receiptForm.wasSaved')}
      onSubmit={(values) => api.patch(path, receiptSchema, getTypedDetails(values, storedValues))}
    >
      <ReceiptLayout receipt={receipt} query={query}>
        <ReceiptFieldsCard
          form={form}
          receipt={receipt}
          amountStatus={<ReadingStatus form={form} receipt={receipt} />}
        />
      </ReceiptLayout>
    </FormScreen>
  );
}

function LockedReceipt({ receipt, query }: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { amountCents, vendor, projectName, purchaseDate, note } = receipt;
  return (
    <Screen title={t('receipts.receipt')} isNarrow={!receipt.imageKey}>
      <ScrollContent>
        <ReceiptLayout receipt={receipt} query={query}>
          <Card>
            <DetailRow
              isTotal
              label={t('common.amount')}
              value={amountCents === null ? '—' : formatMoney(amountCents)}
            />
            <DetailRow label={t('receipts.store')} value={vendor ?? '—'} />
            <DetailRow label={t('common.project')} value={projectName ?? '—'} />
            <DetailRow label={t('common.date')} value={format.date(purchaseDate, 'withYear')} />
            {note ? <AppText>{note}</AppText> : null}
          </Card>
          <StatusLine icon="lock-outline" text={t('errors.receipt_locked')} />
        </ReceiptLayout>
      </ScrollContent>
    </Screen>
  );
}

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOffice } = useSession();
  const query = useApiQuery(`/receipts/${useRouteParams<'Receipt'>().receiptId}`, receiptSchema);
  const receipt = query.data;

  if (!receipt) return <LoadingScreen title={t('receipts.receipt')} query={query} />;
  if (receipt.isLocked && !isOffice) return <LockedReceipt receipt={receipt} query={query} />;
  return <EditableReceipt key={receipt.id} receipt={receipt} query={query} />;
}
