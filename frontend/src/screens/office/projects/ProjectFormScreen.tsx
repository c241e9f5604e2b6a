import { projectInputSchema, projectSchema, type Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useProject } from '../../../hooks/useProject';
import { useEditForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { ProjectFields } from './ProjectFields';

export function NewProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const form = useSchemaForm(projectInputSchema, { id: useNewId(), name: '' });
  return (
    <FormScreen
      title={t('projects.newProject')}
      form={form}
      submitLabel={t('projects.create')}
      successMessage={t('projects.wasCreated')}
      onSubmit={(input) => api.post('/projects', projectSchema, input)}
      onSaved={({ id }) => navigation.replace('Project', { projectId: id })}
    >
      <ProjectFields control={form.control} />
    </FormScreen>
  );
}

function EditProjectForm({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useEditForm(projectInputSchema, project);
  return (
    <FormScreen
      title={t('projects.edit')}
      form={form}
      successMessage={t('common.saved')}
      onSubmit={(patch) => api.patch(`/projects/${project.id}`, projectSchema, patch)}
    >
      <ProjectFields control={form.control} project={project} />
    </FormScreen>
  );
}

export function EditProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProject(useRouteParams<'EditProject'>().projectId);
  return query.data ? (
    <EditProjectForm project={query.data} />
  ) : (
    <LoadingScreen title={t('projects.edit')} query={query} />
  );
}
