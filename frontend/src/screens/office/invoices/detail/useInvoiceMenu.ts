import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../../components/basics/Button';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useFileAction } from '../../../../hooks/useFileAction';

export function useInvoiceMenu({ id, status, type }: Invoice): Command[] {
  const { t } = useTranslation();
  const { api, isReadOnly: disabled } = useSession();
  const navigation = useAppNavigation();
  const printPdf = useFileAction(`/invoices/${id}/pdf`, 'printPdf');
  const deleteDraft = useAction(() => api.delete(`/invoices/${id}`), {
    confirmation: {
      title: t('billing.deleteDraftTitle'),
      message: t('invoices.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('billing.draftWasDeleted'),
    onSuccess: () => navigation.goBack(),
  });
  const voidInvoice = useAction(() => api.post(`/invoices/${id}/void`, invoiceSchema), {
    confirmation: {
      title: t('invoices.voidTitle'),
      message: t('invoices.voidMessage'),
      confirmLabel: t('invoices.voidInvoice'),
      isDestructive: true,
    },
    successMessage: t('invoices.wasVoided'),
  });

  if (status === 'draft') {
    const editDraft = (): void => navigation.navigate('EditInvoice', { invoiceId: id });
    return [
      { label: t('common.edit'), icon: 'pencil-outline', disabled, onPress: editDraft },
      { label: t('billing.deleteDraft'), icon: 'trash-can-outline', disabled, onPress: deleteDraft.run },
    ];
  }
  const printItem: Command = { label: t('billing.print'), icon: 'printer-outline', onPress: printPdf.run };
  if (status === 'void' || type === 'pay_application') return [printItem];
  return [printItem, { label: t('invoices.voidInvoice'), icon: 'cancel', disabled, onPress: voidInvoice.run }];
}
