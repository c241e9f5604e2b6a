import { projectSchema, type Project } from '@finish-tally/core/schemas/project';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function useProjectMenu({ id, status, isBuiltIn }: Project): Command[] {
  const { t } = useTranslation();
  const { api, isReadOnly: disabled } = useSession();
  const navigation = useAppNavigation();
  const closeProject = useAction(() => api.patch(`/projects/${id}`, projectSchema, { status: 'closed' }), {
    confirmation: {
      title: t('projects.closeTitle'),
      message: t('projects.closeMessage'),
      confirmLabel: t('projects.close'),
    },
    successMessage: t('projects.wasClosed'),
  });
  const reopenProject = useAction(() => api.patch(`/projects/${id}`, projectSchema, { status: 'active' }), {
    successMessage: t('projects.wasReopened'),
  });

  const editItem: Command = {
    label: t('projects.edit'),
    icon: 'pencil-outline',
    disabled,
    onPress: () => navigation.navigate('EditProject', { projectId: id }),
  };
  if (isBuiltIn) return [editItem];
  if (status === 'closed')
    return [
      editItem,
      { label: t('projects.reopen'), icon: 'archive-arrow-up-outline', disabled, onPress: reopenProject.run },
    ];
  return [editItem, { label: t('projects.close'), icon: 'archive-outline', disabled, onPress: closeProject.run }];
}
