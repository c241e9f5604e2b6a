import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../../../components/basics/ActionTile';
import { Button, type Command } from '../../../../components/basics/Button';
import { Row } from '../../../../components/layouts/Stack';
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

  const emailCommand = {
    icon: 'email-outline',
    label: t(invoice.mailDeliveries.length > 0 ? 'invoices.resend' : 'invoices.sendEmail'),
    disabled: isReadOnly,
    onPress: () => setIsEmailing(true),
  } satisfies Command;
  return (
    <>
      {isDraft && <Button {...emailCommand} />}
      <Row align="stretch">
        {isDraft ? (
          <ActionTile
            icon="eye-outline"
            label={t('invoices.preview')}
            isLoading={previewPdf.isPending}
            onPress={previewPdf.run}
          />
        ) : (
          <ActionTile {...emailCommand} />
        )}
        <ActionTile
          icon="file-pdf-box"
          label={t(useIsDesktop() ? 'invoices.downloadPdf' : 'invoices.sharePdf')}
          disabled={isDraft && isReadOnly}
          isLoading={sendAndShare.isPending || sharePdf.isPending}
          onPress={isDraft ? sendAndShare.run : sharePdf.run}
        />
      </Row>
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
