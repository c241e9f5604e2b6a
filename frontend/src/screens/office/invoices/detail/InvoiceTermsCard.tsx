import type { Invoice } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/basics/IconTile';
import { RowCard } from '../../../../components/layouts/Card';
import { ListRow } from '../../../../components/lists/ListRow';
import { useOpenPath } from '../../../../hooks/useAppNavigation';
import { useFileAction } from '../../../../hooks/useFileAction';
import { useFormat } from '../../../../hooks/useFormat';
import { useHasPayApplicationScreens } from '../useHasPayApplicationScreens';

/** Opens the application's screen where there is one, and otherwise its PDF. */
function PayApplicationRow({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const path = `/pay-applications/${applicationId}`;
  const openPdf = useFileAction(`${path}/pdf`);
  return (
    <ListRow
      leading={<IconTile icon="file-table-outline" />}
      title={t('invoices.type.pay_application')}
      subtitle={t('invoices.applicationIsAttached')}
      onPress={useHasPayApplicationScreens() ? () => openPath(path) : openPdf.run}
    />
  );
}

export function InvoiceTermsCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openPath = useOpenPath();
  const { payApplicationId, note, paymentInstructions } = invoice;
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="format-paint" />}
        title={invoice.projectName}
        subtitle={invoice.clientName ?? t('invoices.noClient')}
        onPress={() => openPath(`/projects/${invoice.projectId}?tab=invoices`)}
      />
      {payApplicationId !== null && <PayApplicationRow applicationId={payApplicationId} />}
      <ListRow
        leading={<IconTile icon="calendar-blank-outline" />}
        title={t('invoices.dueOn', { date: format.date(invoice.dueDate, 'withYear') })}
        subtitle={t('invoices.datedOn', { date: format.date(invoice.issueDate, 'withYear') })}
      />
      {note !== null && (
        <ListRow leading={<IconTile icon="note-text-outline" />} title={t('common.note')} subtitle={note} />
      )}
      {paymentInstructions !== null && (
        <ListRow
          leading={<IconTile icon="bank-outline" />}
          title={t('invoices.howToPay')}
          subtitle={paymentInstructions}
        />
      )}
    </RowCard>
  );
}
