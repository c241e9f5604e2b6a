import { formatMoney } from '@finish-tally/core/formatting';
import type { User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/basics/Avatar';
import { Figure } from '../../../components/basics/Figure';
import { IconTile } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { Screen } from '../../../components/layouts/Screen';
import { ScrollContent } from '../../../components/layouts/ScrollContent';
import { Column } from '../../../components/layouts/Stack';
import { ListRow } from '../../../components/lists/ListRow';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { Notice } from '../../../components/states/Notice';
import { StaleDataNotice } from '../../../components/states/StaleDataNotice';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { ActivationButton } from './ActivationButton';
import { InviteCard } from './InviteCard';
import { PayRateList } from './PayRateList';
import { UserStatusPill } from './UserStatusPill';
import { useUser } from './useUser';

function UserCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = user.id;
  return (
    <RowCard>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={user.email}
        pills={<UserStatusPill user={user} />}
      />
      <ListRow
        leading={<IconTile icon="history" />}
        title={t('crew.timeLog')}
        subtitle={t('crew.timeLogHint')}
        onPress={() => navigation.navigate('UserTimeLog', { userId })}
      />
      <ListRow
        leading={<IconTile icon="account-edit-outline" />}
        title={t('crew.edit')}
        subtitle={t('crew.editHint')}
        onPress={() => navigation.navigate('EditUser', { userId })}
      />
    </RowCard>
  );
}

export function UserScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { userId } = useRouteParams<'User'>();
  const query = useUser(userId);
  const user = query.data;
  if (!user) return <LoadingScreen title={t('sections.crew')} query={query} />;

  const { hourlyRateCents, inviteCode, role } = user;
  // While an invite is pending, the screen leads with its code.
  const hero = hourlyRateCents !== null && inviteCode === null && (
    <Figure
      isLarge
      isOnHeader
      label={t('payRates.payRate')}
      value={t('payRates.perHour', { rate: formatMoney(hourlyRateCents) })}
    />
  );
  return (
    <Screen title={user.name} hero={hero}>
      <ScrollContent>
        <StaleDataNotice query={query} />
        {!user.active && <Notice tone="warning" icon="account-off-outline" message={t('crew.deactivatedNotice')} />}
        <ResponsiveColumns>
          <Column>
            <InviteCard user={user} />
            <UserCard user={user} />
          </Column>
          <Column>
            <PayRateList userId={userId} />
            {role !== 'owner' && userId !== session.user.id && <ActivationButton user={user} />}
          </Column>
        </ResponsiveColumns>
      </ScrollContent>
    </Screen>
  );
}
