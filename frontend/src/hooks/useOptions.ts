import { clientPageSchema, type Client } from '@finish-tally/core/schemas/client';
import type { Page } from '@finish-tally/core/schemas/page';
import { projectOptionPageSchema, type ProjectOption } from '@finish-tally/core/schemas/project';
import { userPageSchema, type User } from '@finish-tally/core/schemas/user';
import { sortBy, unionBy } from 'es-toolkit/array';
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

/** Active and closed projects. Only the office can fetch them. */
export function useAllProjects(): QueryState<Page<ProjectOption>> {
  return useApiQuery('/project-options', projectOptionPageSchema, { enabled: useSession().isOffice });
}

export function convertProjectToOption({ id, name, address }: ProjectOption): Option {
  return { value: id, label: name, description: address };
}

/** Everyone in the company, with deactivated people last. For the office only. */
export function useUserOptions(): Option[] {
  const { t } = useTranslation();
  const users = useUsers().data?.items ?? [];
  return sortBy(users, [({ active }) => Number(!active)]).map(({ id, name, active }) => ({
    value: id,
    label: name,
    description: active ? null : t('common.deactivated'),
  }));
}

/** The active projects, also offline. The office gets the closed ones too, and a worker that of `editedRecord`. */
export function useProjectOptions(editedRecord?: { projectId: string | null; projectName: string | null }): Option[] {
  const { t } = useTranslation();
  const activeProjects = useLocalClock().data?.projects ?? [];
  const options = (useAllProjects().data?.items ?? activeProjects).map((project) => ({
    ...convertProjectToOption(project),
    ...(project.status === 'closed' && { description: t('projects.closed') }),
  }));
  if (!editedRecord?.projectId || !editedRecord.projectName) return options;
  return unionBy(options, [{ value: editedRecord.projectId, label: editedRecord.projectName }], ({ value }) => value);
}
