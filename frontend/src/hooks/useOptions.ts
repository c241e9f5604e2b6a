import { clientPageSchema, type Client } from '@finish-tally/core/schemas/client';
import type { Page } from '@finish-tally/core/schemas/page';
import { projectOptionPageSchema } from '@finish-tally/core/schemas/project';
import { userPageSchema, type User } from '@finish-tally/core/schemas/user';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { useApiQuery, type QueryState } from './useApiQuery';
import { useLocalClock } from './useLocalClock';

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string | null;
}

export function useUsers(): QueryState<Page<User>> {
  return useApiQuery('/users', userPageSchema);
}

export function useClients(): QueryState<Page<Client>> {
  return useApiQuery('/clients', clientPageSchema);
}

/** Everyone in the company, with deactivated people last. For the office only. */
export function useUserOptions(): Option[] {
  const { t } = useTranslation();
  const users = useUsers().data?.items ?? [];
  return [...users]
    .sort((first, second) => Number(second.active) - Number(first.active))
    .map(({ id, name, active }) => ({ value: id, label: name, description: active ? null : t('common.deactivated') }));
}

/** The active projects, also offline. The office gets the closed ones too. */
export function useProjectOptions(): Option[] {
  const { t } = useTranslation();
  const { isOffice } = useSession();
  const activeProjects = useLocalClock().data?.projects ?? [];
  const allProjects = useApiQuery('/project-options', projectOptionPageSchema, { enabled: isOffice }).data?.items;
  return (allProjects ?? activeProjects).map(({ id, name, address, status }) => ({
    value: id,
    label: name,
    description: status === 'closed' ? t('projects.closed') : address,
  }));
}
