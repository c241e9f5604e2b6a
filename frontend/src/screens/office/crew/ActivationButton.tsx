import { userSchema, type User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { ButtonGroup } from '../../../components/layouts/ButtonGroup';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';

/** Deactivates an active user, and reactivates any other. */
export function ActivationButton({ user: { id, name, active } }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const deactivation = useAction(() => api.delete(`/users/${id}`), {
    confirmation: {
      title: t('crew.deactivateTitle', { name }),
      message: t('crew.deactivateMessage'),
      confirmLabel: t('crew.deactivate'),
      isDestructive: true,
    },
    successMessage: t('crew.wasDeactivated', { name }),
  });
  const reactivation = useAction(() => api.post(`/users/${id}/reactivate`, userSchema), {
    successMessage: t('crew.wasReactivated', { name }),
  });

  const action = active ? deactivation : reactivation;
  return (
    <ButtonGroup>
      <Button
        variant={active ? 'destructive' : 'tonal'}
        icon={active ? 'account-off-outline' : 'account-check-outline'}
        label={t(active ? 'crew.deactivate' : 'crew.reactivate')}
        disabled={isReadOnly}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </ButtonGroup>
  );
}
