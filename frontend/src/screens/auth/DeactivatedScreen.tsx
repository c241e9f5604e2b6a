import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { useSession } from '../../contexts/SessionContext';
import { usePendingCount } from '../../hooks/usePendingCount';
import { useSignOut } from '../../hooks/useSignOut';
import { AuthLayout } from './AuthLayout';

export function DeactivatedScreen(): ReactElement {
  const { t } = useTranslation();
  const { company } = useSession();
  const count = usePendingCount();
  const signOut = useSignOut();
  return (
    <AuthLayout>
      <EmptyState
        icon="account-off-outline"
        title={t('auth.deactivatedTitle')}
        message={t('auth.deactivatedMessage', { company: company.name })}
        action={{ label: t('auth.signOut'), onPress: signOut.run }}
      />
      {count > 0 && (
        <Notice tone="warning" icon="cloud-upload-outline" message={t('auth.deactivatedPending', { count })} />
      )}
    </AuthLayout>
  );
}
