import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/AppContext';
import { useAction, type Action } from './useAction';
import { usePendingCount } from './usePendingCount';

/** Warns first when records are waiting to be uploaded. */
export function useSignOut(): Action {
  const { t } = useTranslation();
  const { auth } = useServices();
  const count = usePendingCount();
  const confirmation = {
    title: t('auth.unsentTitle', { count }),
    message: t('auth.unsentMessage'),
    confirmLabel: t('auth.signOutAnyway'),
    isDestructive: true,
  };
  return useAction(() => auth.signOut(), { confirmation: count > 0 ? confirmation : undefined });
}
