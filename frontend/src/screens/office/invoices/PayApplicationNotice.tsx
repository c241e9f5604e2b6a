import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';
import { useServices } from '../../../contexts/AppContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useOpenPath } from '../../../hooks/useAppNavigation';
import { useHasPayApplicationScreens } from './useHasPayApplicationScreens';

/** Says where billing continues once a project has a pay application. */
export function PayApplicationNotice({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { publicUrl } = useSession();
  const openPath = useOpenPath();
  const hasScreens = useHasPayApplicationScreens();
  const path = `/pay-applications/next/${projectId}`;
  const url = new URL(`/app${path}`, publicUrl);
  const shareLink = useAction(() => sharing.shareLink({ message: t('billing.nextApplication'), url: url.href }));

  const action = hasScreens
    ? { label: t('billing.nextApplication'), onPress: () => openPath(path) }
    : { label: t('billing.shareDashboardLink'), isLoading: shareLink.isPending, onPress: shareLink.run };
  return (
    <Notice
      tone="info"
      icon="file-table-outline"
      title={t('billing.byApplications')}
      message={hasScreens ? t('billing.continueHere') : t('billing.continueOnWeb', { website: url.host })}
      actions={[action]}
    />
  );
}
