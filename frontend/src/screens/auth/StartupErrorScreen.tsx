import type { ReactElement } from 'react';
import { ErrorState } from '../../components/states/ErrorState';
import { useServices } from '../../contexts/AppContext';
import { AuthLayout } from './AuthLayout';

export function StartupErrorScreen({ error }: { error: unknown }): ReactElement {
  const { auth } = useServices();
  return (
    <AuthLayout>
      <ErrorState error={error} onRetry={() => auth.restoreSession()} />
    </AuthLayout>
  );
}
