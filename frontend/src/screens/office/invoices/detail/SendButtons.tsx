import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/basics/Button';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { EmailSheet } from '../../../../components/modals/EmailSheet';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useFileAction } from '../../../../hooks/useFileAction';
import { useIsDesktop } from '../../../../hooks/useIsDesktop';

export function SendButtons({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const [isEmailing, setIsEmailing] = useState(false);
  const isDraft = invoice.status === 'draft';
  const path = `/invoices/${invoice.id}`;

  const sendInvoice = (email?: string): Promise<Invoice> => api.post(`${path}/send`, invoiceSchema, { email });
  const previewPdf = useFileAction(`${path}/pdf`, 'printPdf');
  const sharePdf = useFileAction(`${path}/pdf`);
  const sendAndShare = useAction(() => sendInvoice(), {
    confirmation: {
      title: t('invoices.markSentTitle'),
      message: t('invoices.markSentMessage'),
      confirmLabel: t('invoices.markSent'),
    },
    onSuccess: () => sharePdf.run(),
  });

  const emailButton = (
    <Button
      variant={isDraft ? 'primary' : 'outlined'}
      icon="email-outline"
      label={t(invoice.mailDeliveries.length > 0 ? 'invoices.resend' : 'invoices.sendEmail')}
      disabled={isReadOnly}
      onPress={() => setIsEmailing(true)}
    />
  );
  return (
    <>
      {isDraft && emailButton}
      <ResponsiveColumns minColumnWidth={150}>
        {isDraft ? (
          <Button
            variant="outlined"
            icon="eye-outline"
            label={t('invoices.preview')}
            isLoading={previewPdf.isPending}
            onPress={previewPdf.run}
          />
        ) : (
          emailButton
        )}
        <Button
          variant="outlined"
          icon="file-pdf-box"
          label={t(useIsDesktop() ? 'invoices.downloadPdf' : 'invoices.sharePdf')}
          disabled={isDraft && isReadOnly}
          isLoading={sendAndShare.isPending || sharePdf.isPending}
          onPress={isDraft ? sendAndShare.run : sharePdf.run}
        />
      </ResponsiveColumns>
      {isEmailing && (
        <EmailSheet
          title={t('invoices.emailTitle', { number: invoice.number })}
          defaultEmail={invoice.mailDeliveries[0]?.recipient ?? invoice.clientEmail}
          onSend={sendInvoice}
          onClose={() => setIsEmailing(false)}
        />
      )}
    </>
  );
}
