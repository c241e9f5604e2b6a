import { signableSchema } from '@finish-tally/core/schemas/signature';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFileAction } from '../../hooks/useFileAction';
import type { Command } from '../basics/Button';
import { isAwaitingSignature, type SignableDocument } from './SignableDocument';

export function useDocumentMenu(document: SignableDocument): Command[] {
  const { t } = useTranslation();
  const { api, isReadOnly: disabled } = useSession();
  const navigation = useAppNavigation();
  const { path, status } = document;
  const sharePdf = useFileAction(`${path}/pdf`);
  const printPdf = useFileAction(`${path}/pdf`, 'printPdf');
  const withdrawDocument = useAction(() => api.post(`${path}/withdraw`, signableSchema), {
    confirmation: {
      title: t('signing.withdrawTitle'),
      message: t('signing.withdrawMessage'),
      confirmLabel: t('signing.withdraw'),
      isDestructive: true,
    },
    successMessage: t('signing.status.withdrawn'),
  });
  const deleteDraft = useAction(() => api.delete(path), {
    confirmation: {
      title: t('signing.deleteTitle'),
      message: t('signing.deleteMessage'),
      confirmLabel: t('signing.deleteDraft'),
      isDestructive: true,
    },
    successMessage: t('signing.wasDeleted'),
    onSuccess: () => navigation.goBack(),
  });

  const items: Command[] = [
    { label: t('signing.downloadPdf'), icon: 'tray-arrow-down', onPress: sharePdf.run },
    { label: t('signing.print'), icon: 'printer-outline', onPress: printPdf.run },
  ];
  if (status === 'draft') {
    items.push({ label: t('signing.deleteDraft'), icon: 'trash-can-outline', disabled, onPress: deleteDraft.run });
  }
  if (isAwaitingSignature(document) || status === 'expired') {
    items.push({ label: t('signing.withdraw'), icon: 'undo', disabled, onPress: withdrawDocument.run });
  }
  return items;
}
