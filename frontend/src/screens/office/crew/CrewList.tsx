import { formatMoney } from '@finish-tally/core/formatting';
import type { Page } from '@finish-tally/core/schemas/page';
import type { User } from '@finish-tally/core/schemas/user';
import { sortBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/basics/Avatar';
import { ChoiceChips } from '../../../components/lists/ChoiceChips';
import { ListRow } from '../../../components/lists/ListRow';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PersonCell } from '../../../components/lists/PersonCell';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import type { TableColumn } from '../../../components/lists/Table';
import type { EmptyStateProps } from '../../../components/states/EmptyState';
import type { QueryState } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CREW_GROUPS, filterCrewGroup, type CrewGroup } from './crewGroups';
import { UserStatusPill } from './UserStatusPill';

function useCrewColumns(getRateText: (user: User) => string | undefined): TableColumn<User>[] {
  const { t } = useTranslation();
  return [
    {
      title: t('common.name'),
      flex: 2,
      renderCell: ({ name }) => <PersonCell name={name} />,
    },
    { title: t('common.email'), flex: 2, renderCell: ({ email }) => email },
    { title: t('common.status'), renderCell: (user) => <UserStatusPill user={user} /> },
    { title: t('payRates.payRate'), align: 'right', isStrong: true, renderCell: (user) => getRateText(user) ?? '—' },
  ];
}

export function CrewList({ query }: { query: QueryState<Page<User>> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<CrewGroup>('workers');
  const users = query.data?.items;

  function getRateText({ hourlyRateCents, role, active }: User): string | undefined {
    if (hourlyRateCents !== null) return t('payRates.perHour', { rate: formatMoney(hourlyRateCents) });
    return role === 'worker' && active ? t('common.rateNeeded') : undefined;
  }

  function renderUser(user: User, onPress?: () => void): ReactElement {
    const isJoinedWorker = user.role === 'worker' && user.hasPassword;
    return (
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        pills={!isJoinedWorker && <UserStatusPill user={user} />}
        value={getRateText(user)}
        onPress={onPress}
      />
    );
  }

  const hasDeactivatedGroup = group === 'deactivated' || users?.some(({ active }) => !active);
  const groupOptions = CREW_GROUPS.filter((value) => value !== 'deactivated' || hasDeactivatedGroup).map((value) => ({
    value,
    label: `${t(`crew.groups.${value}`)} ${users ? filterCrewGroup(users, value).length : ''}`,
  }));
  const emptyState: EmptyStateProps =
    group === 'deactivated'
      ? { icon: 'account-off-outline', title: t('crew.noDeactivatedTitle'), message: t('crew.noDeactivatedMessage') }
      : {
          icon: 'account-group-outline',
          title: t('crew.emptyTitle'),
          message: t('crew.emptyMessage'),
        };
  return (
    <ResponsiveList
      query={{ ...query, data: users && { items: sortBy(filterCrewGroup(users, group), ['hasPassword']) } }}
      header={
        <ListToolbar>
          <ChoiceChips label={t('sections.crew')} options={groupOptions} value={group} onChange={setGroup} />
        </ListToolbar>
      }
      renderItem={renderUser}
      columns={useCrewColumns(getRateText)}
      onPressItem={({ id }) => navigation.navigate('User', { userId: id })}
      emptyState={emptyState}
    />
  );
}
