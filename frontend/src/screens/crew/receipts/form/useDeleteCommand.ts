import { useTranslation } from 'react-i18next';
import type { Command } from '../../../../components/basics/Button';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useDiscardForm } from '../../../../hooks/useDiscardForm';
import type { ReceiptForm } from './ReceiptFieldsCard';

/** The menu item that asks, deletes the receipt and leaves its form. */
export function useDeleteCommand(form: ReceiptForm, deleteReceipt: () => Promise<void>): Command {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const deletion = useAction(deleteReceipt, {
    confirmation: {
      title: t('receiptForm.deleteTitle'),
      message: t('receiptForm.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('receiptForm.wasDeleted'),
    onSuccess: useDiscardForm(form),
  });

  return { label: t('receiptForm.delete'), icon: 'trash-can-outline', disabled: isReadOnly, onPress: deletion.run };
}
