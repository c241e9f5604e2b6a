import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={t('states.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void onRetry() }}
    />
  );
}
