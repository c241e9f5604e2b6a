import type { User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/basics/Pill';
import { useIsInviteExpired } from './useUser';

export function UserStatusPill({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isInviteExpired = useIsInviteExpired(user);
  if (!user.active) return <Pill label={t('common.deactivated')} />;
  if (isInviteExpired) return <Pill tone="error" label={t('crew.inviteExpired')} />;
  if (!user.hasPassword) return <Pill tone="warning" icon="send" label={t('crew.invited')} />;
  return <Pill tone={user.role === 'worker' ? 'neutral' : 'info'} label={t(`crew.roles.${user.role}`)} />;
}
