import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ApiError } from '../../services/api/ApiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** A truncated link has a malformed id, which the server reports as `invalid_input`. */
const NOT_FOUND_CODES = ['not_found', 'invalid_input'];

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error instanceof ApiError && NOT_FOUND_CODES.includes(error.code)) {
    return <EmptyState icon="magnify" title={t('states.loadFailed')} message={t('errors.not_found')} />;
  }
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
