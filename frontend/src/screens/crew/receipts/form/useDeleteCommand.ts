import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../../components/basics/Button';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import type { ReceiptForm } from './ReceiptFieldsCard';

/** The menu item that asks, deletes the receipt and leaves its form. */
export function useDeleteCommand(form: ReceiptForm, deleteReceipt: () => Promise<void>): Command {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const [isDeleted, setIsDeleted] = useState(false);

  const deletion = useAction(deleteReceipt, {
    confirmation: {
      title: t('receiptForm.deleteTitle'),
      message: t('receiptForm.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('receiptForm.wasDeleted'),
    onSuccess() {
      form.reset(undefined, { keepDirty: false, keepDirtyValues: false });
      setIsDeleted(true);
    },
  });
  // Leaving happens after the render in which the reset lifts the form's discard guard.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return { label: t('receiptForm.delete'), icon: 'trash-can-outline', disabled: isReadOnly, onPress: deletion.run };
}
