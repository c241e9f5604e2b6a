import { payApplicationSchema, type PayApplication } from '@finish-tally/core/schemas/payApplication';
import type { Command } from '@finish-tally/frontend/src/components/basics/Button';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useAction } from '@finish-tally/frontend/src/hooks/useAction';
import { useOpenPath } from '@finish-tally/frontend/src/hooks/useAppNavigation';
import { useFileAction } from '@finish-tally/frontend/src/hooks/useFileAction';
import { useTranslation } from 'react-i18next';
import { usePayApplicationNavigation } from './payApplicationNavigation';

interface ApplicationCommands {
  action?: Command;
  buttons: Command[];
  menuItems: Command[];
}

function useDownloadCommands(path: string): Command[] {
  const { t } = useTranslation();
  const pdf = useFileAction(`${path}/pdf`);
  const workbook = useFileAction(`${path}/xlsx`);
  return [
    { label: t('payApplications.pdf'), icon: 'tray-arrow-down', isLoading: pdf.isPending, onPress: pdf.run },
    {
      label: t('payApplications.excel'),
      icon: 'tray-arrow-down',
      isLoading: workbook.isPending,
      onPress: workbook.run,
    },
  ];
}

export function useApplicationCommands(application: PayApplication): ApplicationCommands {
  const { id, projectId, status, isLatest, invoiceId, invoiceNumber } = application;
  const { t } = useTranslation();
  const { api, isReadOnly: disabled } = useSession();
  const navigation = usePayApplicationNavigation();
  const openPath = useOpenPath();
  const path = `/pay-applications/${id}`;
  const downloads = useDownloadCommands(path);
  const deleteDraft = useAction(() => api.delete(path), {
    confirmation: {
      title: t('billing.deleteDraftTitle'),
      message: t('payApplications.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('billing.draftWasDeleted'),
    onSuccess: () => navigation.goBack(),
  });
  const voidApplication = useAction(() => api.post(`${path}/void`, payApplicationSchema), {
    confirmation: {
      title: t('payApplications.voidTitle'),
      message: t('payApplications.voidMessage'),
      confirmLabel: t('payApplications.voidApplication'),
      isDestructive: true,
    },
    successMessage: t('payApplications.wasVoided'),
  });

  if (status === 'draft') {
    const openIssueForm = (): void => navigation.navigate('IssuePayApplication', { applicationId: id });
    const editDraft = (): void => navigation.navigate('NextPayApplication', { projectId });
    return {
      action: { label: t('payApplications.issue'), icon: 'check', onPress: openIssueForm },
      buttons: [...downloads, { label: t('common.edit'), icon: 'pencil-outline', disabled, onPress: editDraft }],
      menuItems: [{ label: t('billing.deleteDraft'), icon: 'trash-can-outline', disabled, onPress: deleteDraft.run }],
    };
  }
  if (status === 'void') {
    const redoApplication = (): void => navigation.navigate('NextPayApplication', { projectId, voidedId: id });
    const action: Command = { label: t('payApplications.redo'), icon: 'redo', onPress: redoApplication };
    return { action: isLatest ? action : undefined, buttons: downloads, menuItems: [] };
  }
  const openInvoice = (): void => openPath(`/invoices/${invoiceId}`);
  return {
    action: {
      label: t('invoices.numbered', { number: invoiceNumber }),
      icon: 'file-document-outline',
      disabled: false,
      onPress: openInvoice,
    },
    buttons: downloads,
    menuItems: isLatest
      ? [{ label: t('payApplications.voidApplication'), icon: 'cancel', disabled, onPress: voidApplication.run }]
      : [],
  };
}
