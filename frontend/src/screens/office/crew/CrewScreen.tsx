import type { User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUsers } from '../../../hooks/useOptions';
import { filterCrewGroup } from './crewGroups';
import { CrewList } from './CrewList';

function WorkerCount({ users }: { users: User[] }): ReactElement {
  const { t } = useTranslation();
  const { workerLimit } = useSession().company;
  const workers = filterCrewGroup(users, 'workers');
  const inviteCount = workers.filter(({ hasPassword }) => !hasPassword).length;
  return (
    <Figure
      isLarge
      isOnHeader
      label={t('crew.workersOnPlan')}
      value={t('crew.countOfLimit', { workerCount: workers.length, workerLimit })}
      caption={inviteCount > 0 ? t('crew.pendingInvites', { count: inviteCount }) : t('crew.officeIsUnlimited')}
    />
  );
}

export function CrewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useUsers();
  const inviteCommand: Command = {
    label: t('crew.invite'),
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('InviteUser'),
  };
  return (
    <Screen
      title={t('sections.crew')}
      hero={query.data && <WorkerCount users={query.data.items} />}
      action={inviteCommand}
    >
      <CrewList query={query} />
    </Screen>
  );
}
